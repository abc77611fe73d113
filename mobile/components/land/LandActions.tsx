import { SPACING } from '@lodgepole/core/design/layout';
import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LandSelection } from '../../lib/layers/useMapInspector';
import { useServices } from '../../lib/services';
import { showToast } from '../../lib/toast/toastStore';
import { MapLayersSheet } from '../layers/MapLayersSheet';
import { Chip } from '../ui/Chip';

export function LandActions({
  selection: { coordinate, trailId },
}: {
  selection: LandSelection;
}): ReactElement {
  const services = useServices();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const coordinateText = formatCoordinates(coordinate);

  function copyCoordinates(): void {
    services.system.copyText(coordinateText).then(
      () => showToast(services, 'Coordinates copied'),
      () => showToast(services, 'Couldn’t copy the coordinates', 'error'),
    );
  }

  return (
    <View style={styles.actions}>
      {trailId !== null && (
        <Chip
          icon="trail-sign-outline"
          label="Open trail"
          onPress={() => router.push(`/trails/${trailId}`)}
        />
      )}
      <Chip
        icon="copy-outline"
        label={coordinateText}
        accessibilityLabel={`Copy coordinates ${coordinateText}`}
        onPress={copyCoordinates}
      />
      <Chip icon="list-outline" label="Legend" onPress={() => setIsLegendOpen(true)} />
      {isLegendOpen && <MapLayersSheet onClose={() => setIsLegendOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
