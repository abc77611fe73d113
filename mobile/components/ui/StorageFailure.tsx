import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface StorageFailureProps {
  /** What did not open, as it reads in a sentence: `your hikes`. */
  subject: string;
  onRetry: () => void;
}

/** The error state of something that is stored on the phone, where the connection is no cause. */
export function StorageFailure({ subject, onRetry }: StorageFailureProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={`Couldn’t open ${subject}`}
      message="Check that your phone has free storage, then try again."
      action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
    />
  );
}
