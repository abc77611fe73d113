import type { Viewport } from '@lodgepole/core/map/camera';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { describe, expect, it } from 'vitest';

import { buildPlace, buildTrail } from '../../../__tests__/support/catalogFixtures';
import { getExploreStore } from '../exploreStore';
import { EMPTY_FILTER_SELECTION } from '../trailFilters';

const HIKER = { lat: 39, lon: -120 };
const TRAIL = buildTrail();

function createExploreStore() {
  return getExploreStore(createTestServices());
}

function buildViewport(lat: number, lon: number): Viewport {
  return {
    center: { lat, lon },
    zoom: 12,
    bearingDeg: 0,
    bbox: [lon - 0.1, lat - 0.1, lon + 0.1, lat + 0.1],
  };
}

describe('the opening view', () => {
  it('moves to the first location', () => {
    const { getState } = createExploreStore();

    getState().openAtLocation(HIKER);

    expect(getState()).toMatchObject({ center: HIKER, cameraTarget: { center: HIKER } });
  });

  it('ignores a location that arrives after the hiker has moved the map', () => {
    const { getState } = createExploreStore();
    getState().followViewport(buildViewport(44, -110), null);

    getState().openAtLocation(HIKER);

    expect(getState().center).toEqual({ lat: 44, lon: -110 });
  });

  it('widens to hold the hiker and the nearest trail', () => {
    const { getState } = createExploreStore();
    getState().openAtLocation(HIKER);

    getState().frameOpeningTrail(TRAIL);

    expect(getState().cameraTarget).toEqual({ bbox: [-120.012, 38.988, -119.988, 39.045] });
  });

  it('stays on the hiker when the nearest trail is far away', () => {
    const { getState } = createExploreStore();
    getState().openAtLocation(HIKER);

    getState().frameOpeningTrail(buildTrail({ distanceM: 90_000 }));

    expect(getState().cameraTarget).toMatchObject({ center: HIKER });
  });

  it('does not widen after the hiker has moved the map', () => {
    const { getState } = createExploreStore();
    getState().openAtLocation(HIKER);
    getState().followViewport(buildViewport(39.01, -120), null);

    getState().frameOpeningTrail(TRAIL);

    expect(getState().cameraTarget).toMatchObject({ center: HIKER });
  });
});

describe('selection', () => {
  it('frames the trail of a card and keeps the center', () => {
    const { getState } = createExploreStore();
    getState().showLocation(HIKER);

    getState().selectCard(TRAIL);

    expect(getState()).toMatchObject({ center: HIKER, cameraTarget: { bbox: TRAIL.bbox } });
  });

  it.each([
    [true, null],
    [false, 'summit'],
  ])('for a tapped line with hasCard %s sets pinnedTrailId to %s', (hasCard, pinnedTrailId) => {
    const { getState } = createExploreStore();

    getState().selectLine('summit', { hasCard });

    expect(getState()).toMatchObject({ selectedTrailId: 'summit', pinnedTrailId });
  });

  it('keeps a chosen trail that is still in view after a pan', () => {
    const { getState } = createExploreStore();
    getState().selectCard(TRAIL);

    getState().followViewport(buildViewport(39.1, -120), TRAIL);

    expect(getState()).toMatchObject({ selectedTrailId: 'summit', pinnedTrailId: 'summit' });
  });

  it('drops a chosen trail that a pan has left behind', () => {
    const { getState } = createExploreStore();
    getState().showTrail(TRAIL);

    getState().followViewport(buildViewport(44, -110), TRAIL);

    expect(getState()).toMatchObject({ selectedTrailId: null, pinnedTrailId: null });
  });

  it('drops the pinned trail when the filters change', () => {
    const { getState } = createExploreStore();
    getState().showTrail(TRAIL);

    getState().setFilterSelection({ ...EMPTY_FILTER_SELECTION, difficulty: ['easy'] });

    expect(getState().pinnedTrailId).toBeNull();
  });

  it('lists the trails around a place', () => {
    const { getState } = createExploreStore();

    getState().showPlace(buildPlace({ lat: 37, lon: -119 }));

    expect(getState().center).toEqual({ lat: 37, lon: -119 });
  });
});
