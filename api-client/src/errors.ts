import { isAxiosError } from 'axios';

import type { ErrorResponse, FieldError } from './generated';

/** Returns the API's error code, `network_error` if no response arrived, else `unknown_error`. */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError<ErrorResponse | undefined>(error)) return 'unknown_error';
  if (!error.response) return 'network_error';
  return error.response.data?.code ?? 'unknown_error';
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getFieldErrors(error: unknown): FieldError[] {
  if (!isAxiosError<ErrorResponse | undefined>(error)) return [];
  return error.response?.data?.fieldErrors ?? [];
}
