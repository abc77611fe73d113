/** `denied` means that only the phone's settings can grant it: a request shows no dialog. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}
