import { describe, expect, it } from 'vitest';

import { buildLine, describeNetwork } from './support/network';

const RIDGE = buildLine('Ridge Trail', '0,0 0,2000');
const SECOND_SOURCE = { sourceRank: 1 };

describe('junctions', () => {
  it('splits two lines where they cross', () => {
    const network = describeNetwork([RIDGE, buildLine(null, '-500,1000 500,1000')]);

    expect(network).toMatchObject({ edgeCount: 4, componentCount: 1 });
  });

  it('joins a line that ends 20 m short of another', () => {
    const network = describeNetwork([RIDGE, buildLine(null, '500,1000 20,1000')]);

    expect(network).toMatchObject({ edgeCount: 3, componentCount: 1, totalLengthM: 2500 });
  });

  it('leaves a gap of 40 m open', () => {
    const network = describeNetwork([RIDGE, buildLine(null, '500,1000 40,1000')]);

    expect(network.componentCount).toBe(2);
  });

  it('trims a line that overshoots its junction', () => {
    const network = describeNetwork([RIDGE, buildLine(null, '500,1000 -15,1000')]);

    expect(network).toMatchObject({ edgeCount: 3, totalLengthM: 2500 });
  });

  it('counts the gap between two ends once', () => {
    const network = describeNetwork([RIDGE, buildLine(null, '0,2020 0,3000')]);

    expect(network).toMatchObject({ edgeCount: 2, componentCount: 1, totalLengthM: 3000 });
  });

  it('scales edges by the lengthFactor of their line', () => {
    const network = describeNetwork([buildLine(null, '0,0 0,1000', { lengthFactor: 1.2 })]);

    expect(network.totalLengthM).toBe(1200);
  });
});

describe('conflation', () => {
  it('keeps one line and one name of a trail that two sources name differently', () => {
    const network = describeNetwork([
      RIDGE,
      buildLine('Crest Trail', '30,0 -20,2000', SECOND_SOURCE),
    ]);

    expect(network).toMatchObject({ totalLengthM: 2000, names: ['Ridge Trail'] });
  });

  it('drops a namesake that strays 300 m from the better source', () => {
    const namesake = buildLine(
      'Ridge Trail',
      '10,0 10,700 300,1000 10,1300 10,2000',
      SECOND_SOURCE,
    );

    expect(describeNetwork([RIDGE, namesake]).totalLengthM).toBe(2000);
  });

  it('extends a trail by the part that only the second source has', () => {
    const network = describeNetwork([RIDGE, buildLine('Ridge Trail', '5,0 5,3000', SECOND_SOURCE)]);

    expect(network.hikes).toMatchObject([{ lineLengthM: 3000 }]);
  });

  it('names an unnamed path after its duplicate', () => {
    const duplicate = buildLine('Ridge Trail', '20,0 20,1200', {
      ...SECOND_SOURCE,
      trailNumber: '17E05',
    });

    const network = describeNetwork([buildLine(null, '0,0 0,2000'), duplicate]);

    expect(network.hikes).toMatchObject([
      { name: 'Ridge Trail', trailNumber: '17E05', lineLengthM: 1200 },
    ]);
  });

  it('connects a side trail to the line that replaced its main trail', () => {
    const network = describeNetwork([
      RIDGE,
      buildLine('Ridge Trail', '50,0 50,2000', SECOND_SOURCE),
      buildLine('Spring Trail', '50,1000 900,1000', SECOND_SOURCE),
    ]);

    expect(network).toMatchObject({ componentCount: 1, totalLengthM: 2900 });
  });

  it('keeps a trail of the second source that only crosses', () => {
    const crossing = buildLine('Spring Trail', '-100,1000 100,1000', SECOND_SOURCE);

    expect(describeNetwork([RIDGE, crossing]).totalLengthM).toBe(2200);
  });

  it('keeps two parallel trails of one source', () => {
    const network = describeNetwork([RIDGE, buildLine('Creek Trail', '35,0 35,2000')]);

    expect(network.totalLengthM).toBe(4000);
  });

  it('draws a stretch once where one source runs two trails over it', () => {
    const network = describeNetwork([buildLine('Pacific Crest Trail', '0,-3000 0,5000'), RIDGE]);

    expect(network).toMatchObject({
      totalLengthM: 8000,
      names: ['Pacific Crest Trail', 'Ridge Trail'],
    });
  });
});
