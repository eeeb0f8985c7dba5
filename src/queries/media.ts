import { createMedia, type CreateMediaBodyPurpose, type UploadedMedia } from '@moftah/api-client';

import type { UploadFile } from '@/services/uploadFile';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads file, and calls onProgress with the fraction sent, from 0 to 1. */
export function uploadMedia(
  file: UploadFile,
  purpose: CreateMediaBodyPurpose,
  onProgress?: (fraction: number) => void,
): Promise<UploadedMedia> {
  return createMedia(
    // The generated type does not know the file descriptors of React Native's FormData.
    { file: file as Blob, purpose },
    { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) },
  );
}
