import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import type { SyncStatus } from '../../lib/uploads/upload';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TONE_COLORS } from '../ui/tone';

const BADGES = {
  queued: { label: 'Queued', icon: 'time-outline', tone: 'warning' },
  sent: { label: 'Sent', icon: 'checkmark', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'error' },
} as const;

export function SyncBadge({ syncState }: Pick<SyncStatus, 'syncState'>): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = BADGES[syncState];
  const { fill, foreground } = TONE_COLORS[tone];
  return (
    <View aria-live="polite" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={13} color={foreground} />
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1.5,
    borderRadius: RADIUS.pill,
  },
});
