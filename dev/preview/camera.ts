import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type PickedPhoto,
} from '@lodgepole/mobile/lib/platform/camera';
import { memoize } from 'es-toolkit';

import type { FakeFiles } from '../fakes/files';
import { openFileInput } from './documentPicker';

/** The browser's stand-in for both the camera and the photo library. */
export async function pickBrowserPhoto(): Promise<PickedPhoto | null> {
  const file = await openFileInput();
  if (!file) return null;

  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const base64 = canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY).replace(/^data:[^,]*,/, '');
  return { base64, aspectRatio: canvas.width / canvas.height, focalLengthMm: null };
}

const getJpegObjectUrl = memoize((bytes: Uint8Array) =>
  URL.createObjectURL(new Blob([bytes.slice()], { type: 'image/jpeg' })),
);

/** An `<img>` cannot load the fake file system's scheme, so a stored JPEG gets an object URL. */
export function getBrowserFileUri(files: FakeFiles, path: string): string {
  const uri = files.getUri(path);
  const bytes = files.bytesByUri.get(uri);
  return bytes && path.endsWith('.jpg') ? getJpegObjectUrl(bytes) : uri;
}
