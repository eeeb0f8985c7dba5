import { readFileSync } from 'node:fs';

import type { PhotoPickerResult } from '@/services/photoPicker';

export function createFakePhotoPicker() {
  const file = new File([readFileSync('assets/logo.png')], 'photo.png', { type: 'image/png' });
  return {
    pickPhoto: jest.fn(async (): Promise<PhotoPickerResult> => ({
      status: 'picked',
      photo: { previewUri: 'file:///photo.png', file },
    })),
  };
}
