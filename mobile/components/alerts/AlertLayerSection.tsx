import {
  AIR_STYLES,
  FIRE_STYLES,
  SMOKE_STYLES,
  WEATHER_STYLES,
} from '@lodgepole/core/alerts/appearance';
import { SPACING } from '@lodgepole/core/design/layout';
import { formatAge } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type AlertLayer,
  getAlertLayerStore,
  useIsAlertLayerOn,
} from '../../lib/alerts/alertLayers';
import { AGE_REFRESH_INTERVAL_MS, getFeedAgeMs } from '../../lib/alerts/snapshot';
import { useSavedSnapshots } from '../../lib/alerts/snapshotStore';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useServices } from '../../lib/services';
import { LayerRow } from '../layers/LayerRow';
import { Legend, LegendGrid, LegendItem } from '../layers/Legend';
import { Divider } from '../ui/Divider';
import { AreaSwatch } from './AreaSwatch';

const LAYER_CONTENTS = {
  wildfires: {
    icon: 'flame-outline',
    title: 'Wildfires',
    description: 'Current perimeters from NIFC',
    mainFeedId: 'wfigs',
    areaStyles: Object.values(FIRE_STYLES),
  },
  alerts: {
    icon: 'thunderstorm-outline',
    title: 'Weather, smoke and air',
    description: 'From NWS, NOAA and AirNow',
    mainFeedId: 'nws',
    areaStyles: Object.values({ ...WEATHER_STYLES, ...SMOKE_STYLES, ...AIR_STYLES }),
  },
} as const;

interface AlertLayerSectionProps {
  layer: AlertLayer;
  onOpenPaywall: () => void;
}

export function AlertLayerSection({ layer, onOpenPaywall }: AlertLayerSectionProps): ReactElement {
  const { icon, title, description, mainFeedId, areaStyles } = LAYER_CONTENTS[layer];
  const store = getAlertLayerStore(useServices());
  const isOn = useIsAlertLayerOn(layer);
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const ageMs = Math.min(
    ...useSavedSnapshots().map((snapshot) => getFeedAgeMs(snapshot, mainFeedId, nowMs)),
  );
  return (
    <>
      <Divider />
      <LayerRow
        feature={layer}
        icon={icon}
        title={title}
        subtitle={isOn && Number.isFinite(ageMs) ? `Updated ${formatAge(ageMs)}` : description}
        isOn={isOn}
        onChange={(value) => store.setState({ [layer]: value })}
        onOpenPaywall={onOpenPaywall}
      />
      {isOn && (
        <View style={styles.legend}>
          <Legend accessibilityLabel={`Key to ${title}`}>
            <LegendGrid>
              {areaStyles.map((areaStyle) => (
                <LegendItem
                  key={areaStyle.label}
                  label={areaStyle.label}
                  symbol={<AreaSwatch {...areaStyle} />}
                />
              ))}
            </LegendGrid>
          </Legend>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ legend: { paddingBottom: SPACING.md } });
