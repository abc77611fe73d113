import { mean } from 'es-toolkit';

const AVERAGE_POINT_COUNT = 5;

/** A rise or a descent counts once it totals this much. */
const MIN_CHANGE_M = 3;

/** Makes the average span the same stretch of trail at any fix rate and walking speed. */
const MIN_SAMPLE_SPACING_M = 15;

export interface ClimbCounter {
  gainM: number;
  lossM: number;
  recentHeightsM: number[];
  lastSampleDistanceM: number;
  /** The height up to which changes have been counted. */
  countedHeightM: number;
  /** The sign of the last counted change, or 0 before the first. */
  direction: number;
}

/** Counts from a height of 0. */
export function createClimbCounter(gainM = 0, lossM = 0): ClimbCounter {
  return {
    gainM,
    lossM,
    recentHeightsM: [],
    lastSampleDistanceM: 0,
    countedHeightM: 0,
    direction: 0,
  };
}

/** Mutates `counter`. Counts the change to `heightM` without averaging it. */
export function countHeight(counter: ClimbCounter, heightM: number): void {
  const changeM = heightM - counter.countedHeightM;
  if (Math.sign(changeM) !== counter.direction && Math.abs(changeM) < MIN_CHANGE_M) return;
  counter.gainM += Math.max(0, changeM);
  counter.lossM += Math.max(0, -changeM);
  counter.countedHeightM = heightM;
  counter.direction = Math.sign(changeM);
}

/** Mutates `counter`. `distanceM` is the track's length at `heightM`. */
export function addHeightSample(counter: ClimbCounter, heightM: number, distanceM: number): void {
  const isFirstSample = counter.recentHeightsM.length === 0;
  if (!isFirstSample && distanceM - counter.lastSampleDistanceM < MIN_SAMPLE_SPACING_M) return;
  counter.lastSampleDistanceM = distanceM;
  counter.recentHeightsM = [...counter.recentHeightsM, heightM].slice(-AVERAGE_POINT_COUNT);
  countHeight(counter, mean(counter.recentHeightsM));
}
