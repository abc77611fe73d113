import type { ReactElement } from 'react';

import { requestOrOpenSettings, usePermission } from '../../lib/permissions/usePermission';
import type { Permission } from '../../lib/platform/permission';
import { useServices } from '../../lib/services';
import { textShareLink } from '../../lib/share/messages';
import type { ActiveShare } from '../../lib/share/shareStore';
import { useShareHealth } from '../../lib/share/useShareHealth';
import { Notice } from '../ui/Notice';
import type { Action } from '../ui/TextButton';

/** Whatever keeps the contacts from seeing the hiker, apart from the signal. */
export function ShareWarnings({ share }: { share: ActiveShare }): ReactElement {
  const services = useServices();
  const { foregroundPermission, backgroundPermission } = services.location;
  const backgroundState = usePermission(backgroundPermission).state;
  const { hasRecentFix } = useShareHealth(share);

  function buildSettingsAction(permission: Permission): Action {
    return { label: 'Settings', onPress: () => void requestOrOpenSettings(services, permission) };
  }

  return (
    <>
      {!share.isLinkSent && (
        <Notice
          tone="warning"
          title="Nobody has your link yet"
          action={{ label: 'Text it', onPress: () => void textShareLink(services) }}
        />
      )}
      {!hasRecentFix && (
        <Notice
          tone="warning"
          title="Waiting for your location"
          message="Keep location on, with a view of the sky."
          action={buildSettingsAction(foregroundPermission)}
        />
      )}
      {backgroundState !== null && backgroundState !== 'granted' && (
        <Notice
          tone="warning"
          title="Sharing may stop with the screen off"
          message="Allow location all the time."
          action={buildSettingsAction(backgroundPermission)}
        />
      )}
    </>
  );
}
