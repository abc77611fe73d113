import { addNoise } from '@lodgepole/dev/tracks/gpsNoise';
import { offsetCoordinate, simulateLegs } from '@lodgepole/dev/tracks/simulateTrack';
import { expect, it } from 'vitest';

import type { Fix } from '../../track/fix';
import { createStillness, updateStillness } from '../stillness';

const restingFixes = simulateLegs([{ durationS: 600 }], 0);
const walkingFixes = simulateLegs([{ durationS: 600, northM: 750 }], 0);

function getStillSinceS(fixes: Fix[]) {
  return fixes.reduce(updateStillness, createStillness(0)).sinceMs / 1000;
}

it('stays still through GPS noise', () => {
  expect(
    getStillSinceS(addNoise(restingFixes, { seed: 1, deviationM: 8, correlationTimeS: 20 })),
  ).toBe(0);
});

it('stays still through one stray fix outside 50 m', () => {
  const strayFix = { ...restingFixes[300], ...offsetCoordinate(200, 0) };

  expect(getStillSinceS(restingFixes.with(300, strayFix))).toBe(0);
});

it('stays still through 10 s of stray fixes outside 50 m', () => {
  const strayFixes = restingFixes
    .slice(300, 310)
    .map((fix) => ({ ...fix, ...offsetCoordinate(80, 0) }));

  expect(getStillSinceS(restingFixes.toSpliced(300, 10, ...strayFixes))).toBe(0);
});

it('stays still when an inaccurate position is followed by accurate ones', () => {
  const inaccurateFixes = restingFixes
    .slice(0, 300)
    .map((fix) => ({ ...fix, ...offsetCoordinate(200, 0), accuracyM: 150 }));

  expect(getStillSinceS([...inaccurateFixes, ...restingFixes.slice(300)])).toBe(0);
});

it('stays still through inaccurate fixes whose error explains their distance', () => {
  const inaccurateFixes = restingFixes
    .slice(300)
    .map((fix) => ({ ...fix, ...offsetCoordinate(200, 0), accuracyM: 150 }));

  expect(getStillSinceS([...restingFixes.slice(0, 300), ...inaccurateFixes])).toBe(0);
});

it('does not take a late first fix for movement', () => {
  expect(getStillSinceS(restingFixes.slice(300))).toBe(0);
});

it('follows a walking hiker', () => {
  expect(getStillSinceS(walkingFixes)).toBeGreaterThan(540);
});

it('follows a walking hiker within 10 minutes when a fix comes every 3 minutes', () => {
  const sparseFixes = simulateLegs([{ durationS: 1800, northM: 2250 }], 0).filter(
    (_fix, second) => second % 180 === 0,
  );
  const nextFixTimeS = 1800 + 180;

  expect(nextFixTimeS - getStillSinceS(sparseFixes)).toBeLessThan(600);
});

it('follows a walking hiker whose fixes are all inaccurate', () => {
  expect(getStillSinceS(walkingFixes.map((fix) => ({ ...fix, accuracyM: 65 })))).toBeGreaterThan(
    420,
  );
});

it('keeps the time of a stop 49 m out when the position later drifts past 50 m', () => {
  const fixes = simulateLegs(
    [{ durationS: 40, northM: 49 }, { durationS: 500 }, { durationS: 60, northM: 8 }],
    0,
  );

  expect(getStillSinceS(fixes)).toBeLessThanOrEqual(40);
});

it('ignores repeated fixes', () => {
  expect(getStillSinceS([...walkingFixes, ...walkingFixes.slice(0, 100)])).toBe(
    getStillSinceS(walkingFixes),
  );
});
