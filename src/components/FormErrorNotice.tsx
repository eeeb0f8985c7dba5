import { getFieldErrors } from '@moftah/api-client';
import type { ReactNode } from 'react';

import { ErrorNotice } from './Notice';

interface FormErrorNoticeProps {
  form: { getValues: () => object };
  error: unknown;
}

/** The message of a failed submission, unless showFieldErrors shows it at one of form's fields. */
export function FormErrorNotice({ form, error }: FormErrorNoticeProps): ReactNode {
  const isShownAtField = getFieldErrors(error).some(({ field }) => field in form.getValues());
  return isShownAtField ? null : <ErrorNotice error={error} />;
}
