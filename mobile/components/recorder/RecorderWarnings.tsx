import { FLOATING_SHADOW, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { requestOrOpenSettings } from '../../lib/permissions/usePermission';
import type { Permission } from '../../lib/platform/permission';
import { refreshPhoneStatus } from '../../lib/recording/phoneStatus';
import { useWarnings } from '../../lib/recording/useWarnings';
import { dismissWarnings } from '../../lib/recording/warnings';
import {
  isDismissible,
  isRecordingBlocked,
  WARNING_TEXTS,
  type WarningKind,
} from '../../lib/recording/warningText';
import { type Services, useServices } from '../../lib/services';
import { useTheme } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';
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
  const services = useServices();
  const { colors } = useTheme();
  const warnings = useWarnings();
  const [firstKind] = warnings;
  if (!firstKind) return null;

  const canDismiss = isDismissible(firstKind);
  const noticeStyle = [styles.notice, canDismiss && styles.dismissibleNotice];
  return (
    <View style={[styles.banner, canDismiss && { backgroundColor: colors.warningFill }]}>
      {warnings.length === 1 ? (
        <WarningNotice kind={firstKind} style={noticeStyle} />
      ) : (
        <WarningStack firstKind={firstKind} warnings={warnings} style={noticeStyle} />
      )}
      {canDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel="Hide for this hike"
          onPress={() => dismissWarnings(services)}
        />
      )}
    </View>
  );
}

interface WarningStackProps {
  firstKind: WarningKind;
  warnings: WarningKind[];
  style: StyleProp<ViewStyle>;
}

function WarningStack({ firstKind, warnings, style }: WarningStackProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasRoomForMessage = useTextScale() <= MAX_BANNER_MESSAGE_SCALE;
  return (
    <>
      <WarningNotice
        kind={firstKind}
        hasMessage={hasRoomForMessage}
        action={{ label: `See all ${warnings.length}`, onPress: () => setIsSheetOpen(true) }}
        style={style}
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
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
  notice: { flex: 1, borderRadius: RADIUS.button },
  dismissibleNotice: { paddingRight: 0, columnGap: SPACING.sm },
});
