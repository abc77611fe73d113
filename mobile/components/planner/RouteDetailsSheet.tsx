import type { RouteResponse } from '@lodgepole/core/api/routing';
import { MIN_TOUCH_TARGET, SPACING } from '@lodgepole/core/design/layout';
import type { StopMarker } from '@lodgepole/core/map/overlays/stopOverlay';
import { formatDistance } from '@lodgepole/core/units/length';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Planner } from '../../lib/planner/usePlanner';
import { useUnits } from '../../lib/settings/settingsStore';
import { LandSummary } from '../land/LandSummary';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { NumberBadge } from '../ui/NumberBadge';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface StopRowProps {
  marker: StopMarker;
  /** Undefined until all stops are joined. */
  routeStop: RouteResponse['stops'][number] | undefined;
  onPress: () => void;
}

function StopRow({ marker, routeStop, onPress }: StopRowProps): ReactElement {
  const units = useUnits();
  const { stopIndex, problemLabel } = marker;
  const fallbackName = routeStop ? 'Unnamed path' : `Stop ${stopIndex + 1}`;
  return (
    <Touchable accessibilityHint="Move or remove this stop" onPress={onPress} style={styles.row}>
      <NumberBadge value={stopIndex + 1} tone={problemLabel ? 'error' : 'neutral'} />
      <Text
        variant="bodySmall"
        weight="medium"
        color={problemLabel ? 'errorText' : 'text'}
        style={styles.name}
      >
        {problemLabel ?? routeStop?.trailName ?? fallbackName}
      </Text>
      {routeStop && (
        <Text variant="footnote" color="textMuted" isTabular>
          {stopIndex === 0 ? 'Start' : formatDistance(routeStop.distanceM, units)}
        </Text>
      )}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

interface RouteDetailsSheetProps {
  planner: Planner;
  onShowStop: (stopIndex: number) => void;
  onClose: () => void;
}

export function RouteDetailsSheet({
  planner: { markers, routing, editStops, discardChanges },
  onShowStop,
  onClose,
}: RouteDetailsSheetProps): ReactElement {
  const route = routing.status === 'settled' ? routing.result?.route : null;

  function clearStops(): void {
    editStops({ kind: 'clear' });
    onClose();
  }

  return (
    <Sheet title="Route details" onClose={onClose}>
      <Section title="Stops" action={{ label: 'Clear all', onPress: clearStops }}>
        <ListGroup>
          {markers.map((marker, stopIndex) => (
            <StopRow
              key={stopIndex}
              marker={marker}
              routeStop={route?.stops[stopIndex]}
              onPress={() => onShowStop(stopIndex)}
            />
          ))}
        </ListGroup>
        {discardChanges && (
          <Button
            label="Discard changes"
            variant="destructive"
            size="compact"
            onPress={discardChanges}
          />
        )}
      </Section>
      {route && (
        <Section title="Land along the way">
          <LandSummary stretches={route.landStretches} />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  name: { flex: 1 },
});
