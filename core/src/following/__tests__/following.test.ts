import { addNoise } from '@lodgepole/dev/tracks/gpsNoise';
import { type Leg, offsetCoordinate, simulateLegs } from '@lodgepole/dev/tracks/simulateTrack';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { toPosition } from '../../geo/coordinates';
import { buildTrack } from '../../track/buildTrack';
import type { Fix } from '../../track/fix';
import type { Course } from '../course';
import { INITIAL_FOLLOWING, updateFollowing } from '../following';
import { getRemaining } from '../remaining';
import { buildWayBack } from '../wayBack';

function buildCourse(routeType: Course['routeType'], offsetsM: [number, number][]): Course {
  const positions = offsetsM.map(([eastM, northM]) => toPosition(offsetCoordinate(eastM, northM)));
  return { name: 'Test course', trailId: null, routeType, positions, elevationProfile: [] };
}

/** 1 km north with 200 m of climb, and back. */
const OUT_AND_BACK: Course = {
  ...buildCourse('out_and_back', [
    [0, 0],
    [0, 1000],
    [0, 0],
  ]),
  elevationProfile: range(0, 2001, 10).map((distanceM) => ({
    distanceM,
    elevationM: 2200 - Math.abs(distanceM - 1000) / 5,
  })),
};
const LOOP = buildCourse('loop', [
  [0, 0],
  [0, 500],
  [500, 500],
  [500, 0],
  [0, 0],
]);

function buildLeg(eastM: number, northM: number): Leg {
  return { durationS: Math.hypot(eastM, northM), eastM, northM };
}

function followFixes(course: Course, fixes: Fix[]) {
  return fixes.reduce(
    (following, fix) => updateFollowing(course, following, fix),
    INITIAL_FOLLOWING,
  );
}

function getRemainingAfter(course: Course, legs: Leg[]) {
  const fixes = addNoise(simulateLegs(legs), { seed: 1, deviationM: 3, correlationTimeS: 20 });
  const { position } = followFixes(course, fixes);
  return position && getRemaining(course, position);
}

describe('remaining distance and climb', () => {
  it.each([
    {
      name: 'on the way up',
      legs: [buildLeg(0, 400)],
      goal: 'turnaround',
      distanceM: 600,
      climbM: 120,
    },
    {
      name: 'on the way down',
      legs: [buildLeg(0, 1000), buildLeg(0, -300)],
      goal: 'finish',
      distanceM: 700,
      climbM: 0,
    },
    {
      name: 'after turning back early',
      legs: [buildLeg(0, 600), buildLeg(0, -200)],
      goal: 'finish',
      distanceM: 400,
      climbM: 0,
    },
  ])('leads to the $goal $name', ({ legs, goal, distanceM, climbM }) => {
    expect(getRemainingAfter(OUT_AND_BACK, legs)).toEqual({
      goal,
      distanceM: expect.closeTo(distanceM, -1.5),
      climbM: expect.closeTo(climbM, -1),
    });
  });

  it.each([
    { name: 'as drawn', leg: buildLeg(0, 300) },
    { name: 'in reverse', leg: buildLeg(300, 0) },
  ])('measures the rest of a loop that is walked $name', ({ leg }) => {
    expect(getRemainingAfter(LOOP, [leg])).toEqual({
      goal: 'finish',
      distanceM: expect.closeTo(1700, -1.5),
      climbM: null,
    });
  });

  it('measures the way back with the descent turned into a climb', () => {
    const points = simulateLegs([{ ...buildLeg(0, 500), riseM: -100 }]);
    const wayBack = buildWayBack(buildTrack(points).segments.flat());

    const { position } = followFixes(wayBack, points.slice(-1));

    expect(position && getRemaining(wayBack, position)).toMatchObject({
      distanceM: expect.closeTo(500, 0),
      climbM: expect.closeTo(100, -1),
    });
  });
});

describe('off route', () => {
  it.each([
    { name: 'after 40 s beyond 50 m', legs: [buildLeg(0, 200), buildLeg(90, 0)], isOffRoute: true },
    {
      name: 'after 20 s beyond 50 m',
      legs: [buildLeg(0, 200), buildLeg(70, 0)],
      isOffRoute: false,
    },
    {
      name: 'back at 45 m',
      legs: [buildLeg(0, 200), buildLeg(90, 0), buildLeg(-45, 0)],
      isOffRoute: true,
    },
    {
      name: 'back on the course',
      legs: [buildLeg(0, 200), buildLeg(90, 0), buildLeg(-90, 0)],
      isOffRoute: false,
    },
  ])('is $isOffRoute $name', ({ legs, isOffRoute }) => {
    expect(followFixes(OUT_AND_BACK, simulateLegs(legs)).isOffRoute).toBe(isOffRoute);
  });

  it('is false until the hiker has reached the course', () => {
    const distantCourse = buildCourse('point_to_point', [
      [500, 0],
      [1500, 0],
    ]);

    expect(followFixes(distantCourse, simulateLegs([buildLeg(200, 0)])).isOffRoute).toBe(false);
  });
});
