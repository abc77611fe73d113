import { SPACING } from '@lodgepole/core/design/layout';
import { debounce } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLandLayerStore, useLandStyle } from '../../lib/land/landLayerStore';
import { useServices } from '../../lib/services';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { LandLegend } from './LandLegend';

const COLOR_OPTIONS = [
  { value: 'owner', label: 'Land by owner' },
  { value: 'access', label: 'Public or private' },
] as const;

/** A weaker fill looks like land without a record, and a stronger one hides the contours. */
const STRENGTH_PERCENT_RANGE = { min: 15, max: 70, step: 5 };

/** Each change reloads the map's style, so it applies once the thumb rests. */
const STRENGTH_DEBOUNCE_MS = 250;

/** The land layer's view, strength and legend. Renders nothing while the layer is off. */
export function LandLayerOptions(): ReactElement | null {
  const landStyle = useLandStyle();
  const store = getLandLayerStore(useServices());
  const setStrength = useMemo(
    () =>
      debounce(
        (percent: number) => store.setState({ fillOpacity: percent / 100 }),
        STRENGTH_DEBOUNCE_MS,
      ),
    [store],
  );
  if (!landStyle) return null;

  const { colorBy, fillOpacity } = landStyle;
  return (
    <View>
      <SegmentedControl
        accessibilityLabel="Land colors"
        options={COLOR_OPTIONS}
        value={colorBy}
        onChange={(value) => store.setState({ colorBy: value })}
      />
      <View style={styles.strength}>
        <Text variant="footnote" weight="medium" color="textSecondary">
          Strength
        </Text>
        <Slider
          accessibilityLabel="Strength"
          {...STRENGTH_PERCENT_RANGE}
          value={Math.round(fillOpacity * 100)}
          onChange={setStrength}
        />
      </View>
      <LandLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  strength: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
