import { listChildTiles, type TileId } from '@lodgepole/core/geo/tiles';
import { BASEMAP_SOURCE } from '@lodgepole/core/map/tileSources';
import type { VectorTile, VectorTileFeature } from '@mapbox/vector-tile';
import { isUndefined, omitBy } from 'es-toolkit';

import type { MbtilesReader } from '../../tiles/mbtiles';
import {
  decodeVectorTile,
  GEOMETRY_TYPE,
  listLayerFeatures,
  type TileFeature,
} from '../../tiles/vectorTile';
import { LAYER_RULES, type LayerRule } from './layerRules';

const DEFAULT_EXTENT = 4096;

/** The square that a source tile occupies in the coordinates of the output tile. */
interface Placement {
  left: number;
  top: number;
  size: number;
}

interface SourceTile {
  vectorTile: VectorTile;
  placement: Placement;
}

/** The last zoom is enlarged for all closer views, so it has the precision of one zoom more. */
export function getTileExtent({ z }: TileId): number {
  return z === BASEMAP_SOURCE.maxZoom ? 2 * DEFAULT_EXTENT : DEFAULT_EXTENT;
}

/** Returns the features of an OpenMapTiles tile that the style draws, by layer name. */
export function convertTile(source: MbtilesReader, tile: TileId): Record<string, TileFeature[]> {
  const ownTiles = readSourceTiles(source, [tile], tile);
  const childTiles =
    tile.z === BASEMAP_SOURCE.maxZoom ? readSourceTiles(source, listChildTiles(tile), tile) : [];
  const entries = LAYER_RULES.map((rule): [string, TileFeature[]] => {
    const sourceTiles = rule.isDetail && childTiles.length > 0 ? childTiles : ownTiles;
    return [rule.layerName, sourceTiles.flatMap((sourceTile) => convertLayer(sourceTile, rule))];
  });
  return Object.fromEntries(entries);
}

/** Appends the features of an already converted tile, which two adjacent extracts share. */
export function appendStoredFeatures(
  featuresByLayer: Record<string, TileFeature[]>,
  storedTile: Buffer,
): void {
  const vectorTile = decodeVectorTile(storedTile);
  for (const [layerName, features] of Object.entries(featuresByLayer)) {
    for (const feature of listLayerFeatures(vectorTile, layerName)) {
      const placement = { left: 0, top: 0, size: feature.extent };
      features.push(toTileFeature(feature, feature.properties, placement));
    }
  }
}

function readSourceTiles(source: MbtilesReader, tiles: TileId[], outputTile: TileId): SourceTile[] {
  const extent = getTileExtent(outputTile);
  return tiles.flatMap((tile) => {
    const data = source.readTile(tile);
    if (!data) return [];
    const size = extent / 2 ** (tile.z - outputTile.z);
    const left = tile.x * size - outputTile.x * extent;
    const top = tile.y * size - outputTile.y * extent;
    return { vectorTile: decodeVectorTile(data), placement: { left, top, size } };
  });
}

function convertLayer({ vectorTile, placement }: SourceTile, rule: LayerRule): TileFeature[] {
  return listLayerFeatures(vectorTile, rule.layerName).flatMap((feature) => {
    if (feature.type !== rule.geometryType) return [];
    if (rule.isDetail && isOnlyInBuffer(feature)) return [];
    const properties = rule.selectProperties(feature.properties);
    return properties ? toTileFeature(feature, omitBy(properties, isUndefined), placement) : [];
  });
}

/** A tile repeats the features of its neighbors in a buffer around its edge. */
export function isOnlyInBuffer(feature: VectorTileFeature): boolean {
  const [left = 0, top = 0, right = 0, bottom = 0] = feature.bbox();
  return right < 0 || bottom < 0 || left >= feature.extent || top >= feature.extent;
}

function toTileFeature(
  feature: VectorTileFeature,
  tags: TileFeature['tags'],
  { left, top, size }: Placement,
): TileFeature {
  const scale = size / feature.extent;
  const parts = feature
    .loadGeometry()
    .map((points) =>
      points.map(({ x, y }): [number, number] => [
        Math.round(left + x * scale),
        Math.round(top + y * scale),
      ]),
    );
  return feature.type === GEOMETRY_TYPE.line || feature.type === GEOMETRY_TYPE.polygon
    ? { type: feature.type, tags, geometry: parts }
    : { type: GEOMETRY_TYPE.point, tags, geometry: parts.flat() };
}
