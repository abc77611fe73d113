import type { VisiblePeak } from '@lodgepole/core/api/ai';
import { getBearingOffsetDeg } from '@lodgepole/core/geo/bearing';
import { toRadians } from '@lodgepole/core/geo/distance';
import type { ScreenPoint } from '@lodgepole/core/map/camera';
import { clamp, range } from 'es-toolkit';

import type { PickedPhoto } from '../platform/camera';

export const PEAK_LABEL_SIZE = { width: 118, height: 38 };

const LABEL_GAP = 4;
const MIN_LEADER_LENGTH = 16;
/** More labels than this hide the skyline. */
const MAX_LABEL_COUNT = 8;
const MAX_ROW_COUNT = 4;
/** The main camera of most phones. */
const DEFAULT_FOCAL_LENGTH_MM = 26;
const FULL_FRAME_DIAGONAL_MM = 43.27;

export interface CameraOrientation {
  headingDeg: number;
  /** Above the horizontal. */
  pitchDeg: number;
}

/** The photo as it is drawn, in points. `focalLength` is the pinhole's distance from that plane. */
export interface PhotoViewport {
  width: number;
  height: number;
  focalLength: number;
}

export interface ProjectedPeak extends ScreenPoint {
  peak: VisiblePeak;
}

export interface PeakLabel extends ProjectedPeak {
  left: number;
  top: number;
}

/** The photo fills `width`. Beyond `maxHeight`, it is cropped equally at the top and bottom. */
export function getPhotoViewport(
  { aspectRatio, focalLengthMm }: PickedPhoto,
  width: number,
  maxHeight: number,
): PhotoViewport {
  const fullHeight = width / aspectRatio;
  const pointsPerMm = Math.hypot(width, fullHeight) / FULL_FRAME_DIAGONAL_MM;
  return {
    width,
    height: Math.min(fullHeight, maxHeight),
    focalLength: (focalLengthMm ?? DEFAULT_FOCAL_LENGTH_MM) * pointsPerMm,
  };
}

/** The angle between the viewport's center and a point `offset` points from it. */
export function getViewAngleDeg({ focalLength }: PhotoViewport, offset: number): number {
  return (Math.atan(offset / focalLength) * 180) / Math.PI;
}

/** A photo records no pitch, so this assumes that the highest summit in view is at mid-height. */
export function estimatePitchDeg(
  peaks: VisiblePeak[],
  headingDeg: number,
  viewport: PhotoViewport,
): number {
  const maxOffsetDeg = getViewAngleDeg(viewport, viewport.width / 2);
  const highestPeak = peaks.find(
    ({ bearingDeg }) => Math.abs(getBearingOffsetDeg(headingDeg, bearingDeg)) <= maxOffsetDeg,
  );
  return highestPeak?.verticalAngleDeg ?? 0;
}

/** The peaks inside the viewport, by pinhole projection, in their given order. */
export function projectPeaks(
  peaks: VisiblePeak[],
  { headingDeg, pitchDeg }: CameraOrientation,
  { width, height, focalLength }: PhotoViewport,
): ProjectedPeak[] {
  const pitch = toRadians(pitchDeg);
  return peaks.flatMap((peak) => {
    const azimuth = toRadians(peak.bearingDeg - headingDeg);
    const slope = Math.tan(toRadians(peak.verticalAngleDeg));
    const depth = Math.cos(azimuth) * Math.cos(pitch) + slope * Math.sin(pitch);
    const rise = slope * Math.cos(pitch) - Math.cos(azimuth) * Math.sin(pitch);
    const x = width / 2 + (focalLength * Math.sin(azimuth)) / depth;
    const y = height / 2 - (focalLength * rise) / depth;
    const isInViewport = depth > 0 && x >= 0 && x <= width && y >= 0 && y <= height;
    return isInViewport ? [{ peak, x, y }] : [];
  });
}

function areOverlapping(first: PeakLabel, second: PeakLabel): boolean {
  return (
    Math.abs(first.left - second.left) < PEAK_LABEL_SIZE.width + LABEL_GAP &&
    Math.abs(first.top - second.top) < PEAK_LABEL_SIZE.height + LABEL_GAP
  );
}

/** The rows above the summit, nearest first. The last resort is one row below it. */
function listCandidateLabels(summit: ProjectedPeak, viewport: PhotoViewport): PeakLabel[] {
  const { width, height } = PEAK_LABEL_SIZE;
  const left = clamp(summit.x - width / 2, LABEL_GAP, viewport.width - width - LABEL_GAP);
  const nearestTop = summit.y - MIN_LEADER_LENGTH - height;
  const topsAbove = range(MAX_ROW_COUNT).map(
    (rowIndex) => nearestTop - rowIndex * (height + LABEL_GAP),
  );
  return [...topsAbove, summit.y + MIN_LEADER_LENGTH]
    .filter((top) => top >= 0 && top + height <= viewport.height)
    .map((top) => ({ ...summit, left, top }));
}

/** Greedy placement: earlier summits have priority, and one with no free row gets no label. */
export function placePeakLabels(summits: ProjectedPeak[], viewport: PhotoViewport): PeakLabel[] {
  const labels: PeakLabel[] = [];
  for (const summit of summits) {
    const freeLabel = listCandidateLabels(summit, viewport).find(
      (candidate) => !labels.some((label) => areOverlapping(label, candidate)),
    );
    if (freeLabel) labels.push(freeLabel);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
