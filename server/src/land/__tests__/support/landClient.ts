import {
  landCellsResponseSchema,
  landListResponseSchema,
  landPointResponseSchema,
} from '@lodgepole/core/api/land';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { getTileAt, type TileId } from '@lodgepole/core/geo/tiles';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { sql } from 'kysely';

import type { ServerDependencies } from '../../../dependencies';
import type { ApiServer } from '../../../http/apiServer';
import { decodeVectorTile, listLayerFeatures } from '../../../tiles/vectorTile';

export type LandClient = Awaited<ReturnType<typeof createLandClient>>;

/** Calls the land routes as an install on the Pro tier. */
export async function createLandClient({
  server,
  dependencies,
}: {
  server: ApiServer;
  dependencies: ServerDependencies;
}) {
  const headers = await createInstallHeaders(dependencies, 'pro');
  const sendRequest = (url: string) => server.inject({ url, headers });

  async function listTileFeatures({ z, x, y }: TileId, layerName: string) {
    const { dataVersion } = await dependencies.catalogs.getLive();
    const response = await sendRequest(`/tiles/${dataVersion}/land/${z}/${x}/${y}`);
    if (response.statusCode >= 400) throw new Error(`tile ${z}/${x}/${y}: ${response.body}`);
    const features = listLayerFeatures(decodeVectorTile(response.rawPayload), layerName);
    return features.map((feature) => feature.toGeoJSON(x, y, z));
  }

  return {
    sendRequest,
    listTileFeatures,

    async lookUpPoint({ lat, lon }: LatLon) {
      return landPointResponseSchema.parse(
        (await sendRequest(`/land/point?lat=${lat}&lon=${lon}`)).json(),
      );
    },

    async listParcels(bbox: Bbox) {
      return landListResponseSchema.parse((await sendRequest(`/land?bbox=${bbox.join()}`)).json());
    },

    async listCells(bbox: Bbox) {
      return landCellsResponseSchema.parse(
        (await sendRequest(`/land/cells?bbox=${bbox.join()}`)).json(),
      ).cells;
    },

    /** The properties of the polygons that a tile of zoom `z` draws at `point`. */
    async listFillsAt(point: LatLon, z: number, layerName: string) {
      const features = await listTileFeatures(getTileAt(point, z), layerName);
      const { rows } = await sql<{ properties: Record<string, unknown> }>`
        SELECT feature -> 'properties' AS properties
        FROM
          json_array_elements(${JSON.stringify(features)}) AS feature,
          ST_Dump(ST_GeomFromGeoJSON(feature -> 'geometry')) AS part
        WHERE ST_Intersects(part.geom, ST_Point(${point.lon}, ${point.lat}, 4326))
      `.execute(dependencies.database);
      return rows.map(({ properties }) => properties);
    },
  };
}
