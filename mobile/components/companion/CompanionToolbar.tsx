import { RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Action } from '../ui/TextButton';
import { CompactTextScale } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';

/** Identify and Peaks, on either side of `children`. */
export function CompanionToolbar({
  onIdentify,
  children,
}: PropsWithChildren<{ onIdentify: () => void }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <ToolButton icon="camera-outline" label="Identify" onPress={onIdentify} />
      <View style={styles.center}>{children}</View>
      <ToolButton icon="triangle-outline" label="Peaks" onPress={() => router.push('/peaks')} />
    </View>
  );
}

function ToolButton({ icon, label, onPress }: Action & { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={!useIsOnline()} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} />
      <CompactTextScale>
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
      </CompactTextScale>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  center: { flex: 1 },
  button: {
    minWidth: 74,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
