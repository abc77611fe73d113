import type { RouteResponse } from '@lodgepole/core/api/routing';
import { formatStretchLength, listStretchWarnings } from '@lodgepole/core/land/stretchWarnings';
import type { UnitSystem } from '@lodgepole/core/units/length';

import { summarizeAccess } from '../land/accessSummary';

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
  const summary = summarizeAccess(landStretches);
  if (summary.tone === 'success' && detourM > 0) {
    return { text: `Going around adds ${formatStretchLength(detourM, units)}`, tone: 'success' };
  }
  return summary;
}
