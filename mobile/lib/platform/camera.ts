import type { Permission } from './permission';

/** Enough detail for a vision model, in an upload of some 200 kB. */
export const MAX_PHOTO_EDGE_PX = 1024;
export const PHOTO_JPEG_QUALITY = 0.8;

export type PhotoOrigin = 'camera' | 'library';

/** An upright JPEG of at most `MAX_PHOTO_EDGE_PX` a side, with no location metadata. */
export interface PickedPhoto {
  base64: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** The 35 mm equivalent, or null where the original did not record it. */
  focalLengthMm: number | null;
}

export interface CameraService {
  /** Only the `camera` origin needs it: the system's library picker needs no permission. */
  permission: Permission;
  /** Resolves to null when the hiker cancels. */
  pickPhoto(origin: PhotoOrigin): Promise<PickedPhoto | null>;
}
