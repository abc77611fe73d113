import { open } from 'node:fs/promises';

import type { PackFile } from '@lodgepole/core/api/regions';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange, { type Range } from 'range-parser';

const UNSATISFIABLE_RANGE = -1;

/** Null asks for the whole file. RFC 9110 lets a server ignore malformed and multiple ranges. */
function findRange(
  { headers }: FastifyRequest,
  sizeBytes: number,
  etag: string,
): Range | 'unsatisfiable' | null {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return null;
  const ranges = parseRange(sizeBytes, headers.range);
  if (ranges === UNSATISFIABLE_RANGE) return 'unsatisfiable';
  return Array.isArray(ranges) && ranges.length === 1 ? (ranges[0] ?? null) : null;
}

/** Throws ENOENT before any header is set. Eviction does not affect a response that has begun. */
export async function sendPackFile(
  reply: FastifyReply,
  filePath: string,
  { sizeBytes, md5 }: PackFile,
): Promise<FastifyReply> {
  const etag = `"${md5}"`;
  const range = findRange(reply.request, sizeBytes, etag);
  if (range === 'unsatisfiable') {
    return reply.status(416).header('content-range', `bytes */${sizeBytes}`).send();
  }
  const file = await open(filePath);
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  if (range) reply.status(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  return reply
    .headers({
      etag,
      'accept-ranges': 'bytes',
      // A proxy that compressed the file would shift the offsets of a resumed download.
      'cache-control': 'no-store, no-transform',
      'content-length': end - start + 1,
      'content-type': 'application/vnd.sqlite3',
    })
    .send(file.createReadStream({ start, end }));
}
