// The entry point of the child process that gdalReader.ts starts.
import path from 'node:path';

import { z } from 'zod';

import { getErrorMessage } from '../../errors';
import { loadGdal } from './gdal';
import type { ConversionRequest } from './gdalReader';

const datasetInfoSchema = z.object({
  layers: z.array(z.object({ name: z.string(), geometryFields: z.array(z.unknown()) })),
});

/** A message starts with its severity, and can continue over several lines. */
const MESSAGE_START_PATTERN = /^(ERROR|Warning)\b/;

/** GDAL logs some read errors, such as a truncated record, and still reports success. */
const firstErrorLines: string[] = [];
let isInFirstError = false;

function recordLogLine(line: string): void {
  if (MESSAGE_START_PATTERN.test(line)) {
    isInFirstError = line.startsWith('ERROR') && firstErrorLines.length === 0;
  }
  if (isInFirstError) firstErrorLines.push(line);
}

async function convertLayers({
  filePath,
  bbox,
  outputDirectory,
}: ConversionRequest): Promise<void> {
  const gdal = await loadGdal(outputDirectory, recordLogLine);
  const fileSystems = /\.gz$/i.test(filePath) ? ['vsigzip'] : [];
  const [dataset] = (await gdal.open(path.resolve(filePath), [], fileSystems)).datasets;
  if (!dataset) throw new Error('no dataset found');

  const { layers } = datasetInfoSchema.parse(await gdal.ogrinfo(dataset));
  const spatialLayers = layers.filter((layer) => layer.geometryFields.length > 0);
  if (spatialLayers.length === 0) throw new Error('no layer has geometry');

  for (const [index, layer] of spatialLayers.entries()) {
    const options = [
      ['-f', 'GeoJSONSeq'],
      ['-t_srs', 'EPSG:4326'],
      ['-nlt', 'CONVERT_TO_LINEAR'],
      ['-dim', 'XY'],
      bbox ? ['-spat', ...bbox.map(String), '-spat_srs', 'EPSG:4326'] : [],
      [layer.name],
    ];
    await gdal.ogr2ogr(dataset, options.flat(), String(index).padStart(4, '0'));
  }
}

try {
  await convertLayers(JSON.parse(process.argv[2] ?? '') as ConversionRequest);
} catch (error) {
  recordLogLine(`ERROR: ${getErrorMessage(error)}`);
}
if (firstErrorLines.length > 0) {
  console.error(firstErrorLines.join(' '));
  process.exitCode = 1;
}
