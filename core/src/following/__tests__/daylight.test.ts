import { expect, it } from 'vitest';

import { findNextSunEvent } from '../daylight';

const LAKE_TAHOE = { lat: 38.92, lon: -120.07 };

it.each([
  { now: '2027-07-17T19:00-07:00', kind: 'sunset', expected: '2027-07-17T20:23-07:00' },
  { now: '2027-07-17T22:00-07:00', kind: 'sunrise', expected: '2027-07-18T05:50-07:00' },
])('finds the $kind after $now at Lake Tahoe within 5 minutes', ({ now, kind, expected }) => {
  const event = findNextSunEvent(LAKE_TAHOE, Date.parse(now));

  expect(event?.kind).toBe(kind);
  expect(Math.abs((event?.timeMs ?? 0) - Date.parse(expected))).toBeLessThan(5 * 60_000);
});

it('finds no event under the midnight sun', () => {
  expect(findNextSunEvent({ lat: 71.3, lon: -156.8 }, Date.parse('2027-06-21'))).toBeNull();
});
