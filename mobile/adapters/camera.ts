import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import {
  type CameraService,
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type PickedPhoto,
} from '../lib/platform/camera';
import { createPermission } from './permission';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };

function readFocalLengthMm({ exif }: ImagePicker.ImagePickerAsset): number | null {
  // iOS and Android name the tag differently. EXIF writes 0 for an unknown length.
  const focalLengthMm = Number(exif?.FocalLenIn35mmFilm ?? exif?.FocalLengthIn35mmFilm);
  return focalLengthMm > 0 ? focalLengthMm : null;
}

/** The manipulator encodes a new file from the pixels alone, which drops the original's metadata. */
async function reencodePhoto(asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The decoded image is upright, whatever the file's orientation tag.
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const { uri, base64, width, height } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
    base64: true,
  });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  // Both are in the app's cache: the picker returns a copy, never the library's own file.
  new File(asset.uri).delete();
  new File(uri).delete();

  if (!base64) throw new Error('saveAsync returned no base64');
  return { base64, aspectRatio: width / height, focalLengthMm: readFocalLengthMm(asset) };
}

export const nativeCamera: CameraService = {
  permission: createPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),

  async pickPhoto(origin) {
    const launchPicker =
      origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    return asset ? reencodePhoto(asset) : null;
  },
};
