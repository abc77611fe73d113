import { createHash } from 'node:crypto';

import { createNoise2D } from 'simplex-noise';

import type { PointKm } from './sampleArea';

/** The files in layout/ are placed on the terrain that this seed produces. */
const SEED = 'lodgepole';

export type Noise = (point: PointKm) => number;

/** Fractal simplex noise of about -1 to 1. Each `name` gives an independent, repeatable field. */
export function createNoise(name: string, wavelengthKm: number, octaveCount: number): Noise {
  let drawCount = 0;
  const getSimplex = createNoise2D(
    () =>
      createHash('sha256').update(`${SEED}:${name}:${drawCount++}`).digest().readUInt32BE() /
      2 ** 32,
  );
  return ([eastKm, southKm]) => {
    let value = 0;
    let frequency = 1 / wavelengthKm;
    let amplitude = 0.6;
    for (let octave = 0; octave < octaveCount; octave++) {
      value += amplitude * getSimplex(eastKm * frequency, southKm * frequency);
      frequency *= 2.1;
      amplitude *= 0.6;
    }
    return value;
  };
}
