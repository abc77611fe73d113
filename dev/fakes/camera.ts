import type { CameraService, PickedPhoto } from '@lodgepole/mobile/lib/platform/camera';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeCamera extends CameraService {
  permission: FakePermission;
  /** Each pick takes the first of these. With none left, the hiker cancels. */
  queuedPhotos: PickedPhoto[];
}

export function createFakeCamera(): FakeCamera {
  const queuedPhotos: PickedPhoto[] = [];
  return {
    queuedPhotos,
    permission: createFakePermission(),
    pickPhoto: async () => queuedPhotos.shift() ?? null,
  };
}
