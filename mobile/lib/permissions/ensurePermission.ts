import type { Permission, PermissionState } from '../platform/permission';
import { requestPermission } from './usePermission';

/** Skips the request for a granted permission: on Android it pauses the activity and cancels a touch. */
export async function ensurePermission(permission: Permission): Promise<PermissionState> {
  const state = await permission.getState();
  return state === 'granted' ? state : requestPermission(permission);
}
