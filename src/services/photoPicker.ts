export type PhotoPickerService = object;

export const expoPhotoPicker: PhotoPickerService = {};
