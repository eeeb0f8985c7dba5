import { MemberType } from '@moftah/api-client';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { emailSchema, nameSchema, optionalNameSchema } from '@/lib/forms';
import { egyptianMobileSchema } from '@/lib/memberFields';
import type { PickedPhoto } from '@/services/photoPicker';

export const applicationSchema = z.object({
  type: z.enum(MemberType),
  fullName: nameSchema,
  phone: egyptianMobileSchema,
  email: emailSchema,
  firmName: optionalNameSchema,
  licenseNo: nameSchema,
  photo: z.pipe(z.custom<PickedPhoto | null>(), z.custom<PickedPhoto>(Boolean, 'photo_required')),
});

type ApplicationInput = z.input<typeof applicationSchema>;

export type ApplicationForm = UseFormReturn<
  ApplicationInput,
  unknown,
  z.output<typeof applicationSchema>
>;

export const EMPTY_APPLICATION: ApplicationInput = {
  type: 'broker',
  fullName: '',
  phone: '',
  email: '',
  firmName: '',
  licenseNo: '',
  photo: null,
};
