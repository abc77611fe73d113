import { round, windowed } from 'es-toolkit';

import type { LandCell, LandStretch } from '../api/land';
import { getBbox, intersectBboxes } from '../geo/bbox';
import { type Position, toLatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { getProhibitedAccess } from './access';
import { listCrossings } from './cellGeometry';
import { findOwnership, isSameUnit, type LandCellReader, MAX_ROUNDING_GAP_M } from './cellSearch';

/** Two agencies' drawings of one shared boundary leave gaps up to about this wide. */
const MAX_NO_RECORD_SLIVER_M = 50;

/** Narrower than any real lot, and within the error of the line and of the boundary. */
const MAX_PARCEL_SLIVER_M = 5;

/** Cells are read for this many segments at a time, so a long line reads only those near it. */
const SEGMENTS_PER_READ = 128;

export function getStretchLengthM({ startM, endM }: LandStretch): number {
  return endM - startM;
}

/** Cuts a segment at each piece edge, and classifies each part by its midpoint. */
function splitSegment(
  cells: LandCell[],
  start: Position,
  end: Position,
  offsetM: number,
): LandStretch[] {
  const [from, to] = [toLatLon(start), toLatLon(end)];
  const lengthM = getDistanceM(from, to);
  const bbox = getBbox([start, end]);
  const segmentCells = cells.filter((cell) => intersectBboxes(cell.bbox, bbox));
  const crossings = segmentCells
    .flatMap((cell) => cell.pieces.flatMap(({ rings }) => listCrossings(cell, rings, from, to)))
    .sort((first, second) => first - second);

  return windowed([0, ...crossings, 1], 2).map(([startFraction = 0, endFraction = 1]) => {
    const fraction = (startFraction + endFraction) / 2;
    const { status, parcel } = findOwnership(segmentCells, {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    });
    return {
      startM: offsetM + lengthM * startFraction,
      endM: offsetM + lengthM * endFraction,
      status,
      parcel,
      warning: status === 'no_record' ? 'no_record' : getProhibitedAccess(parcel),
    };
  });
}

type MergeCondition = (previous: LandStretch, stretch: LandStretch, next?: LandStretch) => boolean;

/** Extends the previous stretch over each one that is the same land or meets `shouldMerge`. */
function mergeStretches(stretches: LandStretch[], shouldMerge?: MergeCondition): LandStretch[] {
  const merged: LandStretch[] = [];
  for (const [index, stretch] of stretches.entries()) {
    const previous = merged.at(-1);
    const isSameLand =
      previous?.status === stretch.status && isSameUnit(previous.parcel, stretch.parcel);
    if (previous && (isSameLand || shouldMerge?.(previous, stretch, stretches[index + 1]))) {
      previous.endM = stretch.endM;
    } else {
      merged.push({ ...stretch });
    }
  }
  return merged;
}

const isRoundingGap: MergeCondition = (_previous, stretch) =>
  getStretchLengthM(stretch) < MAX_ROUNDING_GAP_M;

const isSliver: MergeCondition = (previous, stretch, next) => {
  const maxLengthM = stretch.parcel ? MAX_PARCEL_SLIVER_M : MAX_NO_RECORD_SLIVER_M;
  return (
    getStretchLengthM(stretch) < maxLengthM &&
    [previous, next].every((neighbor) => neighbor?.parcel && !neighbor.warning)
  );
};

/** The land along a line, in order and without gaps from 0 to the line's length. */
export async function listLandStretches(
  readCells: LandCellReader,
  positions: Position[],
): Promise<LandStretch[]> {
  const parts: LandStretch[] = [];
  for (let index = 0; index < positions.length - 1; index += SEGMENTS_PER_READ) {
    const section = positions.slice(index, index + SEGMENTS_PER_READ + 1);
    const cells = await readCells(getBbox(section));
    for (const [start, end] of windowed(section, 2)) {
      if (start && end) parts.push(...splitSegment(cells, start, end, parts.at(-1)?.endM ?? 0));
    }
  }
  const exactStretches = mergeStretches(mergeStretches(parts), isRoundingGap);
  // Decimeters are equal on every JavaScript engine, unlike the last digits of a sine.
  return mergeStretches(exactStretches, isSliver).map((stretch) => ({
    ...stretch,
    startM: round(stretch.startM, 1),
    endM: round(stretch.endM, 1),
  }));
}
