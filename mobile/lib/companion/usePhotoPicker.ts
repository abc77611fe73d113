import { useState } from 'react';

import { ensurePermission } from '../permissions/ensurePermission';
import type { PhotoOrigin, PickedPhoto } from '../platform/camera';
import { useServices } from '../services';

type PhotoProblem = 'denied' | 'unreadable';

interface PhotoPicker {
  problem: PhotoProblem | null;
  /** Resolves to null when the hiker cancels, or when there is a `problem`. */
  pickPhoto: (origin: PhotoOrigin) => Promise<PickedPhoto | null>;
}

export function getPhotoDataUri({ base64 }: PickedPhoto): string {
  return `data:image/jpeg;base64,${base64}`;
}

export function usePhotoPicker(): PhotoPicker {
  const { camera } = useServices();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function pickPhoto(origin: PhotoOrigin): Promise<PickedPhoto | null> {
    setProblem(null);
    try {
      if (origin === 'library' || (await ensurePermission(camera.permission)) === 'granted') {
        return await camera.pickPhoto(origin);
      }
      setProblem('denied');
    } catch (error) {
      console.warn(`pickPhoto failed for origin ${origin}`, error);
      setProblem('unreadable');
    }
    return null;
  }

  return { problem, pickPhoto };
}
