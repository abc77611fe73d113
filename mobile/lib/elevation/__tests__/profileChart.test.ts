import { formatElevation } from '@lodgepole/core/units/length';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildProfileChart, getGridElevationsM } from '../profileChart';

function buildProfile(elevationsM: number[]) {
  return elevationsM.map((elevationM, index) => ({ distanceM: index * 10, elevationM }));
}

describe('buildProfileChart', () => {
  const longProfile = buildProfile(range(100_000).map((index) => 2000 + Math.sin(index)));

  it.each([[[]], [[2000]]])('returns null for the elevations %j', (elevationsM) => {
    expect(buildProfileChart(buildProfile(elevationsM))).toBeNull();
  });

  it('reduces 100,000 points to about 400', () => {
    expect(buildProfileChart(longProfile).points.length).toBeLessThanOrEqual(402);
  });

  it('keeps both ends of a long profile', () => {
    const { points } = buildProfileChart(longProfile);

    expect([points[0], points.at(-1)]).toEqual([longProfile[0], longProfile.at(-1)]);
  });

  it('keeps a summit that is one point wide', () => {
    const profile = longProfile.with(54_321, { distanceM: 543_210, elevationM: 3000 });

    expect(buildProfileChart(profile).maxElevationM).toBe(3000);
  });

  it('does not stretch a nearly level profile to the full height', () => {
    expect(buildProfileChart(buildProfile([2000, 2003])).spanM).toBeGreaterThan(100);
  });
});

describe('getGridElevationsM', () => {
  it.each([
    ['imperial', [1960, 2965], ['7,000 ft', '8,000 ft', '9,000 ft']],
    ['metric', [1960, 2965], ['2,000 m', '2,500 m']],
    ['metric', [-80, -20], ['-50 m', '0 m']],
  ] as const)('gives round %s elevations within %j', (units, elevationsM, expected) => {
    const chart = buildProfileChart(buildProfile([...elevationsM]));

    const labels = getGridElevationsM(chart, units).map((value) => formatElevation(value, units));

    expect(labels).toEqual(expected);
  });
});
