import { ApiError } from '@lodgepole/core/api/errors';
import type { ReactElement } from 'react';

import { ConnectionError } from '../../lib/api/apiClient';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

export function NeedsConnectionNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="Needs a connection"
      message="This works again once you have a signal."
    />
  );
}

interface AiFailureNoticeProps {
  error: Error;
  onRetry: () => void;
}

function describeFailure(error: Error): string {
  if (error instanceof ConnectionError) return 'Your signal may be too weak.';
  const isRateLimited = error instanceof ApiError && error.code === 'rate_limited';
  return isRateLimited ? 'You’ve reached the limit for this hour.' : 'It may work in a moment.';
}

export function AiFailureNotice({ error, onRetry }: AiFailureNoticeProps): ReactElement {
  if (!useIsOnline()) return <NeedsConnectionNotice />;
  return (
    <Notice
      tone="warning"
      title="The answer is unavailable"
      message={describeFailure(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

export function PermissionDeniedNotice(props: PermissionNoticeProps): ReactElement {
  const { system } = useServices();
  return (
    <Notice
      {...props}
      tone="warning"
      action={{ label: 'Settings', onPress: () => void system.openAppSettings() }}
    />
  );
}
