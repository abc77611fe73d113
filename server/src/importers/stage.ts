import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type pg from 'pg';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { getErrorMessage, OperatorError } from '../errors';
import type { Dataset, DatasetFormat } from './manifest';
import type { StageProgress } from './progress';

export interface ImportContext {
  /** The catalog being built. Its schema and directory exist. */
  catalog: Catalog;
  /** Has the catalog's schema first in `search_path`, like `pool`, so names need no prefix. */
  database: Database;
  pool: pg.Pool;
  datasets: Dataset[];
  /** Limits the import to what intersects it. */
  bbox: Bbox | null;
  progress: StageProgress;
  /** Aborts when a stage that runs at the same time fails. */
  signal: AbortSignal;
}

/** The part of the context that a child process can receive. */
export interface FileImportContext extends Pick<ImportContext, 'datasets' | 'bbox'> {
  catalog: Pick<Catalog, 'directory'>;
  progress: Pick<StageProgress, 'setStatus'>;
}

/** One step of an import. It creates its tables and files even when it has no dataset. */
export interface ImportStage {
  title: string;
  /** Increment it when the stage's output changes, so that automatic imports run again. */
  version: number;
  /** Returns a one-line summary, such as `1,204 trails`. */
  run(context: ImportContext): Promise<string>;
}

export interface ImportPhase {
  /** They run in order. */
  stages: ImportStage[];
  /** Runs at the same time as `stages`. */
  concurrentStage: ImportStage;
}

/** Reads each file of the given formats in manifest order, and names the file that fails. */
export async function readDatasetFiles(
  { datasets, progress }: FileImportContext,
  formats: DatasetFormat[],
  readFile: (filePath: string, dataset: Dataset) => Promise<void>,
): Promise<void> {
  for (const dataset of datasets.filter(({ format }) => formats.includes(format))) {
    for (const filePath of dataset.filePaths) {
      progress.setStatus(`reading ${dataset.id}`);
      try {
        await readFile(filePath, dataset);
      } catch (error) {
        throw toDatasetError(dataset, filePath, error);
      }
    }
  }
}

export function toDatasetError(dataset: Dataset, filePath: string, cause: unknown): OperatorError {
  const reason = getErrorMessage(cause).replace(/\s+/g, ' ');
  return new OperatorError(
    `Dataset "${dataset.id}" cannot be read as ${dataset.format} from ${filePath}: ${reason}`,
    { cause },
  );
}
