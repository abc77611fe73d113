import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { useStore } from 'zustand';

import { type Services, useServices } from '../services';
import { createPersistedStore } from '../state/persistedStore';
import { showToast } from '../toast/toastStore';
import type { Upload } from './upload';

interface UploadState {
  /** Oldest first. Sent ones stay, because no response says which are this install's. */
  uploads: Upload[];
}

export const getUploadStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore<UploadState>(keyValueStore, 'uploads', { uploads: [] }),
);

/** Applies `update` at once. If the write to storage then fails, the hiker is told. */
export async function updateUploads(
  services: Services,
  update: (uploads: Upload[]) => Upload[],
): Promise<void> {
  const store = getUploadStore(services);
  // The persist middleware returns the promise of its write, which `StoreApi` types as void.
  const writeState: (state: UploadState) => unknown = store.setState;
  try {
    await writeState({ uploads: update(store.getState().uploads) });
  } catch {
    showToast(services, 'Couldn’t save to this phone. Keep the app open until it’s sent.', 'error');
  }
}

export function useTrailUploads(trailId: string): Upload[] {
  const { uploads } = useStore(getUploadStore(useServices()));
  return uploads.filter((upload) => upload.trailId === trailId);
}
