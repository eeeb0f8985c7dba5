import { useState } from 'react';

const UPLOAD_TIMEOUT_MS = 600_000;

interface UploadProgress {
  uploadedPercent: number;
  /** The last argument of the API function that uploads the file. */
  requestOptions: { timeout: number; onUploadProgress: (event: { progress?: number }) => void };
}

export function useUploadProgress(): UploadProgress {
  const [uploadedPercent, setUploadedPercent] = useState(0);
  return {
    uploadedPercent,
    requestOptions: {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setUploadedPercent(100 * progress),
    },
  };
}
