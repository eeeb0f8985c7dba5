import { httpClient } from '@moftah/api-client';

/** Returns the absolute form of a server-relative media URL; other URLs are returned unchanged. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? httpClient.getUri({ url }) : url;
}
