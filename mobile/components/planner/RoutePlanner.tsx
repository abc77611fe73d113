import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapInspector } from '../../lib/layers/useMapInspector';
import { useAndroidBack } from '../../lib/navigation/useAndroidBack';
import { usePlanner } from '../../lib/planner/usePlanner';
import type { Scrub } from '../../lib/planner/usePlannerOverlays';
import { SelectionCard } from '../layers/SelectionCard';
import type { TopoMapHandle } from '../map/TopoMap';
import { AvoidLandRow } from './AvoidLandRow';
import { EditChips } from './EditChips';
import { PlannerActions } from './PlannerActions';
import { PlannerHeader } from './PlannerHeader';
import { PlannerMap } from './PlannerMap';
import { PlannerPanel } from './PlannerPanel';
import { RouteDetailsSheet } from './RouteDetailsSheet';
import { RoutingStatus } from './RoutingStatus';

/** Edits `savedRoute`, or plans a new route if it is null. */
export function RoutePlanner({ savedRoute }: { savedRoute: PlannedRoute | null }): ReactElement {
  const planner = usePlanner(savedRoute);
  const insets = useSafeAreaInsets();
  const inspector = useMapInspector();
  const mapRef = useRef<TopoMapHandle>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [scrub, setScrub] = useState<Scrub | null>(null);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  useAndroidBack(planner.selection !== null, () => planner.setSelection(null));

  function showStop(stopIndex: number): void {
    const marker = planner.markers[stopIndex];
    if (!marker) return;
    setIsDetailsOpen(false);
    planner.setSelection({ stopIndex, kind: 'move' });
    mapRef.current?.moveCamera({ center: { lat: marker.lat, lon: marker.lon } });
  }

  return (
    <View style={styles.screen}>
      {panelHeight > 0 && (
        <PlannerMap
          ref={mapRef}
          planner={planner}
          inspector={inspector}
          scrub={scrub}
          paddingBottom={panelHeight}
        />
      )}
      <PlannerPanel
        footer={<PlannerActions routing={planner.routing} savedRoute={savedRoute} />}
        isHidden={inspector.selection !== null}
        onHeightChange={setPanelHeight}
      >
        <PlannerHeader planner={planner} onOpenDetails={() => setIsDetailsOpen(true)} />
        <RoutingStatus
          routing={planner.routing}
          selectedStopIndex={planner.selection?.stopIndex}
          onScrub={setScrub}
          onShowStop={showStop}
        />
        <View>
          <EditChips planner={planner} />
          <AvoidLandRow planner={planner} />
        </View>
      </PlannerPanel>
      <SelectionCard inspector={inspector} bottomInset={insets.bottom} />
      {isDetailsOpen && (
        <RouteDetailsSheet
          planner={planner}
          onShowStop={showStop}
          onClose={() => setIsDetailsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'flex-end' } });
