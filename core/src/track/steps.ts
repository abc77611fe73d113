const TYPICAL_STEP_LENGTH_M = 0.75;

/** From a steep scramble to a jog. Outside this range, the pedometer lost or invented steps. */
const MIN_STEP_LENGTH_M = 0.25;
const MAX_STEP_LENGTH_M = 1.2;

/** The pedometer reports late, and it counts steps around a rest spot that add no distance. */
const LATE_STEP_ALLOWANCE = 50;
const RESTING_STEP_ALLOWANCE = 1000;

export interface StepTotal {
  steps: number;
  areStepsEstimated: boolean;
}

/** `pedometerStepCount` is null without a pedometer or its permission. */
export function resolveSteps(pedometerStepCount: number | null, distanceM: number): StepTotal {
  const isPlausible =
    pedometerStepCount !== null &&
    pedometerStepCount >= distanceM / MAX_STEP_LENGTH_M - LATE_STEP_ALLOWANCE &&
    pedometerStepCount <= distanceM / MIN_STEP_LENGTH_M + RESTING_STEP_ALLOWANCE;
  return isPlausible
    ? { steps: pedometerStepCount, areStepsEstimated: false }
    : { steps: Math.round(distanceM / TYPICAL_STEP_LENGTH_M), areStepsEstimated: distanceM > 0 };
}
