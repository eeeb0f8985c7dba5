import type { PhotoPickerResult, PhotoPickerService } from '@/services/photoPicker';

function chooseFile(): Promise<PhotoPickerResult> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve({ status: 'cancelled' });
      resolve({ status: 'picked', photo: { previewUri: URL.createObjectURL(file), file } });
    };
    input.click();
  });
}

/** The library is the browser's file chooser. The camera is always denied, to show that state. */
export const browserPhotoPicker: PhotoPickerService = {
  pickPhoto: async (source) => (source === 'camera' ? { status: 'denied' } : chooseFile()),
};
