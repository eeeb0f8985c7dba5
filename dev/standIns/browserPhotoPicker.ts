import type { PhotoPickerService } from '@/services/photoPicker';

export const browserPhotoPicker: PhotoPickerService = {};
