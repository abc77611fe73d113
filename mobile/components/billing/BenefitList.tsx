import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { PaidTier } from '@lodgepole/core/tiers/features';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TIER_BENEFITS } from './paywallCopy';

export function BenefitList({ tier }: { tier: PaidTier }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {TIER_BENEFITS[tier].map(({ icon, label }) => (
        <View key={label} style={styles.row}>
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="accentText" />
          </View>
          <Text variant="bodySmall" weight="medium" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.accentTint,
  },
  label: { flex: 1 },
}));
