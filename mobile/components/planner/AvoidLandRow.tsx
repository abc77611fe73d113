import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLandStatus } from '../../lib/planner/landStatus';
import type { Planner } from '../../lib/planner/usePlanner';
import { useUnits } from '../../lib/settings/settingsStore';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { TONE_COLORS } from '../ui/tone';

const LABEL = 'Avoid private land';

const ICONS = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const;

export function AvoidLandRow({ planner }: { planner: Planner }): ReactElement {
  const { text, tone } = getLandStatus(planner.routing.result?.route ?? null, useUnits());
  const color = TONE_COLORS[tone].foreground;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodySmall" weight="semibold">
          {LABEL}
        </Text>
        <View aria-live="polite" style={styles.row}>
          <Icon name={ICONS[tone]} size={14} color={color} />
          <Text variant="footnote" weight="medium" color={color} style={styles.text}>
            {text}
          </Text>
        </View>
      </View>
      <Toggle
        accessibilityLabel={LABEL}
        isOn={planner.draft.request.avoidPrivateLand}
        onChange={planner.setAvoidPrivateLand}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
