import {
  type PackFileName,
  type RegionEstimate,
  regionEstimateSchema,
  type RegionPack,
  regionPackSchema,
} from '@lodgepole/core/api/regions';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type { SelectRows } from '@lodgepole/core/search/searchIndex';
import type { Tier } from '@lodgepole/core/tiers/features';
import { buildRegionPackJob } from '@lodgepole/server/regions/buildJob';
import { createRowSelector } from '@lodgepole/server/search/indexFile';
import Sqlite from 'better-sqlite3';

import { createInstallHeaders } from '../server/installs';
import type { DevServer } from '../server/openDevServer';

export type PackServer = Pick<DevServer, 'server' | 'dependencies' | 'databaseUrl'>;

export interface PackClient {
  headers: Record<string, string>;
  estimateRegion(bbox: Bbox): Promise<RegionEstimate>;
  requestPack(bbox: Bbox): Promise<RegionPack>;
  getPack(packId: string): Promise<RegionPack>;
  /** Requests the pack, and runs the build job once in this process. */
  buildPack(bbox: Bbox): Promise<RegionPack>;
  /** Downloads the file into memory. */
  openFile(packId: string, fileName: PackFileName): Promise<SelectRows>;
}

/** The region routes as a new install on `tier` sees them, for tests and benchmarks. */
export async function createPackClient(
  { server, dependencies }: PackServer,
  tier: Tier,
): Promise<PackClient> {
  const headers = await createInstallHeaders(dependencies, tier);
  const postBbox = async (url: string, bbox: Bbox): Promise<unknown> =>
    (await server.inject({ method: 'POST', url, headers, body: { bbox } })).json();
  const client: PackClient = {
    headers,
    estimateRegion: async (bbox) =>
      regionEstimateSchema.parse(await postBbox('/regions/estimate', bbox)),
    requestPack: async (bbox) => regionPackSchema.parse(await postBbox('/regions', bbox)),
    async getPack(packId) {
      const response = await server.inject({ url: `/regions/${packId}`, headers });
      return regionPackSchema.parse(response.json());
    },
    async buildPack(bbox) {
      const { id } = await client.requestPack(bbox);
      await buildRegionPackJob.run(dependencies);
      return client.getPack(id);
    },
    async openFile(packId, fileName) {
      const url = `/regions/${packId}/pack?file=${fileName}`;
      return createRowSelector(new Sqlite((await server.inject({ url, headers })).rawPayload));
    },
  };
  return client;
}
