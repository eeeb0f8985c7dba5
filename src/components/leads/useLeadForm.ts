import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { nameSchema, optionalLongTextSchema, phoneSchema } from '@/lib/forms';

const leadSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  interest: z.pipe(
    optionalLongTextSchema,
    z.transform((text) => text || null),
  ),
  budgetEgp: z.pipe(
    z.nullable(z.number()),
    z.transform((amountEgp) => amountEgp || null),
  ),
});

export type LeadValues = z.output<typeof leadSchema>;
export type LeadForm = UseFormReturn<z.input<typeof leadSchema>, unknown, LeadValues>;

export function useLeadForm(lead?: LeadValues): LeadForm {
  return useForm({
    resolver: zodResolver(leadSchema),
    defaultValues: {
      name: lead?.name ?? '',
      phone: lead?.phone ?? '',
      interest: lead?.interest ?? '',
      budgetEgp: lead?.budgetEgp ?? null,
    },
  });
}
