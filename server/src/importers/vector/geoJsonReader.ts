import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { noop } from 'es-toolkit';
import { z } from 'zod';

import { getErrorMessage } from '../../errors';
import { createFeatureSplitter } from './featureSplitter';
import { getGeometryBbox, isLonLatBbox, type SourceFeature } from './sourceFeature';

const CRS_MEMBER_PATTERN = /"crs"\s*:\s*\{[^}]*\}/;

/** WGS 84 and NAD83, which differ by less than the accuracy of any dataset. */
const LON_LAT_CRS_PATTERN = /CRS:?8[34]|\b(4326|4269)\b/;

const envelopeSchema = z.object({ type: z.literal('FeatureCollection'), features: z.tuple([]) });

async function* readTextChunks(filePath: string): AsyncGenerator<string> {
  const fileStream = createReadStream(filePath);
  // `pipeline` forwards a read error to the last stream, where the loop throws it.
  const byteStream: AsyncIterable<Uint8Array> = /\.gz$/i.test(filePath)
    ? pipeline(fileStream, createGunzip({ chunkSize: fileStream.readableHighWaterMark }), noop)
    : fileStream;
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const bytes of byteStream) yield decoder.decode(bytes, { stream: true });
}

function declaresOtherCrs(envelope: string): boolean {
  const crsMember = CRS_MEMBER_PATTERN.exec(envelope)?.[0];
  return crsMember !== undefined && !LON_LAT_CRS_PATTERN.test(crsMember);
}

/** Streams a FeatureCollection without reprojecting it. */
export async function* readGeoJsonFeatures(
  filePath: string,
  splitter = createFeatureSplitter(),
): AsyncGenerator<SourceFeature> {
  let envelope: unknown;
  try {
    for await (const chunk of readTextChunks(filePath)) {
      for (const text of splitter.splitChunk(chunk)) yield JSON.parse(text) as SourceFeature;
    }
    envelope = JSON.parse(splitter.getEnvelope());
  } catch (error) {
    throw new Error(`the GeoJSON is corrupt or truncated (${getErrorMessage(error)})`, {
      cause: error,
    });
  }
  if (!envelopeSchema.safeParse(envelope).success) {
    throw new Error('the file is not a GeoJSON FeatureCollection');
  }
  if (declaresOtherCrs(splitter.getEnvelope())) {
    throw new Error('the "crs" member is not WGS 84 and no feature follows it; move it first');
  }
}

/** Reads up to the first geometry: its range reveals a projection that is declared after it. */
export async function isLonLatGeoJson(filePath: string): Promise<boolean> {
  const splitter = createFeatureSplitter();
  for await (const { geometry } of readGeoJsonFeatures(filePath, splitter)) {
    const bbox = geometry && getGeometryBbox(geometry);
    if (bbox) return isLonLatBbox(bbox) && !declaresOtherCrs(splitter.getEnvelope());
  }
  return true;
}
