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
import { isUsableFix, type TrackPoint } from './fix';
import { createJumpFilter, filterJump, type JumpFilter, MAX_SPEED_M_PER_S } from './jumpFilter';
import { averagePoints, slideWindow } from './smoothing';

/** The least movement that exceeds GPS noise. A larger `accuracyM` replaces it. */
const MIN_EDGE_LENGTH_M = 7;

/** GPS drift has time to build up during a rest, so leaving one takes a longer edge. */
const REST_EDGE_RATIO = 2.2;
const MIN_REST_DURATION_MS = 30 * MS_PER_SECOND;

/** Fast movement that lasts this long is a ride, and ends the segment. */
const MIN_FAST_TRAVEL_DURATION_MS = 10 * MS_PER_SECOND;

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
  /** The smoothed point from which the next edge is measured. */
  anchor: TrackPoint | null;
  fastSinceMs: number | null;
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
    anchor: null,
    fastSinceMs: null,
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
  const sinceMs = filter.fastSinceMs ?? filter.jumpFilter.rejectingSinceMs;
  const lastPoint = getLastUsablePoint(filter);
  if (sinceMs === null || !lastPoint) return false;
  return lastPoint.timeMs - sinceMs >= MIN_FAST_TRAVEL_DURATION_MS;
}

function areConnected(from: TrackPoint, to: TrackPoint): boolean {
  return from.intervalIndex === to.intervalIndex && to.timeMs - from.timeMs <= MAX_GAP_DURATION_MS;
}

function isFastEdge(from: TrackPoint, to: TrackPoint): boolean {
  return getDistanceM(from, to) > (MAX_SPEED_M_PER_S * (to.timeMs - from.timeMs)) / MS_PER_SECOND;
}

function isResting(anchor: TrackPoint, point: TrackPoint): boolean {
  return point.timeMs - anchor.timeMs > MIN_REST_DURATION_MS;
}

function isBeyondNoise(anchor: TrackPoint, point: TrackPoint): boolean {
  const noiseM = Math.max(MIN_EDGE_LENGTH_M, point.accuracyM);
  return getDistanceM(anchor, point) >= noiseM * (isResting(anchor, point) ? REST_EDGE_RATIO : 1);
}

function addAcceptedPoint(filter: TrackFilter, acceptedPoint: TrackPoint): TrackVertex[] {
  filter.window = slideWindow(filter.window, acceptedPoint);
  const point = averagePoints(filter.window);
  filter.anchor ??= point;
  const { anchor } = filter;

  if (!isBeyondNoise(anchor, point)) {
    if (point.timeMs - anchor.timeMs > MIN_FAST_TRAVEL_DURATION_MS) filter.fastSinceMs = null;
    return [];
  }

  filter.anchor = point;
  if (isFastEdge(anchor, point)) {
    filter.fastSinceMs ??= acceptedPoint.timeMs;
    if (isTravelingFast(filter)) endSegment(filter);
    return [];
  }

  filter.fastSinceMs = null;
  return addEdge(filter, anchor, point);
}

/** A segment's first vertex waits for its first edge, so that a lone outlier is never drawn. */
function addEdge(filter: TrackFilter, from: TrackPoint, to: TrackPoint): TrackVertex[] {
  const startVertices = filter.hasSegmentStarted ? [] : [addVertex(filter, from)];
  filter.hasSegmentStarted = true;
  filter.distanceM += getDistanceM(from, to);
  return [...startVertices, addVertex(filter, to)];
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
  const { anchor, hasSegmentStarted } = filter;
  const lastPoint = filter.window.at(-1);
  const isWalking =
    hasSegmentStarted &&
    anchor &&
    lastPoint &&
    lastPoint.timeMs > anchor.timeMs &&
    !isResting(anchor, lastPoint) &&
    !isFastEdge(anchor, lastPoint);
  const vertices = isWalking ? addEdge(filter, anchor, lastPoint) : [];

  endSegment(filter);
  filter.window = [];
  filter.anchor = null;
  filter.fastSinceMs = null;
  return vertices;
}

function endSegment(filter: TrackFilter): void {
  countHeight(filter.climb, filter.altimeter.heightM);
  filter.climb = createClimbCounter(filter.climb.gainM, filter.climb.lossM);
  filter.altimeter = createAltimeter(filter.altimeter.gpsBiasM);
  filter.segmentId += 1;
  filter.hasSegmentStarted = false;
}
