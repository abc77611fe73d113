import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useMapInspector } from '../../lib/layers/useMapInspector';
import { MapLayersButton } from '../layers/MapLayersButton';
import { SelectionCard } from '../layers/SelectionCard';
import { DownloadRegionButton } from '../regions/DownloadRegionButton';
import { ExploreMap } from './ExploreMap';
import { LocateButton } from './LocateButton';
import { MapControls } from './MapControls';
import { DEFAULT_SHEET_HEIGHT, NearbySheet } from './NearbySheet';
import { RECORD_BUTTON_CLEARANCE, RecordButton } from './RecordButton';

export function MapScreen(): ReactElement {
  const inspector = useMapInspector();
  const sheetTop = useSharedValue(useSafeAreaFrame().height);
  const [paddingTop, setPaddingTop] = useState(0);
  const [paddingBottom, setPaddingBottom] = useState(DEFAULT_SHEET_HEIGHT);
  return (
    <View style={styles.screen}>
      <ExploreMap inspector={inspector} padding={{ top: paddingTop, bottom: paddingBottom }} />
      <MapControls
        bottomInset={paddingBottom + RECORD_BUTTON_CLEARANCE}
        onCoveredHeightChange={setPaddingTop}
      >
        <MapLayersButton />
        <DownloadRegionButton />
        <LocateButton />
      </MapControls>
      {!inspector.selection && <RecordButton sheetTop={sheetTop} />}
      <NearbySheet
        isHidden={inspector.selection !== null}
        animatedTop={sheetTop}
        onCoveredHeightChange={setPaddingBottom}
      />
      <SelectionCard inspector={inspector} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
