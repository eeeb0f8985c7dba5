import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { UploadFile } from './uploadFile';

export type PhotoSource = 'camera' | 'library';
export type PhotoKind = 'document' | 'logo';

export interface PickedPhoto {
  previewUri: string;
  file: UploadFile;
}

export type PhotoPickerResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' };

export interface PhotoPickerService {
  pickPhoto(source: PhotoSource, kind: PhotoKind): Promise<PhotoPickerResult>;
}

const ENCODINGS = {
  document: { format: SaveFormat.JPEG, maxEdgePixels: 2_000 },
  // PNG keeps a logo's transparent background.
  logo: { format: SaveFormat.PNG, maxEdgePixels: 800 },
};

/** Scales asset down and re-encodes it, because iOS can return HEIC, which the server refuses. */
async function encodePhoto(
  asset: ImagePicker.ImagePickerAsset,
  kind: PhotoKind,
): Promise<PickedPhoto> {
  const { format, maxEdgePixels } = ENCODINGS[kind];
  const context = ImageManipulator.manipulate(asset.uri);
  const longEdge = asset.width >= asset.height ? 'width' : 'height';
  if (asset[longEdge] > maxEdgePixels) context.resize({ [longEdge]: maxEdgePixels });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  return { previewUri: uri, file: { uri, name: `${kind}.${format}`, type: `image/${format}` } };
}

export const expoPhotoPicker: PhotoPickerService = {
  async pickPhoto(source, kind) {
    const [requestPermission, launchPicker] =
      source === 'camera'
        ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
        : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
    if (!(await requestPermission()).granted) return { status: 'denied' };

    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', photo: await encodePhoto(asset, kind) };
  },
};
