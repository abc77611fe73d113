import type { PackFile } from '@lodgepole/core/api/regions';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import type { SelectRows } from '@lodgepole/core/search/searchIndex';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { noop } from 'es-toolkit';

import { startTimeout } from '../clock/timeout';
import type { ReadOnlyDatabase } from '../platform/database';
import type { Services } from '../services';
import { createDownload } from './region';
import { listRegions, patchRegion } from './regionStore';

const PACK_DIRECTORY = 'regions';

/** The renderer drops a source asynchronously, and can abort if its file disappears first. */
export const FILE_DELETION_DELAY_MS = 3 * MS_PER_SECOND;

const getDatabasesByPath = memoizeWeakly(
  (_services: Services) => new Map<string, ReadOnlyDatabase>(),
);

const getCleanupTimer = memoizeWeakly((_services: Services) => ({ cancel: noop }));

/** The renderer caches by URL, so the hash in the name gives each version its own path. */
export function getPackFilePath({ name, md5 }: PackFile): string {
  return `${PACK_DIRECTORY}/${name}-${md5}.mbtiles`;
}

export function getPartialFilePath(file: PackFile): string {
  return `${getPackFilePath(file)}.part`;
}

/** A file gets its final path only after its hash was verified. */
export async function isPackFileSaved({ files }: Services, file: PackFile): Promise<boolean> {
  return (await files.getSizeBytes(getPackFilePath(file))) === file.sizeBytes;
}

/** The connection opens on the first query, and stays open until the file is deleted. */
export function getPackFileReader(services: Services, file: PackFile): SelectRows {
  const databasesByPath = getDatabasesByPath(services);
  const path = getPackFilePath(file);
  return async (statement, parameters) => {
    const database = databasesByPath.get(path) ?? services.files.openDatabase(path);
    databasesByPath.set(path, database);
    return database.selectRows(statement, parameters);
  };
}

/** Fails each region that has a missing or truncated file, which would abort the renderer. */
export async function discardDamagedPacks(services: Services): Promise<void> {
  for (const { id, pack } of listRegions(services)) {
    const results = await Promise.all(
      pack?.files.map((file) => isPackFileSaved(services, file)) ?? [],
    );
    if (results.includes(false)) {
      const download = { ...createDownload('all'), failureCause: 'missingFiles' } as const;
      patchRegion(services, id, { pack: null, download });
    }
  }
}

function isPathReferenced(services: Services, path: string): boolean {
  return listRegions(services)
    .flatMap(({ pack, download }) => [...(pack?.files ?? []), ...(download?.files ?? [])])
    .some((file) => path === getPackFilePath(file) || path === getPartialFilePath(file));
}

export async function deleteUnreferencedFiles(services: Services): Promise<void> {
  const databasesByPath = getDatabasesByPath(services);
  for (const fileName of await services.files.listFileNames(PACK_DIRECTORY)) {
    const path = `${PACK_DIRECTORY}/${fileName}`;
    if (isPathReferenced(services, path)) continue;
    databasesByPath.get(path)?.close();
    databasesByPath.delete(path);
    await services.files.deleteFile(path);
  }
}

/** Call it after removing a reference to a file. Each call restarts the delay. */
export function scheduleFileCleanup(services: Services): void {
  const timer = getCleanupTimer(services);
  timer.cancel();
  timer.cancel = startTimeout(services.clock, FILE_DELETION_DELAY_MS, () => {
    deleteUnreferencedFiles(services).catch((error: unknown) =>
      console.warn('Deletion of unreferenced pack files failed', error),
    );
  });
}
