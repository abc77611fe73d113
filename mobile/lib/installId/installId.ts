import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';

import type { KeyValueStore } from '../platform/keyValueStore';
import type { Services } from '../services';

const STORAGE_KEY = 'installId';

export type InstallIdServices = Pick<Services, 'keyValueStore' | 'system'>;

/** Concurrent first requests share one promise, so they cannot create two IDs. */
const getCache = memoizeWeakly((_store: KeyValueStore): { installId?: Promise<string> } => ({}));

async function createInstallId({ keyValueStore, system }: InstallIdServices): Promise<string> {
  const installId = system.createUuid();
  await keyValueStore.setItem(STORAGE_KEY, installId);
  return installId;
}

async function loadInstallId(services: InstallIdServices): Promise<string> {
  return (await services.keyValueStore.getItem(STORAGE_KEY)) ?? createInstallId(services);
}

/** The anonymous ID of this installation, created on first use. */
export function getInstallId(services: InstallIdServices): Promise<string> {
  const cache = getCache(services.keyValueStore);
  cache.installId ??= loadInstallId(services).catch((error: unknown) => {
    delete cache.installId;
    throw error;
  });
  return cache.installId;
}

export async function resetInstallId(services: InstallIdServices): Promise<void> {
  const installId = await createInstallId(services);
  getCache(services.keyValueStore).installId = Promise.resolve(installId);
}
