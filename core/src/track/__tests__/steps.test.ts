import { expect, it } from 'vitest';

import { resolveSteps } from '../steps';

it('takes a plausible pedometer count', () => {
  expect(resolveSteps(4321, 3000)).toEqual({ steps: 4321, areStepsEstimated: false });
});

it.each([null, 0, 900, 50_000])(
  'estimates 3 km at 0.75 m a step for a pedometer count of %s',
  (stepCount) => {
    expect(resolveSteps(stepCount, 3000)).toEqual({ steps: 4000, areStepsEstimated: true });
  },
);

it('does not mark 0 steps as estimated before there is any distance', () => {
  expect(resolveSteps(null, 0)).toEqual({ steps: 0, areStepsEstimated: false });
});
