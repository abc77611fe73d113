import { once } from 'node:events';
import { open, readdir } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import type { Bbox } from '@lodgepole/core/geo/coordinates';

import { forkModule } from '../forkModule';
import type { SourceFeature } from './sourceFeature';

const CONVERTER_PATH = path.join(import.meta.dirname, 'gdalConverter.ts');

export interface ConversionRequest {
  filePath: string;
  bbox: Bbox | null;
  /** An empty directory, which receives one GeoJSONSeq file per layer. */
  outputDirectory: string;
}

/** GDAL blocks its thread and never returns memory, so it runs in a child process. */
async function runConverter(request: ConversionRequest): Promise<void> {
  const child = forkModule(CONVERTER_PATH, request, {
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const [errorText] = await Promise.all([child.stderr && text(child.stderr), once(child, 'close')]);
  if (child.exitCode !== 0) {
    const reason = errorText?.trim() || `terminated by ${child.signalCode}`;
    throw new Error(`the file is corrupt, incomplete or in an unknown format (GDAL: ${reason})`);
  }
}

export async function* readWithGdal(request: ConversionRequest): AsyncGenerator<SourceFeature> {
  await runConverter(request);
  for (const fileName of (await readdir(request.outputDirectory)).sort()) {
    const file = await open(path.join(request.outputDirectory, fileName));
    try {
      for await (const line of file.readLines()) yield JSON.parse(line) as SourceFeature;
    } finally {
      await file.close();
    }
  }
}
