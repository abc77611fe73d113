import { existsSync } from 'node:fs';

import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { chunk, union } from 'es-toolkit';
import { z } from 'zod';

import { type DownloadContext, requestWithRetries, writeFileAtomically } from './download';

/** Below the usual `maxRecordCount` of a layer, which is 1,000 or 2,000. */
export const FEATURES_PER_REQUEST = 250;

/** ArcGIS reports a failure in the body of a 200 response. */
const failureSchema = z.object({ error: z.object({ message: z.string() }) });

/** `objectIds` is null when nothing matches. */
const idListSchema = z.object({ objectIds: z.array(z.number()).nullable() });

function queryLayer<Result>(
  context: DownloadContext,
  layerUrl: string,
  parameters: Record<string, string>,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  // A list of ids is too long for a URL.
  const body = new URLSearchParams(parameters);
  const request = new Request(`${layerUrl}/query`, { method: 'POST', body });
  return requestWithRetries(context, request, async (response) => {
    const json = await response.json();
    const failure = failureSchema.safeParse(json);
    if (failure.success) throw new Error(failure.data.error.message);
    const result = resultSchema.safeParse(json);
    if (!result.success) throw new Error(z.prettifyError(result.error));
    return result.data;
  });
}

async function listObjectIds(
  context: DownloadContext,
  layerUrl: string,
  bboxes: Bbox[],
): Promise<number[]> {
  let objectIds: number[] = [];
  for (const bbox of bboxes) {
    const parameters = {
      f: 'json',
      returnIdsOnly: 'true',
      where: '1=1',
      geometry: bbox.join(),
      geometryType: 'esriGeometryEnvelope',
      inSR: '4326',
    };
    const idList = await queryLayer(context, layerUrl, parameters, idListSchema);
    objectIds = union(objectIds, idList.objectIds ?? []);
  }
  return objectIds;
}

async function* readGeoJsonText(
  context: DownloadContext,
  layerUrl: string,
  objectIds: number[],
): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[\n';
  for (const [pageIndex, pageIds] of chunk(objectIds, FEATURES_PER_REQUEST).entries()) {
    context.progress.setStatus(`${pageIndex * FEATURES_PER_REQUEST} of ${objectIds.length} lines`);
    const parameters = { f: 'geojson', objectIds: pageIds.join(), outFields: '*', outSR: '4326' };
    const pageSchema = z.object({ features: z.array(z.unknown()).length(pageIds.length) });
    const { features } = await queryLayer(context, layerUrl, parameters, pageSchema);
    if (pageIndex > 0) yield ',\n';
    yield features.map((feature) => JSON.stringify(feature)).join(',\n');
  }
  yield '\n]}\n';
}

/**
 * Saves the features in `bboxes` as GeoJSON, unless there are none or the file exists. It pages by
 * object id: the id list has no size limit, so a missing feature is noticed.
 */
export async function downloadArcGisLayer(
  context: DownloadContext,
  layerUrl: string,
  bboxes: Bbox[],
  filePath: string,
): Promise<void> {
  if (existsSync(filePath)) return;
  const objectIds = await listObjectIds(context, layerUrl, bboxes);
  if (objectIds.length === 0) return;
  await writeFileAtomically(filePath, readGeoJsonText(context, layerUrl, objectIds));
}
