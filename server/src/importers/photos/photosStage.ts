import { readFile } from 'node:fs/promises';

import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { formatCount } from '@lodgepole/core/units/quantity';
import { sql } from 'kysely';

import type { Catalog } from '../../catalog/catalog';
import type { Database } from '../../database/connection';
import { getErrorMessage } from '../../errors';
import {
  getPhotoDirectory,
  type PhotoIndex,
  type StoredPhoto,
  writePhotoIndex,
} from '../../photos/photoIndex';
import { type ImportStage, readDatasetFiles } from '../stage';
import { parsePhotoCsv, type PhotoRecord } from './photoCsv';
import { resolvePhotoPath, writeResizedPhoto } from './photoFiles';

/** Covers a camera's position error and a viewpoint beside the trail. */
const MAX_TRAIL_DISTANCE_M = 150;
/** Every trail response lists its photos. */
const MAX_PHOTO_COUNT_PER_TRAIL = 12;
/** A phone's screen and a gallery tile, at three pixels per point. */
const FULL_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 720;

async function listNearbyTrailIds(database: Database, { lat, lon }: LatLon): Promise<string[]> {
  const point = sql`ST_Point(${lon}, ${lat}, 4326)::geography`;
  const { rows } = await sql<{ id: string }>`
    SELECT id
    FROM trails
    WHERE ST_Intersects(geom, ST_Buffer(${point}, ${sql.lit(MAX_TRAIL_DISTANCE_M)})::geometry)
  `.execute(database);
  return rows.map(({ id }) => id);
}

async function storePhoto(
  catalog: Catalog,
  csvPath: string,
  { file, credit, license, rowNumber }: PhotoRecord,
): Promise<StoredPhoto> {
  const outputDirectory = getPhotoDirectory(catalog);
  try {
    const photoPath = await resolvePhotoPath(csvPath, file);
    const [fileName, thumbnailFileName] = await Promise.all([
      writeResizedPhoto(photoPath, FULL_SIZE_PX, outputDirectory),
      writeResizedPhoto(photoPath, THUMBNAIL_SIZE_PX, outputDirectory),
    ]);
    return { fileName, thumbnailFileName, credit, license };
  } catch (error) {
    throw new Error(`row ${rowNumber}, file "${file}": ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
}

function attachPhoto(index: PhotoIndex, trailId: string, photo: StoredPhoto): void {
  const photos = index.get(trailId) ?? [];
  const isDuplicate = photos.some(
    ({ thumbnailFileName }) => thumbnailFileName === photo.thumbnailFileName,
  );
  if (isDuplicate || photos.length >= MAX_PHOTO_COUNT_PER_TRAIL) return;
  index.set(trailId, [...photos, photo]);
}

export const photosStage: ImportStage = {
  title: 'Photos',
  version: 1,
  async run(context) {
    const { catalog, database, progress } = context;
    const index: PhotoIndex = new Map();

    await readDatasetFiles(context, ['photos'], async (csvPath, dataset) => {
      const skippedRowNumbers: number[] = [];
      for (const record of parsePhotoCsv(await readFile(csvPath))) {
        const trailIds = await listNearbyTrailIds(database, record);
        if (trailIds.length === 0) {
          skippedRowNumbers.push(record.rowNumber);
          continue;
        }
        const photo = await storePhoto(catalog, csvPath, record);
        for (const trailId of trailIds) attachPhoto(index, trailId, photo);
      }
      if (skippedRowNumbers.length > 0) {
        progress.reportWarning(
          `${dataset.id}: skipped ${formatCount(skippedRowNumbers.length, 'photo')} with no trail within ${MAX_TRAIL_DISTANCE_M} m, the first in row ${skippedRowNumbers[0]}`,
        );
      }
    });

    if (index.size > 0) await writePhotoIndex(catalog, index);
    return `${formatCount(index.size, 'trail')} with photos`;
  },
};
