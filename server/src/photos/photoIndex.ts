import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TrailPhoto } from '@lodgepole/core/api/trails';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';

import type { Catalog } from '../catalog/catalog';

export interface StoredPhoto extends Pick<TrailPhoto, 'credit' | 'license'> {
  fileName: string;
  thumbnailFileName: string;
}

/** The photos of each trail id, in display order. */
export type PhotoIndex = Map<string, StoredPhoto[]>;

export function getPhotoDirectory(catalog: Catalog): string {
  return path.join(catalog.directory, 'photos');
}

function getIndexPath(catalog: Catalog): string {
  return path.join(catalog.directory, 'photos.json');
}

export async function writePhotoIndex(catalog: Catalog, index: PhotoIndex): Promise<void> {
  await writeFile(getIndexPath(catalog), JSON.stringify([...index]));
}

/** Read once per catalog, so that photos add no query. A catalog with no photos has no index file. */
const getPhotoIndex = memoizeWeakly((catalog: Catalog): PhotoIndex => {
  const indexPath = getIndexPath(catalog);
  if (!existsSync(indexPath)) return new Map();
  return new Map(JSON.parse(readFileSync(indexPath, 'utf8')) as [string, StoredPhoto[]][]);
});

export function listTrailPhotos(catalog: Catalog, trailId: string): TrailPhoto[] {
  const photos = getPhotoIndex(catalog).get(trailId) ?? [];
  return photos.map(({ fileName, thumbnailFileName, credit, license }) => ({
    url: `/photos/${catalog.dataVersion}/${fileName}`,
    thumbnailUrl: `/photos/${catalog.dataVersion}/${thumbnailFileName}`,
    credit,
    license,
  }));
}
