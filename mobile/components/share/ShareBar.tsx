import {
  FLOATING_SHADOW,
  MIN_TOUCH_TARGET,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '@lodgepole/core/design/layout';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ActiveShare, useActiveShare } from '../../lib/share/shareStore';
import { useShareHealth } from '../../lib/share/useShareHealth';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';

/** Floats over the Recorder's map during a share, and leads to its card. */
export function ShareBar(): ReactElement | null {
  const styles = useStyles();
  const share = useActiveShare();
  return share && <ActiveBar share={share} style={styles.floatingBar} />;
}

/** Sits above the tabs while SOS is on, except on Safety, whose card shows it. */
export function SosBar(): ReactElement | null {
  const styles = useStyles();
  const share = useActiveShare();
  const isOnSafetyTab = usePathname() === '/safety';
  if (!share?.sos?.isActive || isOnSafetyTab) return null;
  return (
    <CompactTextScale>
      <ActiveBar share={share} style={styles.dockedBar} />
    </CompactTextScale>
  );
}

function getTitle({ sos }: ActiveShare, hasSignal: boolean): string {
  if (sos?.isActive) return sos.isAcknowledged ? 'SOS sent' : 'SOS: Not sent yet';
  return hasSignal ? 'Live share is on' : 'Live share: no signal';
}

interface ActiveBarProps {
  share: ActiveShare;
  style: StyleProp<ViewStyle>;
}

function ActiveBar({ share, style }: ActiveBarProps): ReactElement {
  const styles = useStyles();
  const { hasSignal } = useShareHealth(share);
  const isSos = share.sos?.isActive ?? false;
  const signalColor = hasSignal ? 'successText' : 'warningText';
  const color = isSos ? 'onAccent' : signalColor;
  return (
    <Touchable
      accessibilityHint="Opens live share"
      onPress={() => router.navigate('/share')}
      style={[styles.bar, style, isSos && styles.sosBar]}
    >
      <Icon name={isSos ? 'alert-circle' : 'radio-outline'} color={color} />
      <View style={[styles.text, isSos && styles.sosText]}>
        <Text variant="bodySmall" weight="semibold" color={color}>
          {getTitle(share, hasSignal)}
        </Text>
        {isSos && (
          <Text variant="caption" color={color}>
            {SOS_DISCLAIMER}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  floatingBar: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
  dockedBar: { paddingHorizontal: SCREEN_MARGIN },
  sosBar: { backgroundColor: colors.alarm },
  text: { flexShrink: 1 },
  sosText: { flexGrow: 1 },
}));
