import type { PackFileName } from '@lodgepole/core/api/regions';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type { FakeServices } from '@lodgepole/dev/fakes/services';

import { getPackFilePath } from '../../lib/regions/packFiles';
import { insertRegion } from '../../lib/regions/regionStore';

const UNREAD_BYTES = new Uint8Array(1);

interface SavedRegionOptions {
  name: string;
  bounds: Bbox;
  dataVersion?: string;
  /** The files that the test reads. */
  bytesByName?: Partial<Record<PackFileName, Uint8Array>>;
}

/** Stores a region as a finished download leaves it. */
export async function insertSavedRegion(
  services: FakeServices,
  { name, bounds, dataVersion = 'v1', bytesByName }: SavedRegionOptions,
) {
  const contents = { basemap: UNREAD_BYTES, terrain: UNREAD_BYTES, ...bytesByName };
  const files = [];
  for (const [fileName, bytes] of Object.entries(contents)) {
    const file = { name: fileName, sizeBytes: bytes.length, md5: name };
    await services.files.writeFile(getPackFilePath(file), bytes);
    files.push(file);
  }
  const pack = { dataVersion, bounds, files, downloadedAtMs: services.clock.getNowMs() };
  insertRegion(services, { id: name, name, bbox: bounds, pack, download: null });
}
