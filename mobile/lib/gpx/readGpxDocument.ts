import { GpxError } from '@lodgepole/core/gpx/gpxError';
import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { GpxParser } from '@lodgepole/core/gpx/parseGpx';
import { delay } from 'es-toolkit';

import type { PickedDocument } from '../platform/documentPicker';

export const MAX_GPX_SIZE_MB = 25;
export const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;

/** Small enough that parsing one chunk does not delay a tap noticeably. */
const CHUNK_SIZE_BYTES = 64 * 1024;

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new GpxError('not_utf8', 'document is not valid UTF-8');
  }
}

/** Parses in chunks and yields to the event loop after each. `onProgress` receives 0 to 1. */
export async function readGpxDocument(
  document: PickedDocument,
  onProgress?: (fraction: number) => void,
): Promise<GpxPath[]> {
  if (document.sizeBytes > MAX_GPX_SIZE_BYTES) {
    throw new GpxError(
      'too_large',
      `sizeBytes ${document.sizeBytes} exceeds MAX_GPX_SIZE_BYTES (${MAX_GPX_SIZE_BYTES})`,
    );
  }
  const bytes = await document.readBytes();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new GpxParser();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    parser.write(decodeChunk(decoder, chunk));
    onProgress?.((offset + chunk.length) / bytes.length);
    await delay(0);
  }
  return parser.close();
}
