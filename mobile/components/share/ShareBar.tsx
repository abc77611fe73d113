import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ActiveShare, useActiveShare } from '../../lib/share/shareStore';
import { useShareHealth } from '../../lib/share/useShareHealth';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Floats over the Recorder's map during a share, and leads to its card. */
export function ShareBar(): ReactElement | null {
  const share = useActiveShare();
  return share && <ActiveBar share={share} />;
}

function getTitle({ sos }: ActiveShare, hasSignal: boolean): string {
  if (sos?.isActive) return sos.isAcknowledged ? 'SOS sent' : 'SOS: Not sent yet';
  return hasSignal ? 'Live share is on' : 'Live share: no signal';
}

function ActiveBar({ share }: { share: ActiveShare }): ReactElement {
  const styles = useStyles();
  const { hasSignal } = useShareHealth(share);
  const isSos = share.sos?.isActive ?? false;
  const signalColor = hasSignal ? 'successText' : 'warningText';
  const color = isSos ? 'onAccent' : signalColor;
  return (
    <Touchable
      accessibilityHint="Opens live share"
      onPress={() => router.navigate('/share')}
      style={[styles.bar, isSos && styles.sosBar]}
    >
      <Icon name={isSos ? 'alert-circle' : 'radio-outline'} color={color} />
      <View style={styles.text}>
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
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  sosBar: { backgroundColor: colors.alarm },
  text: { flexShrink: 1 },
}));
