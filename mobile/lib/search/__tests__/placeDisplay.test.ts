import { expect, it } from 'vitest';

import { buildPlace } from '../../../__tests__/support/catalogFixtures';
import { formatPlaceDetails, getPlaceCameraTarget } from '../placeDisplay';

it('frames the whole of a place that has a bbox', () => {
  const park = buildPlace({ kind: 'park', bbox: [-120, 37, -119, 38] });

  expect(getPlaceCameraTarget(park)).toEqual({ bbox: [-120, 37, -119, 38] });
});

it.each([
  [{ kind: 'peak', elevationM: 2968 }, 'Peak · 9,738 ft · California'],
  [{ kind: 'town', elevationM: 1901 }, 'Town · California'],
  [{ kind: 'lake', state: null }, 'Lake'],
] as const)('describes the place %j as "%s"', (overrides, expected) => {
  expect(formatPlaceDetails(buildPlace(overrides), 'imperial')).toBe(expected);
});
