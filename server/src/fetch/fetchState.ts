import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { format as formatDate } from 'date-fns';
import { glob } from 'tinyglobby';
import { z } from 'zod';

import { OperatorError } from '../errors';
import { MANIFEST_FILE_NAME, type ManifestEntry, readJson } from '../importers/manifest';
import type { ProgressReporter } from '../importers/progress';
import { writeFileAtomically } from './download';
import type { PublisherUrls } from './publisherUrls';
import { listStateSources, type StateSource } from './stateSources';

/** Loose, so that whatever an operator added is written back. */
const editableManifestSchema = z.looseObject({
  datasets: z.array(z.looseObject({ id: z.string() })),
});
type EditableManifest = z.infer<typeof editableManifestSchema>;

interface FetchOptions {
  /** An upper-case postal code. */
  stateCode: string;
  dataDirectory: string;
  publisherUrls: PublisherUrls;
  retryDelayMs: number;
  reportProgress: ProgressReporter;
}

/** Downloads the datasets of a state, and then adds them to the directory's manifest. */
export async function fetchState(options: FetchOptions): Promise<void> {
  const { stateCode, dataDirectory, publisherUrls, retryDelayMs, reportProgress } = options;
  const manifestPath = path.join(dataDirectory, MANIFEST_FILE_NAME);
  const manifest = await readEditableManifest(manifestPath);
  const entriesById = new Map(manifest.datasets.map((entry) => [entry.id, entry]));

  for (const source of listStateSources(stateCode, publisherUrls)) {
    await reportProgress(source.title, async (progress) => {
      await source.download({ progress, retryDelayMs }, path.join(dataDirectory, source.path));
      const [filePath] = await glob(source.path, { cwd: dataDirectory, absolute: true });
      if (!filePath) return `the publisher has none for ${stateCode}`;
      const entry = buildEntry(source, stateCode, (await stat(filePath)).mtime);
      entriesById.set(entry.id, { ...entriesById.get(entry.id), ...entry });
      return source.path;
    });
  }

  const updatedManifest = { ...manifest, datasets: [...entriesById.values()] };
  await writeFileAtomically(manifestPath, `${JSON.stringify(updatedManifest, null, 2)}\n`);
}

function buildEntry(source: StateSource, stateCode: string, downloadedAt: Date): ManifestEntry {
  return {
    id: `${source.format}-${stateCode.toLowerCase()}`,
    format: source.format,
    path: source.path,
    credit: source.credit,
    license: 'US public domain',
    publishedAt: source.publishedAt ?? formatDate(downloadedAt, 'yyyy-MM'),
  };
}

async function readEditableManifest(manifestPath: string): Promise<EditableManifest> {
  if (!existsSync(manifestPath)) return { datasets: [] };
  const result = editableManifestSchema.safeParse(await readJson(manifestPath));
  if (result.success) return result.data;
  throw new OperatorError(`${manifestPath} is invalid. Expected "datasets", each with an "id".`);
}
