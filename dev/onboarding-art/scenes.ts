import type { ColorScheme } from '@lodgepole/core/design/colors';
import { type Position, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, measureLine, sliceLine } from '@lodgepole/core/geo/measuredLine';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import {
  buildCourseOverlay,
  buildRouteOverlay,
  buildTrackOverlay,
} from '@lodgepole/core/map/overlays/lineOverlays';
import { buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { isEqual, once, takeWhile } from 'es-toolkit';

import { generateLandscape } from '../sample-data/landscape';
import { type PointKm, SAMPLE_START_POSITION, toSamplePosition } from '../sample-data/sampleArea';
import { buildLandOverlay } from './landOverlay';

export interface Scene {
  name: string;
  center: PointKm;
  zoom: number;
  bearingDeg: number;
  /** Style layers whose ID starts with one of these are left out. */
  hiddenLayerPrefixes: string[];
  buildOverlays(scheme: ColorScheme): MapOverlay[];
}

const getLandscape = once(generateLandscape);

/** The trail `name`, preceded by the trail `approachName` up to their junction. */
function getRoutePositions(name: string, approachName?: string): Position[] {
  const [approach = [], trail = []] = [approachName, name].map(
    (trailName) => getLandscape().trails.find((candidate) => candidate.name === trailName)?.points,
  );
  return [...takeWhile(approach, (point) => !isEqual(point, trail[0])), ...trail].map(
    toSamplePosition,
  );
}

function buildHikeOverlays(
  positions: Position[],
  scheme: ColorScheme,
  walkedFraction: number,
): MapOverlay[] {
  const line = measureLine(positions);
  const walkedM = line.lengthM * walkedFraction;
  return [
    buildCourseOverlay(positions, scheme),
    buildTrackOverlay([sliceLine(line, 0, walkedM)], scheme, { isFinished: false }),
    buildUserOverlay({ ...toLatLon(getPositionAlong(line, walkedM)), accuracyM: 180 }),
  ];
}

export const SCENES: Scene[] = [
  {
    name: 'trail',
    center: [9.8, 8.95],
    zoom: 12,
    bearingDeg: -62,
    hiddenLayerPrefixes: ['trail'],
    buildOverlays: (scheme) => [
      buildRouteOverlay(getRoutePositions('Mt. Kestrel', 'Mirror Lake'), scheme),
    ],
  },
  {
    name: 'track',
    center: [4.7, 4.8],
    zoom: 12.7,
    bearingDeg: 0,
    hiddenLayerPrefixes: ['trail'],
    buildOverlays: (scheme) =>
      buildHikeOverlays(getRoutePositions('Lost Lake', 'Emerald Lake'), scheme, 0.57),
  },
  {
    name: 'land',
    center: [12.4, 7],
    zoom: 11.8,
    bearingDeg: 0,
    hiddenLayerPrefixes: ['trail', 'landcover'],
    buildOverlays: (scheme) => [
      buildLandOverlay(scheme),
      ...buildHikeOverlays(getRoutePositions('Granite Creek'), scheme, 0.18),
    ],
  },
  {
    name: 'nearby',
    center: [12.5, 9.8],
    zoom: 12.4,
    bearingDeg: 0,
    hiddenLayerPrefixes: [],
    buildOverlays: () => [buildUserOverlay({ ...SAMPLE_START_POSITION, accuracyM: 350 })],
  },
];
