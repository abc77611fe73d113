import type { LatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../units/time';
import { addAltitudeReading, type Altimeter, createAltimeter, getElevationM } from './altimeter';
import {
  addHeightSample,
  type ClimbCounter,
  countHeight,
  createClimbCounter,
} from './climbCounter';
import {
  extendEdge,
  getEdgeDurationMs,
  isFastEdge,
  isRestingEdge,
  listEdgePoints,
  type OpenEdge,
  startEdge,
} from './edge';
import { isUsableFix, type TrackPoint } from './fix';
import { addJitterSample, createJitterEstimator, type JitterEstimator } from './jitter';
import { createJumpFilter, filterJump, type JumpFilter } from './jumpFilter';
import { averagePoints, slideWindow } from './smoothing';

/** Shorter fast movement is a jog or the GPS catching up. Longer is a ride, and ends the segment. */
const MIN_RIDE_LENGTH_M = 150;

/** In a fast vehicle every fix is a jump, so jumps that last this long also mean a ride. */
const MIN_RIDE_DURATION_MS = 15 * MS_PER_SECOND;

/** A straight line bridges a shorter gap between fixes. A longer one could hide a drive. */
export const MAX_GAP_DURATION_MS = 30 * MS_PER_MINUTE;

export interface TrackVertex extends LatLon {
  timeMs: number;
  accuracyM: number;
  /** Increases along the track, not always by 1. */
  segmentId: number;
  /** Counted distance from the start of the track. */
  distanceM: number;
  elevationM: number | null;
  /** Height above the segment's start. Unlike `elevationM`, it has no step between sources. */
  heightM: number;
}

export interface TrackTotals {
  distanceM: number;
  gainM: number;
  lossM: number;
}

/** JSON state of bounded size. `addTrackPoint` and `finishTrack` mutate it. */
export interface TrackFilter {
  jumpFilter: JumpFilter;
  window: TrackPoint[];
  jitter: JitterEstimator;
  edge: OpenEdge | null;
  isRiding: boolean;
  segmentId: number;
  hasSegmentStarted: boolean;
  distanceM: number;
  altimeter: Altimeter;
  climb: ClimbCounter;
}

export function createTrackFilter(): TrackFilter {
  return {
    jumpFilter: createJumpFilter(),
    window: [],
    jitter: createJitterEstimator(),
    edge: null,
    isRiding: false,
    segmentId: 0,
    hasSegmentStarted: false,
    distanceM: 0,
    altimeter: createAltimeter(),
    climb: createClimbCounter(),
  };
}

/** Returns the vertices that `point` adds. A point that is not the latest so far adds none. */
export function addTrackPoint(filter: TrackFilter, point: TrackPoint): TrackVertex[] {
  const lastPoint = getLastUsablePoint(filter);
  if (!isUsableFix(point) || (lastPoint && point.timeMs <= lastPoint.timeMs)) return [];

  const vertices = lastPoint && !areConnected(lastPoint, point) ? finishTrack(filter) : [];
  const { acceptedPoints, isRelocation } = filterJump(filter.jumpFilter, point);
  if (isRelocation) vertices.push(...flushWindow(filter));
  return [...vertices, ...acceptedPoints.flatMap((accepted) => addAcceptedPoint(filter, accepted))];
}

/** Counts what smoothing still holds back. A later point starts a new segment. */
export function finishTrack(filter: TrackFilter): TrackVertex[] {
  filter.jumpFilter = createJumpFilter();
  return flushWindow(filter);
}

export function getTrackTotals({ distanceM, climb }: TrackFilter): TrackTotals {
  return { distanceM, gainM: climb.gainM, lossM: climb.lossM };
}

export function getLastUsablePoint({ jumpFilter }: TrackFilter): TrackPoint | null {
  return jumpFilter.candidatePoints.at(-1) ?? jumpFilter.lastAcceptedPoint;
}

export function getCurrentElevationM({ altimeter, window }: TrackFilter): number | null {
  const elevationM = window.length > 0 ? getElevationM(altimeter, averagePoints(window)) : null;
  return elevationM ?? altimeter.elevationM;
}

export function isTravelingFast(filter: TrackFilter): boolean {
  if (filter.isRiding) return true;
  const sinceMs = filter.jumpFilter.rejectingSinceMs;
  const lastPoint = getLastUsablePoint(filter);
  if (sinceMs === null || !lastPoint) return false;
  return lastPoint.timeMs - sinceMs >= MIN_RIDE_DURATION_MS;
}

function areConnected(from: TrackPoint, to: TrackPoint): boolean {
  return from.intervalIndex === to.intervalIndex && to.timeMs - from.timeMs <= MAX_GAP_DURATION_MS;
}

function addAcceptedPoint(filter: TrackFilter, acceptedPoint: TrackPoint): TrackVertex[] {
  filter.window = slideWindow(filter.window, acceptedPoint);
  addJitterSample(filter.jitter, acceptedPoint);
  const point = averagePoints(filter.window);
  const edge = filter.edge ? extendEdge(filter.edge, point) : startEdge(point);
  filter.edge = edge;

  const edgePoints = listEdgePoints(edge, filter.jitter.jitterM);
  if (edgePoints.length === 0) {
    if (isRestingEdge(edge)) filter.isRiding = false;
    return [];
  }

  // A fast edge stays open until its mean speed falls to a hiker's, or until it is a ride.
  const isFast = isFastEdge(edge);
  const isRide = filter.isRiding || getDistanceM(edge.start, edge.end) >= MIN_RIDE_LENGTH_M;
  if (isFast && !isRide) return [];

  filter.edge = startEdge(point);
  filter.isRiding = isFast;
  if (!isFast) return extendSegment(filter, edge.start, edgePoints);
  endSegment(filter);
  return [];
}

/** A segment's first vertex waits for its first edge, so that a lone outlier is never drawn. */
function extendSegment(
  filter: TrackFilter,
  start: TrackPoint,
  points: TrackPoint[],
): TrackVertex[] {
  const vertices = filter.hasSegmentStarted ? [] : [addVertex(filter, start)];
  filter.hasSegmentStarted = true;
  points.forEach((point, index) => {
    filter.distanceM += getDistanceM(points[index - 1] ?? start, point);
    vertices.push(addVertex(filter, point));
  });
  return vertices;
}

function addVertex(filter: TrackFilter, point: TrackPoint): TrackVertex {
  const { lat, lon, timeMs, accuracyM, altM, terrainAltM } = point;
  const { altimeter, climb, distanceM, segmentId } = filter;
  addAltitudeReading(altimeter, { altM, terrainAltM, distanceM });
  const { elevationM, heightM } = altimeter;
  addHeightSample(climb, heightM, distanceM);
  return { lat, lon, timeMs, accuracyM, segmentId, distanceM, elevationM, heightM };
}

/** Extends a moving hiker's segment to the last fix, and ends it. */
function flushWindow(filter: TrackFilter): TrackVertex[] {
  const lastPoint = filter.window.at(-1);
  const edge = filter.edge && lastPoint && extendEdge(filter.edge, lastPoint);
  const isWalking =
    edge && getEdgeDurationMs(edge) > 0 && !isRestingEdge(edge) && !isFastEdge(edge);
  const vertices =
    isWalking && filter.hasSegmentStarted ? extendSegment(filter, edge.start, [edge.end]) : [];

  endSegment(filter);
  filter.window = [];
  filter.edge = null;
  filter.isRiding = false;
  return vertices;
}

function endSegment(filter: TrackFilter): void {
  countHeight(filter.climb, filter.altimeter.heightM);
  filter.climb = createClimbCounter(filter.climb.gainM, filter.climb.lossM);
  filter.altimeter = createAltimeter(filter.altimeter.gpsBiasM);
  filter.segmentId += 1;
  filter.hasSegmentStarted = false;
}
