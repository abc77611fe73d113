import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Plan, TIER_NAMES } from '../../lib/billing/plans';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlanOptionProps {
  plan: Plan;
  /** Replaces the plan's summary, for example to say that it lacks the requested feature. */
  note?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  note,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        isDisabled && styles.disabledOption,
        isSelected && styles.selectedOption,
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
      <View style={styles.details}>
        <View style={styles.name}>
          <Text variant="cardTitle">{TIER_NAMES[plan.tier]}</Text>
          <Text variant="caption" color="textSecondary">
            {note ?? plan.summary}
          </Text>
        </View>
        <Text variant="cardTitle">
          {plan.yearlyPrice}
          <Text variant="metricUnit" color="textSecondary">
            {' / year'}
          </Text>
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    // Replaces the dimming of a disabled option, which must stay readable as the current plan.
    opacity: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  disabledOption: { backgroundColor: colors.surfaceMuted },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
}));
