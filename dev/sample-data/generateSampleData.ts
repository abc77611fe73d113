import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MANIFEST_FILE_NAME, type ManifestEntry } from '@lodgepole/server/importers/manifest';

import { encodeDem } from './formats/dem';
import { encodeGnis } from './formats/gnis';
import { encodeOpenMapTiles } from './formats/openMapTiles';
import { encodePadus } from './formats/padus';
import { encodePhotoCsv, writePhotoFiles } from './formats/photos';
import { encodeUsfsTrails } from './formats/usfsTrails';
import { generateLandscape } from './landscape';

/** Increment when the output changes, so that `npm run dev` generates and imports it again. */
export const SAMPLE_DATA_VERSION = 3;

export const SAMPLE_CREDIT = 'Sample data';

const SAMPLE_FILES = [
  { format: 'usfs-trails', fileName: 'trails.geojson', encode: encodeUsfsTrails },
  { format: 'gnis', fileName: 'DomesticNames.txt', encode: encodeGnis },
  { format: 'padus', fileName: 'land.geojson', encode: encodePadus },
  { format: 'dem', fileName: 'elevation.tif', encode: encodeDem },
  { format: 'openmaptiles', fileName: 'basemap.mbtiles', encode: encodeOpenMapTiles },
  { format: 'photos', fileName: 'photos.csv', encode: encodePhotoCsv },
] as const;

/** Writes a data directory for the ordinary importers. Every run writes the same bytes. */
export async function generateSampleData(outputDirectory: string): Promise<void> {
  const landscape = generateLandscape();
  await mkdir(outputDirectory, { recursive: true });
  for (const { fileName, encode } of SAMPLE_FILES) {
    await writeFile(path.join(outputDirectory, fileName), encode(landscape));
  }
  await writePhotoFiles(outputDirectory);

  const datasets = SAMPLE_FILES.map(({ format, fileName }): ManifestEntry => ({
    id: `sample-${format}`,
    format,
    path: fileName,
    credit: SAMPLE_CREDIT,
    license: 'Fictional',
    publishedAt: '2027-01',
  }));
  // Written last, so a directory with a manifest is complete.
  await writeFile(
    path.join(outputDirectory, MANIFEST_FILE_NAME),
    JSON.stringify({ datasets }, null, 2),
  );
}
