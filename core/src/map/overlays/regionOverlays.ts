import type { MultiPolygon } from 'geojson';

import { COLORS, type ColorScheme } from '../../design/colors';
import type { Bbox } from '../../geo/coordinates';
import { getTileBbox, ROOT_TILE } from '../../geo/tiles';
import { listUncoveredBboxes } from '../../regions/coverage';
import type { MapOverlay } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { interpolateByZoom } from '../style/expressions';
import { BASEMAP_SOURCE } from '../tileSources';

/** Tiles that the renderer has cached stay readable for a hiker who saved nothing. */
const MASK_OPACITY = 0.72;

function toMultiPolygon(bboxes: Bbox[]): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: bboxes.map(([west, south, east, north]) => [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ]),
  };
}

/** Gray outside `savedBboxes`. It spares the distant views, which the bundled overview draws. */
export function buildNotDownloadedOverlay(savedBboxes: Bbox[], scheme: ColorScheme): MapOverlay {
  const { minZoom } = BASEMAP_SOURCE;
  return {
    id: 'not-downloaded',
    data: toMultiPolygon(listUncoveredBboxes(getTileBbox(ROOT_TILE), savedBboxes)),
    layers: [
      {
        id: 'not-downloaded-fill',
        type: 'fill',
        paint: {
          'fill-color': MAP_PALETTES[scheme].notDownloaded,
          'fill-opacity': interpolateByZoom([minZoom - 1, 0], [minZoom, MASK_OPACITY]),
          'fill-antialias': false,
        },
      },
    ],
  };
}

export function buildRegionOutlineOverlay(bboxes: Bbox[], scheme: ColorScheme): MapOverlay {
  return {
    id: 'region-outline',
    data: toMultiPolygon(bboxes),
    layers: [
      {
        id: 'region-outline-line',
        type: 'line',
        paint: {
          'line-color': COLORS[scheme].accentText,
          'line-width': 2,
          'line-dasharray': [3, 2],
        },
      },
    ],
  };
}
