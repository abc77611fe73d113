import { FLOATING_SHADOW, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { requestOrOpenSettings } from '../../lib/permissions/usePermission';
import type { Permission } from '../../lib/platform/permission';
import { refreshPhoneStatus } from '../../lib/recording/phoneStatus';
import { useWarnings } from '../../lib/recording/useWarnings';
import {
  isRecordingBlocked,
  WARNING_TEXTS,
  type WarningKind,
} from '../../lib/recording/warningText';
import { type Services, useServices } from '../../lib/services';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import type { Action } from '../ui/TextButton';
import { useTextScale } from '../ui/textScale';

/** With larger text, a banner that opens the sheet leaves its message to the sheet. */
const MAX_BANNER_MESSAGE_SCALE = 1.1;

function getSettingsAction(services: Services, kind: WarningKind): Action | undefined {
  const { location, notifications } = services;
  const permissionsByKind: Partial<Record<WarningKind, Permission>> = {
    locationDenied: location.foregroundPermission,
    locationOff: location.foregroundPermission,
    locationApproximate: location.foregroundPermission,
    backgroundDenied: location.backgroundPermission,
    notificationsDenied: notifications.permission,
  };
  const permission = permissionsByKind[kind];
  return (
    permission && {
      label: 'Settings',
      onPress: () =>
        void requestOrOpenSettings(services, permission).then(() => refreshPhoneStatus(services)),
    }
  );
}

/** The most urgent warning. Any others are a tap away, so that they do not hide the map. */
export function RecorderWarnings(): ReactElement | null {
  const warnings = useWarnings();
  const [firstKind] = warnings;
  if (!firstKind) return null;
  return warnings.length === 1 ? (
    <WarningNotice kind={firstKind} style={styles.banner} />
  ) : (
    <WarningStack firstKind={firstKind} warnings={warnings} />
  );
}

function WarningStack({
  firstKind,
  warnings,
}: {
  firstKind: WarningKind;
  warnings: WarningKind[];
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasRoomForMessage = useTextScale() <= MAX_BANNER_MESSAGE_SCALE;
  return (
    <>
      <WarningNotice
        kind={firstKind}
        hasMessage={hasRoomForMessage}
        action={{ label: `See all ${warnings.length}`, onPress: () => setIsSheetOpen(true) }}
        style={styles.banner}
      />
      {isSheetOpen && (
        <Sheet title="Needs your attention" onClose={() => setIsSheetOpen(false)}>
          {warnings.map((kind) => (
            <WarningNotice key={kind} kind={kind} />
          ))}
        </Sheet>
      )}
    </>
  );
}

interface WarningNoticeProps {
  kind: WarningKind;
  hasMessage?: boolean;
  /** Replaces the warning's own settings action. */
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

function WarningNotice({
  kind,
  hasMessage = true,
  action,
  style,
}: WarningNoticeProps): ReactElement {
  const services = useServices();
  return (
    <Notice
      tone={isRecordingBlocked(kind) ? 'error' : 'warning'}
      title={WARNING_TEXTS[kind].title}
      message={hasMessage ? WARNING_TEXTS[kind].body : undefined}
      action={action ?? getSettingsAction(services, kind)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm, borderRadius: RADIUS.button, boxShadow: FLOATING_SHADOW },
});
