import { getErrorStatus } from '@moftah/api-client';
import type { AxiosRequestConfig } from 'axios';

/** Returns the options that send one request with a token other than the session's. */
export function buildBearerOptions(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export function isTokenRefused(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 401 || status === 403;
}
