import { expect, it } from 'vitest';

import { getDirectionsUrl } from '../directions';

it.each([
  ['ios', 'https://maps.apple.com/?daddr=38.921500,-120.068400'],
  ['android', 'geo:38.921500,-120.068400?q=38.921500,-120.068400'],
] as const)('links to the maps app of %s', (platform, expected) => {
  expect(getDirectionsUrl({ lat: 38.9215, lon: -120.0684 }, platform)).toBe(expected);
});
