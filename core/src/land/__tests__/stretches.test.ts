import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { toPosition } from '../../geo/coordinates';
import { listLandStretches } from '../stretches';
import { listStretchWarnings } from '../stretchWarnings';
import { createCellReader, FOREST, PARK, RANCH, type Strip, toPoint, WATERSHED } from './testCells';

const INHOLDING: Strip[] = [
  [0, 1200, FOREST],
  [1200, 1400, RANCH],
  [1400, 3000, FOREST],
];

function listStretches(strips: Strip[], eastingsM: number[]) {
  const positions = eastingsM.map((eastM) => toPosition(toPoint(eastM)));
  return listLandStretches(createCellReader(strips), positions);
}

/** Each stretch as its parcel id or status, and where it ends. */
async function summarizeStretches(strips: Strip[], eastingsM: number[]) {
  const stretches = await listStretches(strips, eastingsM);
  return stretches.map(({ parcel, status, endM }) => `${parcel?.id ?? status} ${Math.round(endM)}`);
}

describe('listLandStretches', () => {
  it('finds an inholding between two distant vertices', async () => {
    expect(await summarizeStretches(INHOLDING, [0, 2500])).toEqual([
      'forest 1200',
      'ranch 1400',
      'forest 2500',
    ]);
  });

  it('gives the same stretches for a line of many short segments', async () => {
    expect(await summarizeStretches(INHOLDING, range(0, 2501, 5))).toEqual(
      await summarizeStretches(INHOLDING, [0, 2500]),
    );
  });

  it('lists a parcel again each time that the line returns to it', async () => {
    expect(await summarizeStretches(INHOLDING, [1100, 1500, 1500, 1300])).toEqual([
      'forest 100',
      'ranch 300',
      'forest 500',
      'ranch 600',
    ]);
  });

  it.each([
    ['a 30 m gap', 530, null],
    ['a 3 m private sliver', 503, RANCH],
  ])('absorbs %s between two public parcels', async (_title, endM, parcel) => {
    const strips: Strip[] = [
      [0, 500, FOREST],
      [500, endM, parcel],
      [endM, 1000, PARK],
    ];

    expect(await summarizeStretches(strips, [0, 900])).toEqual([`forest ${endM}`, 'park 900']);
  });

  it.each([
    ['no_record', 580, null],
    ['private', 510, RANCH],
    ['closed', 510, WATERSHED],
  ])('warns about a %s stretch that is longer than a sliver', async (warning, endM, parcel) => {
    const strips: Strip[] = [
      [0, 500, FOREST],
      [500, endM, parcel],
      [endM, 1000, PARK],
    ];

    const stretches = await listStretches(strips, [0, 900]);

    expect(stretches.map((stretch) => stretch.warning)).toEqual([null, warning, null]);
  });

  it('keeps a short gap that borders private land', async () => {
    const strips: Strip[] = [
      [0, 500, FOREST],
      [500, 520, null],
      [520, 1000, RANCH],
    ];

    expect(await summarizeStretches(strips, [0, 900])).toContain('no_record 520');
  });

  it('reports the part beyond the data as no_data', async () => {
    expect(await summarizeStretches([[0, 1000, FOREST]], [0, 1500])).toEqual([
      'forest 1000',
      'no_data 1500',
    ]);
  });
});

describe('listStretchWarnings', () => {
  it('adds up the stretches of one kind', async () => {
    const stretches = await listStretches(INHOLDING, [0, 2500, 0]);

    expect(listStretchWarnings(stretches, 'metric')).toMatchObject([
      { kind: 'private', headline: 'Crosses 400 m of private land' },
    ]);
  });
});
