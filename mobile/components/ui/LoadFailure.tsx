import type { ReactElement } from 'react';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  /** What did not load, as it reads in a sentence: `this trail`. */
  subject: string;
  offlineMessage?: string;
  onRetry: () => void;
}

/** The offline or error state of something that loads from the server. */
export function LoadFailure({
  subject,
  offlineMessage = `Connect to load ${subject}.`,
  onRetry,
}: LoadFailureProps): ReactElement {
  const isOnline = useIsOnline();
  const action = { label: 'Try again', onPress: onRetry, variant: 'secondary' } as const;
  return isOnline ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={`Couldn’t load ${subject}`}
      message="Check your signal and try again."
      action={action}
    />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="You’re offline"
      message={offlineMessage}
      action={action}
    />
  );
}
