import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import type { Permission, PermissionState } from '../platform/permission';
import { type Services, useServices } from '../services';

interface PermissionControl {
  /** Null until the first answer of the platform. */
  state: PermissionState | null;
  request: () => Promise<PermissionState>;
}

const getPermissionStore = memoizeWeakly((_permission: Permission) =>
  createStore<{ state: PermissionState | null }>(() => ({ state: null })),
);

/** Requests `permission` and updates every `usePermission` of it. */
export async function requestPermission(permission: Permission): Promise<PermissionState> {
  const state = await permission.request();
  getPermissionStore(permission).setState({ state });
  return state;
}

function refreshPermission(permission: Permission): void {
  permission
    .getState()
    .then((state) => getPermissionStore(permission).setState({ state }))
    .catch((error: unknown) => console.warn('Permission state is unavailable', error));
}

/** The state of `permission`, read again when the app returns from the phone's settings. */
export function usePermission(permission: Permission): PermissionControl {
  const { system } = useServices();
  const state = useStore(getPermissionStore(permission), (store) => store.state);

  useEffect(() => {
    refreshPermission(permission);
    return system.watchForeground(() => refreshPermission(permission));
  }, [permission, system]);

  return { state, request: () => requestPermission(permission) };
}

/** Shows the permission dialog, or the phone's settings where no dialog can appear. */
export async function requestOrOpenSettings(
  { location, system }: Services,
  permission: Permission,
): Promise<void> {
  const isLocationOff =
    permission === location.foregroundPermission && !(await location.getStatus()).isEnabled;
  if (isLocationOff) await system.openLocationSettings();
  else if ((await permission.getState()) === 'undetermined') await requestPermission(permission);
  else await system.openAppSettings();
}
