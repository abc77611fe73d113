import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import type { LatLon } from '../../geo/coordinates';
import { advanceEntryWarning, describeEntryWarning, type EntryWarningState } from '../entryWarning';
import { buildCells, FOREST, RANCH, toPoint, WATERSHED } from './testCells';

const CELLS = buildCells([
  [0, 200, null],
  [200, 1000, FOREST],
  [1000, 1300, RANCH],
  [1300, 1600, { ...RANCH, id: 'second-ranch' }],
  [1600, 2000, WATERSHED],
]);

const walkEast = (startM: number, endM: number) =>
  range(startM, endM, 7).map((eastM) => toPoint(eastM));

/** 5 km northward, winding from 10 m inside the ranch to 190 m away from it. */
const BOUNDARY_WALK = range(5000, 10_000, 7).map((northM) =>
  toPoint(910 + 100 * Math.sin(northM / 80), northM),
);

/** Stores the state as JSON between fixes, as the location task does. */
function collectWarnings(points: LatLon[], accuracyM = 8) {
  let storedState = '{}';
  return points.flatMap((point) => {
    const previousState = JSON.parse(storedState) as EntryWarningState;
    const { state, warning } = advanceEntryWarning(previousState, CELLS, { ...point, accuracyM });
    storedState = JSON.stringify(state);
    return warning ?? [];
  });
}

describe('advanceEntryWarning', () => {
  it('warns about 100 m before private land', () => {
    expect(collectWarnings(walkEast(500, 990))).toEqual([
      { access: 'private', parcel: RANCH, distanceM: expect.closeTo(94, 0) },
    ]);
  });

  it('warns once on a walk through several private parcels', () => {
    expect(collectWarnings(walkEast(500, 1450))).toHaveLength(1);
  });

  it('warns separately about closed land', () => {
    const warnings = collectWarnings(walkEast(500, 1900));

    expect(warnings.map(({ access }) => access)).toEqual(['private', 'closed']);
  });

  it('warns once on a walk along a boundary', () => {
    expect(collectWarnings(BOUNDARY_WALK)).toHaveLength(1);
  });

  it('warns again when the hiker leaves the boundary for the interior far beyond the warning', () => {
    const warnings = collectWarnings([...BOUNDARY_WALK, ...walkEast(950, 1200)]);

    expect(warnings.slice(1)).toMatchObject([{ distanceM: 0 }]);
  });

  it('warns again on a new approach from far away', () => {
    const approach = walkEast(500, 950);

    expect(collectWarnings([...approach, ...approach.toReversed(), ...approach])).toHaveLength(2);
  });

  it('warns once when the hike starts on private land', () => {
    expect(collectWarnings(walkEast(1100, 1400))).toMatchObject([{ distanceM: 0 }]);
  });

  it('does not warn about land without a record', () => {
    expect(collectWarnings(walkEast(10, 600))).toEqual([]);
  });

  it('ignores inaccurate fixes', () => {
    expect(collectWarnings(walkEast(500, 1200), 400)).toEqual([]);
  });
});

describe('describeEntryWarning', () => {
  it('names the closed unit and its distance', () => {
    const wording = describeEntryWarning(
      { access: 'closed', parcel: WATERSHED, distanceM: 92 },
      'imperial',
    );

    expect(wording.detail).toContain('Test Watershed begins about 300 ft from you.');
  });
});
