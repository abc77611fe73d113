import { ApiError } from '@lodgepole/core/api/errors';
import { useState } from 'react';

import { ConnectionError } from '../api/apiClient';
import { requestPermission } from '../permissions/usePermission';
import { type Services, useServices } from '../services';
import { textShareLink } from './messages';
import { type ShareOptions, startShare } from './shareActions';
import { syncReturnReminder } from './shareNotices';

export type StartFailure = 'location' | 'connection' | 'tier' | 'server' | 'storage';

interface ShareStarter {
  startSharing: (options: ShareOptions) => Promise<void>;
  isPending: boolean;
  failure: StartFailure | null;
}

function classifyFailure(error: unknown): StartFailure {
  if (error instanceof ConnectionError) return 'connection';
  if (error instanceof ApiError) return error.code === 'tier_required' ? 'tier' : 'server';
  return 'storage';
}

/** Asked once the link is out, so that an unanswered dialog loses nothing. */
async function requestOptionalPermissions(services: Services): Promise<void> {
  await requestPermission(services.notifications.permission);
  // iOS can drop a notification that was scheduled before the permission was granted.
  await syncReturnReminder(services);
  await requestPermission(services.location.backgroundPermission);
}

async function startAndSendLink(
  services: Services,
  options: ShareOptions,
): Promise<StartFailure | null> {
  const permissionState = await requestPermission(services.location.foregroundPermission);
  const { isEnabled } = await services.location.getStatus();
  if (permissionState !== 'granted' || !isEnabled) return 'location';
  await startShare(services, options);
  services.haptics.playEffect('success');
  await textShareLink(services);
  requestOptionalPermissions(services).catch((error: unknown) =>
    console.warn('Permission request failed', error),
  );
  return null;
}

/** `onStarted` follows the SMS composer, which iOS would dismiss together with a closing sheet. */
export function useStartShare(onStarted: () => void): ShareStarter {
  const services = useServices();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<StartFailure | null>(null);

  async function startSharing(options: ShareOptions): Promise<void> {
    setIsPending(true);
    const nextFailure = await startAndSendLink(services, options).catch(classifyFailure);
    setIsPending(false);
    setFailure(nextFailure);
    if (!nextFailure) onStarted();
  }

  return { startSharing, isPending, failure };
}
