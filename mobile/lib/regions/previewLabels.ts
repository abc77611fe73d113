import type { RegionEstimate } from '@lodgepole/core/api/regions';
import { MAX_REGION_AREA_KM2 } from '@lodgepole/core/regions/regionArea';
import { toLargeAreaQuantity } from '@lodgepole/core/units/area';
import { formatDataSize } from '@lodgepole/core/units/dataSize';
import type { UnitSystem } from '@lodgepole/core/units/length';
import { formatQuantity } from '@lodgepole/core/units/quantity';
import { compact } from 'es-toolkit';

import { RESERVED_SPACE_BYTES } from './freeSpace';
import type { DownloadBlocker } from './useDownloadPreview';

interface Explanation {
  title: string;
  message: string;
}

const BASEMAP_GAPS = {
  full: null,
  partial: 'Roads and lakes cover only part of it.',
  none: 'It has no roads or lakes.',
};

const TERRAIN_GAPS = {
  full: null,
  partial: 'Contours cover only part of it.',
  none: 'It has no contours or hill shading.',
};

/** Null where the area has the whole basemap and terrain. */
export function describeCoverageGap({
  basemapCoverage,
  terrainCoverage,
}: RegionEstimate): Explanation | null {
  const isBothPartial = basemapCoverage === 'partial' && terrainCoverage === 'partial';
  const message = isBothPartial
    ? 'Roads, lakes and contours cover only part of it.'
    : compact([BASEMAP_GAPS[basemapCoverage], TERRAIN_GAPS[terrainCoverage]]).join(' ');
  return message === '' ? null : { title: 'This map has limited detail', message };
}

export function describeBlocker(
  blocker: DownloadBlocker,
  missingSpaceBytes: number,
  units: UnitSystem,
): Explanation {
  const maxArea = formatQuantity(toLargeAreaQuantity(MAX_REGION_AREA_KM2, units));
  const explanations: Record<DownloadBlocker, Explanation> = {
    tooLarge: { title: 'This area is too large', message: `A region can be up to ${maxArea}.` },
    offline: { title: 'You’re offline', message: 'Connect to save this map.' },
    estimateFailed: { title: 'Couldn’t check this area', message: 'Check your signal.' },
    lowStorage: {
      title: `Free up ${formatDataSize(missingSpaceBytes)} on your phone`,
      message: `A map needs its size plus ${formatDataSize(RESERVED_SPACE_BYTES)}.`,
    },
  };
  return explanations[blocker];
}
