import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { partition } from 'es-toolkit';

import type { ColorScheme } from '../../design/colors';
import type { LandStyle } from '../../land/appearance';
import type { UnitSystem } from '../../units/length';
import { LABEL_ANCHOR_LAYER_ID } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { getGroundColor } from './expressions';
import {
  buildLandFillLayers,
  buildLandGroundLayer,
  buildLandLabelLayers,
  buildLandLineLayers,
  getLandBasePalette,
} from './landLayers';
import {
  buildOverviewBorderLayers,
  buildOverviewGroundLayers,
  buildOverviewLabelLayers,
  OVERVIEW_SOURCE_ID,
} from './overviewLayers';
import { buildPlaceLabelLayers, buildPoiLayers } from './placeLayers';
import { buildRoadLabelLayers, buildRoadLayers } from './roadLayers';
import type { StyleContext, TileLayer } from './styleContext';
import {
  buildContourLabelLayer,
  buildContourLayer,
  buildCoverageLayer,
  buildHillshadeLayer,
  buildLandcoverLayers,
  buildTerrainGroundLayer,
} from './terrainLayers';
import {
  bindLandLayers,
  bindLayers,
  buildLandSources,
  buildSources,
  type TileSet,
} from './tileSet';
import { buildTrailLabelLayers, buildTrailLayers } from './trailLayers';
import { buildStreamLabelLayer, buildWaterLayers } from './waterLayers';

export type MapStyle = StyleSpecification;

interface ThumbnailStyleOptions {
  scheme: ColorScheme;
  units: UnitSystem;
  /** From bottom to top. Where they overlap, a tile set hides those before it. */
  tileSets: TileSet[];
}

interface MapStyleOptions extends ThumbnailStyleOptions {
  /** The directory, without a trailing slash, of the extracted archives of `core/assets/map`. */
  assetsUrl: string;
  /** Draws land ownership in place of the land cover. */
  land?: LandStyle | null;
}

function buildReliefLayers(context: StyleContext): TileLayer[] {
  return [buildHillshadeLayer(context), buildContourLayer(context)];
}

/**
 * Each tile set after the first starts with opaque ground, so it hides those below, and translucent
 * layers never add up.
 */
function stackTileSets(
  context: StyleContext,
  { tileSets, land }: MapStyleOptions,
): MapStyle['layers'] {
  // A region that was saved without land must not hide the land of another tile set.
  const stack = land ? partition(tileSets, (tileSet) => !tileSet.land).flat() : tileSets;
  return stack.flatMap((tileSet, index) => [
    ...bindLayers(index > 0 ? [buildTerrainGroundLayer(context)] : [], [tileSet]),
    ...bindLandLayers(index > 0 && land ? [buildLandGroundLayer(context)] : [], [tileSet]),
    ...bindLayers([buildCoverageLayer(context)], [tileSet]),
    ...(land
      ? bindLandLayers(buildLandFillLayers(context, land), [tileSet])
      : bindLayers(buildLandcoverLayers(context), [tileSet])),
    ...bindLayers(
      [...buildReliefLayers(context), ...buildWaterLayers(context), ...buildRoadLayers(context)],
      [tileSet],
    ),
    ...bindLandLayers(land ? buildLandLineLayers(context, land) : [], [tileSet]),
    ...bindLayers(buildTrailLayers(context), [tileSet]),
  ]);
}

/**
 * From the least to the most important, since a later layer wins a collision. The copies of a
 * label in overlapping tile sets collide too, so only one is drawn.
 */
function buildLabelLayers(
  context: StyleContext,
  { tileSets, land }: MapStyleOptions,
): MapStyle['layers'] {
  return [
    ...bindLayers(
      [
        buildContourLabelLayer(context),
        buildStreamLabelLayer(context),
        ...buildRoadLabelLayers(context),
      ],
      tileSets,
    ),
    ...bindLandLayers(land ? buildLandLabelLayers(context, land) : [], tileSets),
    ...bindLayers(
      [
        ...buildTrailLabelLayers(context),
        ...buildPoiLayers(context),
        ...buildPlaceLabelLayers(context),
      ],
      tileSets,
    ),
  ];
}

export function buildMapStyle(options: MapStyleOptions): MapStyle {
  const { scheme, units, tileSets, assetsUrl, land } = options;
  const palette = land ? getLandBasePalette(scheme) : MAP_PALETTES[scheme];
  const context = { scheme, units, palette };
  return {
    version: 8,
    glyphs: `${assetsUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${assetsUrl}/sprite`,
    sources: {
      [OVERVIEW_SOURCE_ID]: { type: 'geojson', data: `${assetsUrl}/overview.geojson`, maxzoom: 10 },
      ...Object.fromEntries(tileSets.flatMap(buildSources)),
      ...Object.fromEntries(land ? tileSets.flatMap(buildLandSources) : []),
    },
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: { 'background-color': getGroundColor(context.palette) },
      },
      ...buildOverviewGroundLayers(context),
      ...stackTileSets(context, options),
      ...buildOverviewBorderLayers(context),
      { id: LABEL_ANCHOR_LAYER_ID, type: 'background', layout: { visibility: 'none' } },
      ...buildLabelLayers(context, options),
      ...buildOverviewLabelLayers(context),
    ],
  };
}

/** The landscape without trails or labels. It is transparent where there are no tiles. */
export function buildThumbnailStyle({ scheme, units, tileSets }: ThumbnailStyleOptions): MapStyle {
  const context = { scheme, units, palette: MAP_PALETTES[scheme] };
  return {
    version: 8,
    sources: Object.fromEntries(tileSets.flatMap(buildSources)),
    layers: bindLayers(
      [
        buildTerrainGroundLayer(context),
        buildCoverageLayer(context),
        ...buildLandcoverLayers(context),
        ...buildReliefLayers(context),
        ...buildWaterLayers(context),
        ...buildRoadLayers(context),
      ],
      tileSets,
    ),
  };
}
