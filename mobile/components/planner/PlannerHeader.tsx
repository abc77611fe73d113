import { MAX_STOP_COUNT } from '@lodgepole/core/api/routing';
import { MIN_TOUCH_TARGET, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Planner } from '../../lib/planner/usePlanner';
import { useTheme } from '../../lib/theme/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function getHeading({ markers, selection }: Planner): { overline: string; title: string } {
  const stopCount = markers.length;
  if (selection) {
    const stopNumber = selection.stopIndex + 1;
    return selection.kind === 'move'
      ? { overline: `Stop ${stopNumber} of ${stopCount}`, title: 'Tap the map to move it' }
      : { overline: `Before stop ${stopNumber}`, title: 'Tap the map to add a stop' };
  }
  if (stopCount === 0) return { overline: 'Route planner', title: 'Tap a trail to start' };
  return {
    overline: `${stopCount} of ${MAX_STOP_COUNT} stops`,
    title: stopCount < MAX_STOP_COUNT ? 'Tap the map to add a stop' : 'Tap a stop to change it',
  };
}

interface PlannerHeaderProps {
  planner: Planner;
  onOpenDetails: () => void;
}

export function PlannerHeader({ planner, onOpenDetails }: PlannerHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { overline, title } = getHeading(planner);
  const action = planner.selection
    ? { label: 'Cancel', onPress: () => planner.setSelection(null) }
    : { label: 'Details', onPress: onOpenDetails };
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.text}>
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
      </View>
      {planner.routing.status === 'pending' && (
        <ActivityIndicator color={colors.accent} aria-label="Finding the route" />
      )}
      {planner.markers.length > 0 && <Button {...action} variant="tinted" size="compact" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flex: 1 },
});
