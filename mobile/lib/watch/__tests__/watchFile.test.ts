import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildWatchFile } from '../watchFile';

const POINTS = range(5000).map((index) => ({
  lat: 38.9 + index / 10_000,
  lon: -120.1 + Math.sin(index / 5) / 1000,
  elevationM: 2000,
  timeMs: null,
}));
const PATH: GpxPath = { kind: 'rte', name: 'Ridge Route', segments: [POINTS] };
const CREATED_AT = new Date('2027-06-01');

it('builds a FIT file for garmin', () => {
  expect(buildWatchFile('garmin', PATH, CREATED_AT)).toMatchObject({
    fileName: 'Ridge-Route.fit',
    content: expect.any(Uint8Array),
  });
});

describe.each(['coros', 'suunto', 'apple'] as const)('the file for %s', (watchKind) => {
  const text = String(buildWatchFile(watchKind, PATH, CREATED_AT).content);

  it('is a named track with elevations', () => {
    expect(text).toMatch(/<trk>\s*<name>Ridge Route<\/name>\s*<trkseg>\s*<trkpt .*<ele>2000/);
  });

  it('has at most 1,000 points', () => {
    expect(text.match(/<trkpt /g)?.length).toBeLessThanOrEqual(1000);
  });
});
