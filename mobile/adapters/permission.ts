import type { PermissionResponse } from 'expo';

import type { Permission, PermissionState } from '../lib/platform/permission';

function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Wraps the pair of permission functions that every Expo module has. */
export function createPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getState: async () => toPermissionState(await getPermission()),
    request: async () => toPermissionState(await requestPermission()),
  };
}
