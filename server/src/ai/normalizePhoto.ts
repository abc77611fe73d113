import { ApiError } from '@lodgepole/core/api/errors';
import sharp from 'sharp';

/** Vision models scale larger photos down to about this size. */
const MAX_SIDE_PX = 1024;
/** A small file can declare a huge image. The app sends about one megapixel. */
const MAX_PIXEL_COUNT = 25_000_000;

/** The first bytes, in hexadecimal, of JPEG, PNG and WebP. No other decoder sees an upload. */
const PHOTO_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

function createPhotoError(): ApiError {
  return new ApiError(
    'unprocessable',
    `photoBase64 must be a complete JPEG, PNG or WebP image of at most ${MAX_PIXEL_COUNT} pixels`,
  );
}

/** Returns an upright, resized JPEG without metadata, whatever the client sent. */
export async function normalizePhoto(photo: Buffer): Promise<Buffer> {
  if (!PHOTO_SIGNATURE.test(photo.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw createPhotoError();
  }
  try {
    return await sharp(photo, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
      .autoOrient()
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
  } catch {
    throw createPhotoError();
  }
}
