import {
  AIR_STYLES,
  FIRE_STYLES,
  SMOKE_STYLES,
  WEATHER_STYLES,
} from '@lodgepole/core/alerts/appearance';
import type { ReactElement } from 'react';

import { useIsAlertLayerOn } from '../../lib/alerts/alertLayers';
import { Legend, LegendGrid, LegendItem } from '../layers/Legend';
import { AreaSwatch } from './AreaSwatch';

/** The legend of the fire and weather layers that are on. */
export function AlertLegend(): ReactElement | null {
  const isFireOn = useIsAlertLayerOn('wildfires');
  const isWeatherOn = useIsAlertLayerOn('alerts');
  const areaStyles = [
    ...(isFireOn ? Object.values(FIRE_STYLES) : []),
    ...(isWeatherOn ? Object.values({ ...WEATHER_STYLES, ...SMOKE_STYLES, ...AIR_STYLES }) : []),
  ];
  if (areaStyles.length === 0) return null;
  return (
    <Legend accessibilityLabel="Fire and weather legend">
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
  );
}
