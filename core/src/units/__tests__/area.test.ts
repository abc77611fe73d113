import { expect, it } from 'vitest';

import { toAreaQuantity } from '../area';
import { formatQuantity } from '../quantity';

it.each([
  [1, 'imperial', '0.01 acres'],
  [1012, 'imperial', '0.25 acres'],
  [10_000, 'imperial', '2.5 acres'],
  [2_589_988, 'imperial', '640 acres'],
  [3_000_000_000, 'imperial', '1,158 sq mi'],
  [250_000, 'metric', '25 ha'],
  [3_000_000_000, 'metric', '3,000 km²'],
])('formats %i m² in %s units as %s', (areaM2, units, expectedText) => {
  expect(formatQuantity(toAreaQuantity(areaM2, units))).toBe(expectedText);
});
