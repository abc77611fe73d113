import { isNotNil, meanBy, median } from 'es-toolkit';

import type { TrackPoint } from './fix';

/** Long enough to average out fix-to-fix noise, and short enough to keep a switchback. */
const WINDOW_DURATION_MS = 5000;

/** Bounds the cost per fix for a receiver that reports faster than 1 Hz. */
const MAX_WINDOW_LENGTH = 15;

/** The points that are averaged once `point` has arrived, oldest first. */
export function slideWindow(window: TrackPoint[], point: TrackPoint): TrackPoint[] {
  return [...window, point]
    .filter(({ timeMs }) => point.timeMs - timeMs < WINDOW_DURATION_MS)
    .slice(-MAX_WINDOW_LENGTH);
}

function getMedianAltitudeM(altitudesM: (number | null)[]): number | null {
  const knownAltitudesM = altitudesM.filter(isNotNil);
  return knownAltitudesM.length > 0 ? median(knownAltitudesM) : null;
}

/** `window` must not be empty. */
export function averagePoints(window: TrackPoint[]): TrackPoint {
  return {
    intervalIndex: window[0]?.intervalIndex ?? 0,
    timeMs: Math.round(meanBy(window, ({ timeMs }) => timeMs)),
    lat: meanBy(window, ({ lat }) => lat),
    lon: meanBy(window, ({ lon }) => lon),
    accuracyM: meanBy(window, ({ accuracyM }) => accuracyM),
    altM: getMedianAltitudeM(window.map(({ altM }) => altM)),
    terrainAltM: getMedianAltitudeM(window.map(({ terrainAltM }) => terrainAltM)),
  };
}
