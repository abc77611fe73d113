import { useState } from 'react';

import { usePermission } from '../permissions/usePermission';
import type { Permission } from '../platform/permission';

interface PermissionPrompt {
  isGranted: boolean;
  /** Also true after a first refusal on Android, which leaves the state `undetermined`. */
  isRefused: boolean;
  isPending: boolean;
  /** Resolves to whether the permission was granted. A failed request counts as a refusal. */
  showPrompt: () => Promise<boolean>;
}

export function usePermissionPrompt(permission: Permission): PermissionPrompt {
  const { state, request } = usePermission(permission);
  const [status, setStatus] = useState<'idle' | 'pending' | 'answered'>('idle');

  async function showPrompt(): Promise<boolean> {
    setStatus('pending');
    try {
      return (await request()) === 'granted';
    } catch (error) {
      console.warn('Permission request failed', error);
      return false;
    } finally {
      setStatus('answered');
    }
  }

  return {
    isGranted: state === 'granted',
    isRefused: state === 'denied' || (status === 'answered' && state !== 'granted'),
    isPending: status === 'pending',
    showPrompt,
  };
}
