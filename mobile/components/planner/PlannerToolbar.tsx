import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../../lib/navigation/goBack';
import type { Planner } from '../../lib/planner/usePlanner';
import { MapLayersButton } from '../layers/MapLayersButton';
import { IconButton } from '../ui/IconButton';

/** From the status bar to the bottom of the buttons. */
export const TOOLBAR_HEIGHT = SPACING.sm + MIN_TOUCH_TARGET;

interface PlannerToolbarProps {
  planner: Planner;
  onRecenter: () => void;
}

export function PlannerToolbar({ planner, onRecenter }: PlannerToolbarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { draft, markers, undo, redo } = planner;
  return (
    <View style={[styles.toolbar, { top: insets.top + SPACING.sm }]}>
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          variant="map"
          accessibilityLabel="Close planner"
          onPress={goBack}
        />
      </View>
      <IconButton
        icon="arrow-undo-outline"
        variant="map"
        accessibilityLabel="Undo"
        isDisabled={draft.undoStack.length === 0}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        variant="map"
        accessibilityLabel="Redo"
        isDisabled={draft.redoStack.length === 0}
        onPress={redo}
      />
      <IconButton
        icon="scan-outline"
        variant="map"
        accessibilityLabel="Show the whole route"
        isDisabled={markers.length === 0}
        onPress={onRecenter}
      />
      <MapLayersButton />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  closeButton: { marginRight: 'auto' },
});
