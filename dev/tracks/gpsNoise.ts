import type { TrackPoint } from '@lodgepole/core/track/fix';
import { randomLcg, randomNormal } from 'd3-random';

import { offsetCoordinate } from './simulateTrack';

interface Noise {
  seed: number;
  /** Standard deviation on each horizontal axis. Altitude has 1.5 times as much. */
  deviationM: number;
  /** With 0, each fix has an independent error. */
  correlationTimeS: number;
}

/** Adds seeded first-order Gauss-Markov errors to points that are one second apart. */
export function addNoise(
  points: TrackPoint[],
  { seed, deviationM, correlationTimeS }: Noise,
): TrackPoint[] {
  const sampleNormal = randomNormal.source(randomLcg(seed))(0, deviationM);
  const correlation = Math.exp(-1 / correlationTimeS);
  let errorsM = [sampleNormal(), sampleNormal(), sampleNormal()];
  return points.map((point) => {
    errorsM = errorsM.map(
      (errorM) => correlation * errorM + Math.sqrt(1 - correlation ** 2) * sampleNormal(),
    );
    const [eastM = 0, northM = 0, upM = 0] = errorsM;
    return {
      ...point,
      ...offsetCoordinate(eastM, northM, point),
      altM: point.altM === null ? null : point.altM + 1.5 * upM,
    };
  });
}
