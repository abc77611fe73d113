import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { type PaidFeature, TIER_BY_FEATURE } from '@lodgepole/core/tiers/features';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TIER_NAMES } from '../../lib/billing/plans';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';

/** Marks a locked feature with the tier that unlocks it. */
export function TierLock({ feature }: { feature: PaidFeature }): ReactElement {
  const styles = useStyles();
  const tierName = TIER_NAMES[TIER_BY_FEATURE[feature]];
  return (
    <View accessible role="img" aria-label={`Needs ${tierName}`} style={styles.badge}>
      <Icon name="lock-closed" size={12} color="accentText" />
      <CompactTextScale>
        <Text variant="caption" weight="semibold" color="accentText">
          {tierName}
        </Text>
      </CompactTextScale>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
