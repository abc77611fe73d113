import { getAreaDistanceM } from '@lodgepole/core/alerts/areaGeometry';
import type { Alert } from '@lodgepole/core/api/alerts';
import { toAreaQuantity } from '@lodgepole/core/units/area';
import { toProximityQuantity, type UnitSystem } from '@lodgepole/core/units/length';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ISSUE_VERBS } from '../../lib/alerts/alertWording';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { useUnits } from '../../lib/settings/settingsStore';
import { type Metric, MetricRow } from '../ui/MetricRow';

const UNKNOWN = { value: 'Unknown' };

function toTimeMetric(verb: string, time: string): Metric {
  return {
    label: `${verb} ${format(time, 'MMM d')}`,
    value: format(time, 'h:mm'),
    unit: format(time, 'a'),
  };
}

function listMetrics(
  { feed, fire, aqi, issuedAt, startsAt, expires }: Alert,
  units: UnitSystem,
): Metric[] {
  if (fire) {
    const { areaM2, containedPercent } = fire;
    return [
      { label: 'Size', ...(areaM2 === null ? UNKNOWN : toAreaQuantity(areaM2, units)) },
      {
        label: 'Contained',
        ...(containedPercent === null ? UNKNOWN : { value: String(containedPercent), unit: '%' }),
      },
    ];
  }
  return compact([
    aqi !== undefined && { label: 'AQI', value: String(aqi) },
    startsAt ? toTimeMetric('From', startsAt) : toTimeMetric(ISSUE_VERBS[feed], issuedAt),
    // The expiry of an observation is our own limit, not a forecast of its end.
    feed === 'nws' && expires !== null && toTimeMetric('Until', expires),
  ]);
}

function toDistanceMetric(distanceM: number, units: UnitSystem): Metric {
  return distanceM === 0
    ? { label: 'Your location', value: 'Inside' }
    : { label: 'From you', ...toProximityQuantity(distanceM, units) };
}

export function AlertFigures({ alert }: { alert: Alert }): ReactElement {
  const units = useUnits();
  const location = useUserLocation();
  // The edge of a reporting area is our own approximation, so no distance to it is shown.
  const distanceMetric =
    alert.feed !== 'airnow' &&
    location &&
    toDistanceMetric(getAreaDistanceM(location, alert.area), units);
  return <MetricRow metrics={compact([...listMetrics(alert, units), distanceMetric])} />;
}
