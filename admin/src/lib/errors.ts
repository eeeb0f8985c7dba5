import { type FieldError, getErrorCode } from '@moftah/api-client';

import { ERROR_MESSAGES } from './errorMessages';

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)] ?? 'Something went wrong. Try again.';
}

export function getFieldErrorMessage({ field, code, detail }: FieldError): string {
  if (code === 'value_error' && /email/i.test(field)) return 'Enter a valid email address.';
  // The detail of a range or length error is the only source of the limit.
  return (
    ERROR_MESSAGES[code] ?? `${detail.replace(/^(Input|String|Decimal input) should/, 'Must')}.`
  );
}
