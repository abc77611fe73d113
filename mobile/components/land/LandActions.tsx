import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LandSelection } from '../../lib/layers/useMapInspector';
import { useServices } from '../../lib/services';
import { showToast } from '../../lib/toast/toastStore';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export function LandActions({
  selection: { coordinate, trailId },
  onOpenLegend,
}: {
  selection: LandSelection;
  onOpenLegend: () => void;
}): ReactElement {
  const services = useServices();
  const coordinateText = formatCoordinates(coordinate);

  function copyCoordinates(): void {
    services.system.copyText(coordinateText).then(
      () => showToast(services, 'Coordinates copied'),
      () => showToast(services, 'Couldn’t copy the coordinates', 'error'),
    );
  }

  return (
    <ChipRow>
      {trailId !== null && (
        <Chip
          icon="trail-sign-outline"
          label="Open trail"
          onPress={() => router.push(`/trails/${trailId}`)}
        />
      )}
      <Chip icon="list-outline" label="Legend" onPress={onOpenLegend} />
      <Chip
        icon="copy-outline"
        label={coordinateText}
        accessibilityLabel={`Copy coordinates ${coordinateText}`}
        onPress={copyCoordinates}
      />
    </ChipRow>
  );
}
