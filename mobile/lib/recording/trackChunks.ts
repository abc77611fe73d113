import {
  addTrackPoint,
  createTrackFilter,
  type TrackFilter,
  type TrackVertex,
} from '@lodgepole/core/track/trackFilter';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';

import { getAppDatabase } from '../database/appDatabase';
import { readTrackPoints } from '../hikes/readTrack';
import type { Services } from '../services';

/** A late fix filters this much again, beyond its own delay. */
const CHUNK_DURATION_MS = 2 * MS_PER_MINUTE;

/** The vertices of CHUNK_DURATION_MS of points, and the filter's state after them. */
interface TrackChunk {
  endTimeMs: number;
  /** The index of `vertices[0]` in the whole track. */
  startIndex: number;
  vertices: TrackVertex[];
  filter: TrackFilter;
}

/** The filter's latest state, and the track's vertices from `startIndex` on. */
type TrackUpdate = Omit<TrackChunk, 'endTimeMs'>;

function getChunkIndex(timeMs: number): number {
  return Math.floor(timeMs / CHUNK_DURATION_MS);
}

function readLastChunkBefore(services: Services, hikeId: string, timeMs: number): TrackChunk {
  const [row] = getAppDatabase(services).selectRows<{ chunk: string }>(
    `SELECT chunk FROM track_chunks
     WHERE hike_id = ? AND end_time_ms < ?
     ORDER BY chunk_index DESC
     LIMIT 1`,
    [hikeId, timeMs],
  );
  return row
    ? (JSON.parse(row.chunk) as TrackChunk)
    : { endTimeMs: 0, startIndex: 0, vertices: [], filter: createTrackFilter() };
}

function writeChunk(services: Services, hikeId: string, chunk: TrackChunk): void {
  getAppDatabase(services).execute(
    'INSERT OR REPLACE INTO track_chunks (hike_id, chunk_index, end_time_ms, chunk) VALUES (?, ?, ?, ?)',
    [hikeId, getChunkIndex(chunk.endTimeMs), chunk.endTimeMs, JSON.stringify(chunk)],
  );
}

/**
 * Filters the stored points from the last chunk that ends before `changedFromMs`. The filter thus
 * sees each point once and in time order, in whatever order the points were stored.
 */
export function filterStoredPoints(
  services: Services,
  hikeId: string,
  changedFromMs: number,
): TrackUpdate {
  const chunk = readLastChunkBefore(services, hikeId, changedFromMs);
  const startIndex = chunk.startIndex + chunk.vertices.length;
  const points = readTrackPoints(services, hikeId, chunk.endTimeMs + 1);

  const vertices = points.flatMap((point, index) => {
    const chunkIndex = getChunkIndex(point.timeMs);
    if (chunkIndex !== getChunkIndex(chunk.endTimeMs)) {
      chunk.startIndex += chunk.vertices.length;
      chunk.vertices = [];
    }
    const addedVertices = addTrackPoint(chunk.filter, point);
    chunk.vertices.push(...addedVertices);
    chunk.endTimeMs = point.timeMs;

    const nextPoint = points[index + 1];
    if (!nextPoint || getChunkIndex(nextPoint.timeMs) !== chunkIndex)
      writeChunk(services, hikeId, chunk);
    return addedVertices;
  });
  return { startIndex, vertices, filter: chunk.filter };
}

/** The whole track as it was last filtered. It reads no points. */
export function readFilteredTrack(services: Services, hikeId: string): TrackUpdate {
  const rows = getAppDatabase(services).selectRows<{ vertices: string }>(
    `SELECT json_extract(chunk, '$.vertices') AS vertices
     FROM track_chunks
     WHERE hike_id = ?
     ORDER BY chunk_index`,
    [hikeId],
  );
  return {
    startIndex: 0,
    vertices: rows.flatMap(({ vertices }) => JSON.parse(vertices) as TrackVertex[]),
    filter: readLastChunkBefore(services, hikeId, Number.MAX_SAFE_INTEGER).filter,
  };
}
