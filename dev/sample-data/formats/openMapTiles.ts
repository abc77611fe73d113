import { gzipSync } from 'node:zlib';

import { iterateTiles, type TileId } from '@lodgepole/core/geo/tiles';
import { createMbtilesTables } from '@lodgepole/server/tiles/mbtiles';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Database from 'better-sqlite3';
import { range } from 'es-toolkit';

import type { Landscape } from '../landscape';
import { SAMPLE_BBOX } from '../sampleArea';
import { type BasemapLayer, listBasemapLayers } from './basemapLayers';
import { toFeatureCollection } from './features';

const MAX_ZOOM = 14;

function createTileEncoder(layers: BasemapLayer[]): (tileId: TileId) => Uint8Array {
  const indexedLayers = layers.map((layer) => ({
    ...layer,
    index: new GeoJSONVT(toFeatureCollection(layer.features), { maxZoom: MAX_ZOOM }),
  }));
  return ({ z, x, y }) => {
    const entries = indexedLayers.flatMap(({ id, minZoom, index }) => {
      const tile = z >= minZoom ? index.getTile(z, x, y) : null;
      return tile?.features.length ? [[id, tile] as const] : [];
    });
    return gzipSync(fromGeojsonVt(Object.fromEntries(entries), { version: 2, extent: 4096 }));
  };
}

/** An MBTiles file of gzipped vector tiles. */
export function encodeOpenMapTiles(landscape: Landscape): Uint8Array {
  const layers = listBasemapLayers(landscape);
  const metadata = {
    name: 'sample',
    format: 'pbf',
    minzoom: '0',
    maxzoom: String(MAX_ZOOM),
    bounds: SAMPLE_BBOX.join(','),
    json: JSON.stringify({ vector_layers: layers.map(({ id }) => ({ id, fields: {} })) }),
  };

  const database = new Database(':memory:');
  const writer = createMbtilesTables(database, metadata);
  const encodeTile = createTileEncoder(layers);
  for (const tileId of range(MAX_ZOOM + 1).flatMap((z) => [...iterateTiles(SAMPLE_BBOX, z)])) {
    writer.writeTile(tileId, encodeTile(tileId));
  }

  const bytes = database.serialize();
  database.close();
  return bytes;
}
