import type { RouteResponse } from '@lodgepole/core/api/routing';
import { formatStretchLength, listStretchWarnings } from '@lodgepole/core/land/stretchWarnings';
import type { UnitSystem } from '@lodgepole/core/units/length';

interface LandStatus {
  text: string;
  tone: 'neutral' | 'success' | 'warning' | 'error';
}

/** The most serious fact about the land along a route, in one line. */
export function getLandStatus(route: RouteResponse | null, units: UnitSystem): LandStatus {
  if (!route) return { text: 'Wherever a trail goes around it', tone: 'neutral' };
  const { landStretches, detourM } = route;
  const [warning] = listStretchWarnings(landStretches, units);
  if (warning) {
    const tone = warning.kind === 'no_record' ? 'warning' : 'error';
    return { text: warning.headline, tone };
  }
  if (landStretches.some(({ status }) => status === 'no_data')) {
    return { text: 'Land data doesn’t cover this route', tone: 'warning' };
  }
  if (landStretches.some(({ parcel }) => parcel?.access !== 'public')) {
    return { text: 'Access may be limited on the way', tone: 'warning' };
  }
  if (detourM > 0) {
    return { text: `Going around adds ${formatStretchLength(detourM, units)}`, tone: 'success' };
  }
  return { text: 'Stays on land that is generally open', tone: 'success' };
}
