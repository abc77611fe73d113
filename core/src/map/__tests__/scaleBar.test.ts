import { expect, it } from 'vitest';

import { getScaleBar } from '../scaleBar';

it.each([
  [1, 'imperial', '200 ft', 61],
  [9, 'imperial', '2,000 ft', 68],
  [10, 'imperial', '0.5 mi', 80],
  [5000, 'imperial', '200 mi', 64],
  [10, 'metric', '500 m', 50],
  [12, 'metric', '1 km', 83],
])(
  'at %d m per point in %s units, shows %s over %i points',
  (metersPerPoint, units, label, width) => {
    expect(getScaleBar(metersPerPoint, units)).toEqual({ label, width });
  },
);
