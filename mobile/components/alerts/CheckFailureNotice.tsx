import type { ReactElement } from 'react';

import { formatFailureMessage, formatFailureTitle } from '../../lib/alerts/alertWording';
import type { CheckFailure } from '../../lib/alerts/snapshot';
import { refreshAlerts } from '../../lib/alerts/watchedAreas';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import { Notice } from '../ui/Notice';

export function CheckFailureNotice({ failure }: { failure: CheckFailure }): ReactElement {
  const services = useServices();
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="warning"
      icon={isOnline ? undefined : 'cloud-offline-outline'}
      title={formatFailureTitle(failure)}
      message={formatFailureMessage(failure)}
      action={isOnline ? { label: 'Try again', onPress: () => refreshAlerts(services) } : undefined}
    />
  );
}
