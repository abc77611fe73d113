import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Credit } from '@lodgepole/core/api/version';
import { uniqBy } from 'es-toolkit';
import { escapePath, glob } from 'tinyglobby';
import { z } from 'zod';

import { getErrorMessage, OperatorError } from '../errors';

export const MANIFEST_FILE_NAME = 'datasets.json';

const CREDIT_KIND_BY_FORMAT = {
  osm: 'trails',
  'nps-trails': 'trails',
  'usfs-trails': 'trails',
  'usgs-trails': 'trails',
  gnis: 'places',
  padus: 'land',
  'blm-sma': 'land',
  'nps-tracts': 'land',
  dem: 'elevation',
  openmaptiles: 'basemap',
  photos: 'photos',
  'nws-forecast-zones': 'alerts',
  'nws-fire-zones': 'alerts',
  'nws-county-zones': 'alerts',
} as const satisfies Record<string, Credit['kind']>;

export type DatasetFormat = keyof typeof CREDIT_KIND_BY_FORMAT;

const textSchema = z.string().trim().min(1);

const manifestEntrySchema = z.object({
  id: textSchema,
  format: z.enum(Object.keys(CREDIT_KIND_BY_FORMAT) as DatasetFormat[]),
  /** A path or glob, relative to the manifest. */
  path: textSchema,
  credit: textSchema,
  license: textSchema,
  publishedAt: textSchema,
});
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

const manifestSchema = z.object({
  datasets: z
    .array(manifestEntrySchema)
    .min(1)
    .refine((entries) => new Set(entries.map(({ id }) => id)).size === entries.length, {
      error: 'each dataset needs its own id',
    }),
});

export interface Dataset extends ManifestEntry {
  /** The absolute paths that `path` matches, sorted. Never empty. */
  filePaths: string[];
}

/** Returns the datasets in manifest order: where two of one kind overlap, the earlier one wins. */
export async function readManifest(dataDirectory: string): Promise<Dataset[]> {
  const manifestPath = path.join(dataDirectory, MANIFEST_FILE_NAME);
  const result = manifestSchema.safeParse(await readJson(manifestPath));
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new OperatorError(`${manifestPath} is invalid. ${problems.join('; ')}`);
  }
  return Promise.all(result.data.datasets.map((entry) => resolveDataset(entry, dataDirectory)));
}

export function listCredits(datasets: Dataset[]): Credit[] {
  const credits = datasets.map(({ format, credit, license, publishedAt }) => ({
    kind: CREDIT_KIND_BY_FORMAT[format],
    credit,
    license,
    publishedAt,
  }));
  return uniqBy(credits, ({ kind, credit }) => `${kind}:${credit}`);
}

export async function readJson(filePath: string): Promise<unknown> {
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function resolveDataset(entry: ManifestEntry, dataDirectory: string): Promise<Dataset> {
  const matches = await glob([entry.path, escapePath(entry.path)], {
    cwd: dataDirectory,
    absolute: true,
    // A file geodatabase is a directory.
    onlyFiles: false,
    expandDirectories: false,
  });
  if (matches.length === 0) {
    throw new OperatorError(
      `Dataset "${entry.id}" is missing: no file matches ${entry.path} in ${dataDirectory}. Add the file, or remove the entry from ${MANIFEST_FILE_NAME}.`,
    );
  }
  return { ...entry, filePaths: matches.map((match) => path.resolve(match)).sort() };
}
