import { clamp, maxBy } from 'es-toolkit';

import { getDistanceM } from '../geo/distance';
import { MS_PER_SECOND } from '../units/time';
import type { TrackPoint } from './fix';
import { MAX_SPEED_MPS } from './jumpFilter';

/** Steady fixes get short edges, which follow bends. Jittery ones get long edges, which ignore it. */
const MIN_EDGE_LENGTH_M = 6;
const MAX_EDGE_LENGTH_M = 18;
const EDGE_JITTER_RATIO = 16;

/** GPS drift builds up during a rest, so leaving one takes a longer edge. */
const MIN_REST_DURATION_MS = 30 * MS_PER_SECOND;
const REST_DRIFT_M = 8;

/** Of the edge length. A smaller detour is noise, and a larger one is the corner of a switchback. */
const MIN_DETOUR_RATIO = 0.4;

/** Smoothed movement that is not counted yet. */
export interface OpenEdge {
  start: TrackPoint;
  /** The point between `start` and `end` that makes the longest detour. */
  corner: TrackPoint;
  end: TrackPoint;
}

export function startEdge(point: TrackPoint): OpenEdge {
  return { start: point, corner: point, end: point };
}

function getDetourM({ start, corner, end }: OpenEdge): number {
  return getDistanceM(start, corner) + getDistanceM(corner, end) - getDistanceM(start, end);
}

export function extendEdge({ start, corner, end }: OpenEdge, point: TrackPoint): OpenEdge {
  return maxBy(
    [
      { start, corner: end, end: point },
      { start, corner, end: point },
    ],
    getDetourM,
  );
}

export function getEdgeDurationMs({ start, end }: OpenEdge): number {
  return end.timeMs - start.timeMs;
}

export function isFastEdge(edge: OpenEdge): boolean {
  return (
    getDistanceM(edge.start, edge.end) > (MAX_SPEED_MPS * getEdgeDurationMs(edge)) / MS_PER_SECOND
  );
}

export function isRestingEdge(edge: OpenEdge): boolean {
  return getEdgeDurationMs(edge) > MIN_REST_DURATION_MS;
}

/** The points by which `edge` extends the track, or none while it is within GPS noise. */
export function listEdgePoints(edge: OpenEdge, jitterM: number): TrackPoint[] {
  const { start, corner, end } = edge;
  const lengthM = getDistanceM(start, end);
  const noiseM = Math.max(
    end.accuracyM,
    clamp(EDGE_JITTER_RATIO * jitterM, MIN_EDGE_LENGTH_M, MAX_EDGE_LENGTH_M),
  );
  const driftM = isRestingEdge(edge) ? REST_DRIFT_M : 0;
  if (lengthM < noiseM + driftM) return [];
  return getDetourM(edge) < MIN_DETOUR_RATIO * noiseM + driftM ? [end] : [corner, end];
}
