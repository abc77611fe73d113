import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';
import { mapValues, pickBy } from 'es-toolkit';
import Pbf from 'pbf';

export const GEOMETRY_TYPE = { point: 1, line: 2, polygon: 3 } as const;

const GZIP_MAGIC_BYTE = 0x1f;

/** A feature in tile coordinates. */
export type TileFeature = Feature;

export const compressTile: (data: Uint8Array) => Promise<Buffer> = promisify(gzip);

/** Returns the gzipped tile, without its empty layers. */
export function encodeVectorTile(
  featuresByLayer: Record<string, TileFeature[]>,
  extent: number,
): Promise<Buffer> {
  const filledLayers = pickBy(featuresByLayer, (features) => features.length > 0);
  const layers = mapValues(filledLayers, (features = []) => ({ features }));
  return compressTile(fromGeojsonVt(layers, { version: 2, extent }));
}

/** `data` may be gzipped or not, as MBTiles allows. */
export function decodeVectorTile(data: Uint8Array): VectorTile {
  return new VectorTile(new Pbf(data[0] === GZIP_MAGIC_BYTE ? gunzipSync(data) : data));
}

export function listLayerFeatures(tile: VectorTile, layerName: string): VectorTileFeature[] {
  const layer = tile.layers[layerName];
  if (!layer) return [];
  return Array.from({ length: layer.length }, (_value, index) => layer.feature(index));
}
