import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ColorScheme } from '../../design/colors';
import type { UnitSystem } from '../../units/length';
import { LABEL_ANCHOR_LAYER_ID } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { getGroundColor } from './expressions';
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
import { bindLayers, buildSources, type TileSet } from './tileSet';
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
}

function buildReliefLayers(context: StyleContext): TileLayer[] {
  return [
    buildCoverageLayer(context),
    // Area colors belong here, between the ground and the hillshade.
    ...buildLandcoverLayers(context),
    buildHillshadeLayer(context),
    buildContourLayer(context),
  ];
}

/** From the least to the most important, since a later layer wins a collision. */
function buildLabelLayers(context: StyleContext): TileLayer[] {
  return [
    buildContourLabelLayer(context),
    buildStreamLabelLayer(context),
    ...buildRoadLabelLayers(context),
    ...buildTrailLabelLayers(context),
    ...buildPoiLayers(context),
    ...buildPlaceLabelLayers(context),
  ];
}

/** Each tile set after the first starts with opaque ground, so translucent layers never add up. */
function stackTileSets(
  layers: TileLayer[],
  tileSets: TileSet[],
  context: StyleContext,
): MapStyle['layers'] {
  return [
    ...bindLayers(layers, tileSets.slice(0, 1)),
    ...bindLayers([buildTerrainGroundLayer(context), ...layers], tileSets.slice(1)),
  ];
}

export function buildMapStyle({ scheme, units, tileSets, assetsUrl }: MapStyleOptions): MapStyle {
  const context = { scheme, units, palette: MAP_PALETTES[scheme] };
  return {
    version: 8,
    glyphs: `${assetsUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${assetsUrl}/sprite`,
    sources: {
      [OVERVIEW_SOURCE_ID]: { type: 'geojson', data: `${assetsUrl}/overview.geojson`, maxzoom: 10 },
      ...Object.fromEntries(tileSets.flatMap(buildSources)),
    },
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: { 'background-color': getGroundColor(context.palette) },
      },
      ...buildOverviewGroundLayers(context),
      ...stackTileSets(buildReliefLayers(context), tileSets, context),
      ...bindLayers([...buildWaterLayers(context), ...buildRoadLayers(context)], tileSets),
      ...bindLayers(buildTrailLayers(context), tileSets),
      ...buildOverviewBorderLayers(context),
      { id: LABEL_ANCHOR_LAYER_ID, type: 'background', layout: { visibility: 'none' } },
      // The copies of a label in overlapping tile sets collide, so only one is drawn.
      ...bindLayers(buildLabelLayers(context), tileSets),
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
        ...buildReliefLayers(context),
        ...buildWaterLayers(context),
        ...buildRoadLayers(context),
      ],
      tileSets,
    ),
  };
}
