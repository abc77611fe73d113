import { ApiError } from '@lodgepole/core/api/errors';
import type { ReactElement } from 'react';

import { ConnectionError } from '../../lib/api/apiClient';
import { useServices } from '../../lib/services';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import type { Action } from '../ui/TextButton';

export function NeedsConnectionNotice({ action }: { action?: Action }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="Needs a connection"
      message="This works again once you have a signal."
      action={action}
    />
  );
}

interface AiFailureNoticeProps {
  error: Error;
  onRetry: () => void;
}

export function AiFailureNotice({ error, onRetry }: AiFailureNoticeProps): ReactElement {
  const action = { label: 'Try again', onPress: onRetry };
  if (error instanceof ConnectionError) return <NeedsConnectionNotice action={action} />;

  const isRateLimited = error instanceof ApiError && error.code === 'rate_limited';
  return (
    <Notice
      tone="warning"
      title="The answer is unavailable"
      message={isRateLimited ? 'You’ve reached the limit for this hour.' : 'Nothing was saved.'}
      action={action}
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
      action={{ label: 'Open settings', onPress: () => void system.openAppSettings() }}
    />
  );
}
