import { isInBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { type CameraTarget, CONTINENTAL_US_BBOX } from '@lodgepole/core/map/camera';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { addRegion } from '../../lib/regions/regionActions';
import { requireRegionSlot } from '../../lib/regions/regionNavigation';
import { useDownloadPreview } from '../../lib/regions/useDownloadPreview';
import { useServices } from '../../lib/services';
import { useExplore } from '../../lib/trails/exploreStore';
import { CompactTextScale } from '../ui/textScale';
import { AddRegionPanel } from './AddRegionPanel';
import { AreaPicker } from './AreaPicker';

/** The rectangle then spans about 10 miles, which holds most day hikes. */
const OPENING_ZOOM = 10.2;

/** The park or the place that the Map shows, else the hiker's surroundings, else null. */
function useOpeningCamera(): CameraTarget | null {
  const userLocation = useUserLocation();
  const center = useExplore((state) => state.center) ?? userLocation;
  const placeBbox = useExplore((state) => state.place?.bbox);
  if (center && placeBbox && isInBbox(center, placeBbox)) return { bbox: placeBbox };
  return center && { center, zoom: OPENING_ZOOM };
}

export function AddRegionScreen(): ReactElement {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const openingCamera = useOpeningCamera();
  const [bbox, setBbox] = useState<Bbox | null>(null);
  // Only the first height counts: a later one would move the map, and so change the selection.
  const [panelHeight, setPanelHeight] = useState(0);
  const preview = useDownloadPreview(bbox);
  const hasAddedRegion = useRef(false);

  function startDownload(name: string): void {
    if (!bbox || hasAddedRegion.current) return;
    requireRegionSlot(services, () => {
      hasAddedRegion.current = addRegion(services, { name, bbox });
      if (!hasAddedRegion.current) return;
      services.haptics.playEffect('success');
      router.dismissTo('/plan');
    });
  }

  return (
    <View style={styles.screen}>
      {panelHeight > 0 && (
        <AreaPicker
          // The first location fix replaces the view of the whole country.
          key={openingCamera ? 'local' : 'national'}
          initialCamera={openingCamera ?? { bbox: CONTINENTAL_US_BBOX }}
          paddingBottom={panelHeight}
          isInvalid={preview.blocker === 'tooLarge'}
          onChange={setBbox}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.panelArea, { paddingTop: insets.top }]}
      >
        <CompactTextScale>
          <AddRegionPanel
            preview={preview}
            onDownload={startDownload}
            onHeightChange={(height) => setPanelHeight((firstHeight) => firstHeight || height)}
          />
        </CompactTextScale>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panelArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
