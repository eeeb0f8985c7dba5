import { type FieldError, getErrorCode } from '@moftah/api-client';

import { ERROR_MESSAGES } from './errorMessages';

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)] ?? 'Something went wrong. Try again.';
}

export function getFieldErrorMessage({ code, detail }: FieldError): string {
  // A blank field is sent as null, which the server reports as `string_type`, `int_type` and so on.
  if (code === 'missing' || /^[a-z]+_type$/.test(code)) return 'This field is required.';
  // The detail of a range or length error is the only source of the limit.
  return (
    ERROR_MESSAGES[code] ?? `${detail.replace(/^(Input|String|Decimal input) should/, 'Must')}.`
  );
}
