import {
  createMedia,
  getErrorCode,
  type MediaUploadPurpose,
  type UploadedMedia,
} from '@moftah/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { PickedPhoto } from '@/services/photoPicker';
import type { UploadFile } from '@/services/uploadFile';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads file, and calls onProgress with the fraction sent, from 0 to 1. */
export function uploadMedia(
  file: UploadFile,
  purpose: MediaUploadPurpose,
  onProgress?: (fraction: number) => void,
): Promise<UploadedMedia> {
  return createMedia(
    // The generated type does not know the file descriptors of React Native's FormData.
    { file: file as Blob, purpose },
    { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) },
  );
}

export type PhotoMutation<Data, Variables> = UseMutationResult<Data, Error, Variables> & {
  uploadedFraction: number;
};

/** Uploads a photo and passes its id to attachMedia. A retry does not repeat a finished upload. */
export function usePhotoMutation<Data, Variables extends { photo: PickedPhoto }>(
  purpose: MediaUploadPurpose,
  attachMedia: (mediaId: string, variables: Variables) => Promise<Data>,
): PhotoMutation<Data, Variables> {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [mediaIdsByUri] = useState(() => new Map<string, string>());

  async function uploadPhoto({ file, previewUri }: PickedPhoto): Promise<string> {
    setUploadedFraction(0);
    const { id } = await uploadMedia(file, purpose, setUploadedFraction);
    mediaIdsByUri.set(previewUri, id);
    return id;
  }

  const mutation = useMutation({
    async mutationFn(variables: Variables) {
      const { photo } = variables;
      const mediaId = mediaIdsByUri.get(photo.previewUri) ?? (await uploadPhoto(photo));
      return attachMedia(mediaId, variables);
    },
    onError(error) {
      // The server deletes an upload that stays unused for a day.
      if (getErrorCode(error) === 'unknown_upload') mediaIdsByUri.clear();
    },
  });
  return { ...mutation, uploadedFraction };
}
