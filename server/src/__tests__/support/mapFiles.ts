import path from 'node:path';

import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { getTileAt, iterateTiles } from '@lodgepole/core/geo/tiles';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { mapValues, range } from 'es-toolkit';
import type { Feature, Geometry } from 'geojson';
import { writeArrayBuffer } from 'geotiff';

import { writeMbtiles } from '../../tiles/mbtiles';
import { decodeVectorTile, encodeVectorTile, listLayerFeatures } from '../../tiles/vectorTile';
import { buildDataset, type TestServer } from './testServer';

export const DEM_NO_DATA = -999_999;
const DEM_SIZE = 100;

/** A Float32 GeoTIFF of 100 by 100 pixels. */
export function buildDem(
  [west, south, east, north]: Bbox,
  getElevationM: (center: LatLon) => number,
  geoKeys: object = { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: 4269 },
) {
  const lonStep = (east - west) / DEM_SIZE;
  const latStep = (north - south) / DEM_SIZE;
  const elevationsM = Float32Array.from(range(DEM_SIZE ** 2), (index) =>
    getElevationM({
      lon: west + ((index % DEM_SIZE) + 0.5) * lonStep,
      lat: north - (Math.floor(index / DEM_SIZE) + 0.5) * latStep,
    }),
  );
  return new Uint8Array(
    writeArrayBuffer(elevationsM, {
      width: DEM_SIZE,
      height: DEM_SIZE,
      ModelPixelScale: [lonStep, latStep, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
      GDAL_NODATA: String(DEM_NO_DATA),
      ...geoKeys,
    }),
  );
}

type GnisRow = [name: string, featureClass: string, stateName: string, lat: number, lon: number];

/** A Domestic Names file whose feature ids count from 1. */
export function buildGnisText(rows: GnisRow[]) {
  const header = 'feature_id|feature_name|feature_class|state_name|prim_lat_dec|prim_long_dec';
  return [header, ...rows.map((row, index) => [index + 1, ...row].join('|')), ''].join('\n');
}

export function buildMapFeature(geometry: Geometry, properties: object): Feature {
  return { type: 'Feature', geometry, properties };
}

/** Tiles the features at z12 to z14, and returns the dataset. */
export async function writeOpenMapTiles(
  testServer: TestServer,
  fileName: string,
  bounds: Bbox,
  featuresByLayer: Record<string, Feature[]>,
) {
  const filePath = path.join(testServer.dependencies.storageDirectory, fileName);
  await writeMbtiles(filePath, { format: 'pbf', bounds: bounds.join() }, async (writer) => {
    for (const tile of [12, 13, 14].flatMap((z) => [...iterateTiles(bounds, z)])) {
      const layers = mapValues(featuresByLayer, (features) => {
        const collection = { type: 'FeatureCollection' as const, features };
        return geoJSONToTile(collection, tile.z, tile.x, tile.y, { clip: true }).features;
      });
      writer.writeTile(tile, await encodeVectorTile(layers, 4096));
    }
  });
  return buildDataset('openmaptiles', filePath);
}

export async function requestTile(testServer: TestServer, source: string, at: LatLon, z: number) {
  const { dataVersion } = await testServer.dependencies.catalogs.getLive();
  const { x, y } = getTileAt(at, z);
  return testServer.server.inject(`/tiles/${dataVersion}/${source}/${z}/${x}/${y}`);
}

/** The features of one layer of the basemap tile that contains `at`, as GeoJSON. */
export async function requestLayer(testServer: TestServer, layerName: string, at: LatLon, z = 13) {
  const response = await requestTile(testServer, 'basemap', at, z);
  const { x, y } = getTileAt(at, z);
  const features = listLayerFeatures(decodeVectorTile(response.rawPayload), layerName);
  return features.map((feature) => feature.toGeoJSON(x, y, z));
}
