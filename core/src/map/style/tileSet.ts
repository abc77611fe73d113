import type { LayerSpecification, SourceSpecification } from '@maplibre/maplibre-gl-style-spec';

import { LAND_SOURCE } from '../../land/tileSource';
import {
  BASEMAP_SOURCE,
  getTileUrlTemplate,
  TERRAIN_SOURCE,
  TERRAIN_TILE_SIZE,
  type TileSource,
} from '../tileSources';
import type { TileLayer } from './styleContext';

/**
 * The terrain tiles of an MBTiles file are drawn at this size, like its vector tiles. Both sources
 * then use the same zoom, and so end at the same tile edge outside the file's bounds.
 */
const VECTOR_TILE_SIZE = 512;

/** An MBTiles file must use `url`: MapLibre Native aborts on a missing file given as `tiles`. */
type TileLocation = { url: string } | { tiles: string[]; minzoom: number; maxzoom: number };

/** One origin of tiles: the server, or a saved region. */
export interface TileSet {
  id: string;
  basemap: TileLocation;
  terrain: TileLocation;
  /** Absent from a region that was saved without land. */
  land?: TileLocation;
}

export function buildServerTileSet(apiBaseUrl: string, dataVersion: string): TileSet {
  const locateSource = (source: TileSource): TileLocation => ({
    tiles: [getTileUrlTemplate(apiBaseUrl, dataVersion, source)],
    minzoom: source.minZoom,
    maxzoom: source.maxZoom,
  });
  return {
    id: 'server',
    basemap: locateSource(BASEMAP_SOURCE),
    terrain: locateSource(TERRAIN_SOURCE),
    land: locateSource(LAND_SOURCE),
  };
}

export function buildSources({ id, basemap, terrain }: TileSet): [string, SourceSpecification][] {
  const tileSize = 'url' in terrain ? VECTOR_TILE_SIZE : TERRAIN_TILE_SIZE;
  return [
    [`basemap@${id}`, { type: 'vector', ...basemap }],
    [`terrain@${id}`, { type: 'raster-dem', encoding: 'mapbox', tileSize, ...terrain }],
  ];
}

export function buildLandSources({ id, land }: TileSet): [string, SourceSpecification][] {
  return land ? [[`land@${id}`, { type: 'vector', ...land }]] : [];
}

/** Repeats `layers` for each tile set, as `<layer ID>@<tile set ID>`. */
export function bindLayers(layers: TileLayer[], tileSets: TileSet[]): LayerSpecification[] {
  return tileSets.flatMap(({ id }) =>
    layers.map((layer) => ({
      ...layer,
      id: `${layer.id}@${id}`,
      source: `${layer['source-layer'] ? 'basemap' : 'terrain'}@${id}`,
    })),
  );
}

/** Like `bindLayers`, on the land source of each tile set that has one. */
export function bindLandLayers(layers: TileLayer[], tileSets: TileSet[]): LayerSpecification[] {
  return tileSets
    .filter(({ land }) => land)
    .flatMap(({ id }) =>
      layers.map((layer) => ({ ...layer, id: `${layer.id}@${id}`, source: `land@${id}` })),
    );
}

/** The IDs that `bindLayers` gave to the layer `layerId`. */
export function findBoundLayerIds(layers: LayerSpecification[], layerId: string): string[] {
  return layers.map(({ id }) => id).filter((id) => id.startsWith(`${layerId}@`));
}
