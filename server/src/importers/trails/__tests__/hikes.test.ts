import { describe, expect, it } from 'vitest';

import { buildAccess, buildLine, describeNetwork } from './support/network';

const VALLEY = buildLine('Valley Trail', '0,0 0,5000');
const SUMMIT = buildLine('Summit Trail', '0,3000 400,3000');
const TRAILHEAD = buildAccess('trailhead', [0, 0]);

describe('named trails', () => {
  it('joins connected segments of one name', () => {
    const { hikes } = describeNetwork([VALLEY, buildLine('Valley Trail', '0,6000 0,5000')]);

    expect(hikes).toMatchObject([{ lineLengthM: 6000 }]);
  });

  it('keeps namesakes apart across a gap', () => {
    const { hikes } = describeNetwork([VALLEY, buildLine('Valley Trail', '0,5100 0,6000')]);

    expect(hikes).toMatchObject([{ lineLengthM: 5000 }, { lineLengthM: 900 }]);
  });

  it('does not list a short piece that a gap cuts off', () => {
    const { hikes } = describeNetwork([VALLEY, buildLine('Valley Trail', '0,5100 0,5300')]);

    expect(hikes).toMatchObject([{ lineLengthM: 5000 }]);
  });

  it('joins two pieces over a stretch that bears another name', () => {
    const network = describeNetwork([
      VALLEY,
      buildLine('Crest Trail', '-2000,5000 2000,5000'),
      buildLine('Valley Trail', '300,5000 300,6000'),
    ]);

    expect(network.findHike('Valley Trail')?.lineLengthM).toBe(6300);
  });

  it('follows the longest branch of a fork', () => {
    const { hikes } = describeNetwork([VALLEY, buildLine('Valley Trail', '0,4500 1500,4500')]);

    expect(hikes).toMatchObject([{ lineLengthM: 6000 }]);
  });

  it.each([
    { description: 'an unnamed path', line: buildLine(null, '0,0 0,5000') },
    { description: 'a fragment', line: buildLine('Valley Trail', '0,0 0,40') },
  ])('keeps $description in the graph only', ({ line }) => {
    expect(describeNetwork([line])).toMatchObject({ edgeCount: 1, hikes: [] });
  });

  it('does not list a route that only a scramble leads to', () => {
    const { names } = describeNetwork([
      buildLine(null, '0,0 0,500', { kind: 'scramble' }),
      buildLine('The Caverns', '0,500 0,700'),
    ]);

    expect(names).toEqual([]);
  });
});

describe('approach', () => {
  it('starts the line at the trailhead end', () => {
    const { hikes } = describeNetwork([VALLEY], [buildAccess('road', [0, 5000])]);

    expect(hikes).toMatchObject([{ start: [0, 5000], hasTrailhead: true, viaNames: [] }]);
  });

  it('leads to a backcountry trail from the trailhead', () => {
    const network = describeNetwork([VALLEY, SUMMIT], [TRAILHEAD]);

    expect(network.findHike('Summit Trail')).toMatchObject({
      start: [0, 0],
      lineLengthM: 3400,
      viaNames: ['Valley Trail'],
    });
  });

  it('takes the shorter of two approaches', () => {
    const network = describeNetwork([VALLEY, SUMMIT], [TRAILHEAD, buildAccess('road', [0, 5000])]);

    expect(network.findHike('Summit Trail')?.start).toEqual([0, 5000]);
  });

  it('prefers a trailhead to a service road that is 1 km nearer', () => {
    const network = describeNetwork(
      [VALLEY, SUMMIT],
      [TRAILHEAD, buildAccess('service_road', [0, 1000])],
    );

    expect(network.findHike('Summit Trail')?.start).toEqual([0, 0]);
  });

  it.each([
    { kind: 'path', points: '0,3000 -2000,3000', roadEastM: -2000 },
    { kind: 'scramble', points: '0,3000 -300,3000', roadEastM: -300 },
  ] as const)('passes up a shortcut by an unnamed $kind', ({ kind, points, roadEastM }) => {
    const network = describeNetwork(
      [VALLEY, SUMMIT, buildLine(null, points, { kind })],
      [TRAILHEAD, buildAccess('road', [roadEastM, 3000])],
    );

    expect(network.findHike('Summit Trail')?.start).toEqual([0, 0]);
  });

  it('prefers the approach that bears the name of the trail', () => {
    const network = describeNetwork(
      [
        buildLine('Valley / Summit Trail', '0,0 0,5000'),
        SUMMIT,
        buildLine('Camp Trail', '0,2000 -900,2000'),
      ],
      [TRAILHEAD, buildAccess('parking', [-900, 2000])],
    );

    expect(network.findHike('Summit Trail')?.viaNames).toEqual(['Valley / Summit Trail']);
  });

  it('covers the trail alone when the approach exceeds 15 km', () => {
    const network = describeNetwork(
      [buildLine('Valley Trail', '0,-13000 0,5000'), SUMMIT],
      [buildAccess('trailhead', [0, -13_000])],
    );

    expect(network.findHike('Summit Trail')).toMatchObject({
      lineLengthM: 400,
      hasTrailhead: false,
    });
  });

  it('covers the trail alone where there is no road data', () => {
    const network = describeNetwork([VALLEY, { ...SUMMIT, hasRoadData: false }], [TRAILHEAD]);

    expect(network.findHike('Summit Trail')).toMatchObject({
      lineLengthM: 400,
      hasTrailhead: false,
    });
  });

  it('walks the approach to a loop both ways', () => {
    const loop = buildLine('Lake Trail', '500,6000 -500,6000 -500,5000 500,5000 500,6000');

    const network = describeNetwork([VALLEY, loop], [TRAILHEAD]);

    expect(network.findHike('Lake Trail')).toMatchObject({
      routeType: 'loop',
      start: [0, 0],
      lineLengthM: 14_000,
    });
  });
});

describe('route type', () => {
  it.each([
    { shape: 'a ring', points: '0,0 0,500 500,500 500,0 0,0', lineLengthM: 2000 },
    { shape: 'a ring with a 10 m gap', points: '0,0 0,500 500,500 500,0 10,0', lineLengthM: 2000 },
    { shape: 'a ring on a stem', points: '0,0 0,800 500,800 500,300 0,300', lineLengthM: 2600 },
  ])('is a loop for $shape', ({ points, lineLengthM }) => {
    const { hikes } = describeNetwork([buildLine('Lake Trail', points)], [TRAILHEAD]);

    expect(hikes).toMatchObject([{ routeType: 'loop', lineLengthM }]);
  });

  it('is a loop for a trail of that name that another trail closes', () => {
    const arc = buildLine('Meadow Loop', '0,0 500,0 500,500 0,500');

    const network = describeNetwork([VALLEY, arc], [TRAILHEAD]);

    expect(network.findHike('Meadow Loop')).toMatchObject({ routeType: 'loop', lineLengthM: 2000 });
  });

  it('is out and back for a dead end', () => {
    expect(describeNetwork([VALLEY], [TRAILHEAD]).hikes).toMatchObject([
      { routeType: 'out_and_back' },
    ]);
  });

  it('is out and back when only a short path continues', () => {
    const { hikes } = describeNetwork([VALLEY, buildLine(null, '0,5000 200,5000')], [TRAILHEAD]);

    expect(hikes).toMatchObject([{ routeType: 'out_and_back' }]);
  });

  it('is point to point between two roads', () => {
    const { hikes } = describeNetwork([VALLEY], [TRAILHEAD, buildAccess('road', [0, 5000])]);

    expect(hikes).toMatchObject([{ routeType: 'point_to_point' }]);
  });

  it('is point to point up to a through trail', () => {
    const { hikes } = describeNetwork(
      [VALLEY, buildLine(null, '-2000,5000 2000,5000')],
      [TRAILHEAD],
    );

    expect(hikes).toMatchObject([{ routeType: 'point_to_point' }]);
  });

  it('is point to point for a long-distance trail', () => {
    const { hikes } = describeNetwork([buildLine('Crest Trail', '0,0 0,60000')]);

    expect(hikes).toMatchObject([{ routeType: 'point_to_point' }]);
  });
});
