import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import {
  buildCells,
  buildParcel,
  FOREST,
  RANCH,
  toPoint,
  WATERSHED,
} from '@lodgepole/core/land/__tests__/testCells';
import type { Fix } from '@lodgepole/core/track/fix';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { buildTrail } from '../../../__tests__/support/catalogFixtures';
import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import { startRecording } from '../../../__tests__/support/recordingPhone';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { cacheEntitlement } from '../../../lib/billing/entitlementStore';
import { getCatalogVersionStore } from '../../../lib/catalog/catalogVersion';
import { getLandLayerStore } from '../../../lib/land/landLayerStore';
import { getLandProvider } from '../../../lib/land/landProvider';
import { useMapInspector } from '../../../lib/layers/useMapInspector';
import { requestPermission } from '../../../lib/permissions/usePermission';
import { LayeredMap } from '../../layers/LayeredMap';
import { MapLayersSheet } from '../../layers/MapLayersSheet';
import { CurrentLandBadge } from '../CurrentLandBadge';
import { LandCard } from '../LandCard';
import { RouteLandSection, TrailLandSection } from '../LandSection';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/land/landProvider');

const CELLS = buildCells([
  [0, 1000, FOREST],
  [1000, 1500, RANCH],
  [1500, 3000, null],
  [3000, 4000, FOREST],
  [4000, 5000, buildParcel({ id: 'trust', ownerClass: 'state', access: 'unknown' })],
]);
const NO_RECORD = {
  status: 'no_record',
  parcel: null,
  designations: [],
  boundaryDistanceM: 125,
  outline: null,
};
const LAND_CARD = (
  <LandCard
    selection={{ layer: 'land', coordinate: toPoint(500), trailId: null }}
    bottomInset={0}
    onClose={noop}
    onHeightChange={noop}
  />
);

const provider = {
  readCells: async () => CELLS,
  lookUpPoint: jest.fn(),
  listTrailStretches: jest.fn(),
  getCoverage: jest.fn(),
};

async function renderOnPro(element: ReactElement, services = createTestServices()) {
  await cacheEntitlement(services, { tier: 'pro', activeUntil: null });
  await requestPermission(services.location.foregroundPermission);
  await getLandLayerStore(services).hydration;
  getLandLayerStore(services).setState({ isOn: true });
  return renderWithServices(element, services);
}

function buildFix(eastM: number) {
  return { ...toPoint(eastM), accuracyM: 10, altM: null, timeMs: Date.now() };
}

function TestMap({ zoom = 13, userLocation = null }: { zoom?: number; userLocation?: Fix | null }) {
  return (
    <LayeredMap
      ref={useRef(null)}
      inspector={useMapInspector()}
      userLocation={userLocation}
      initialCamera={{ center: toPoint(500), zoom }}
    />
  );
}

function buildRoute(distanceM: number) {
  const coordinates = [toPoint(100), toPoint(100 + distanceM)].map(({ lon, lat }) => [lon, lat]);
  return { id: 'route', stops: [], distanceM, geometry: { type: 'LineString', coordinates } };
}

beforeEach(() => {
  jest.mocked(getLandProvider).mockReturnValue(provider);
  provider.getCoverage.mockResolvedValue('full');
});

describe('the layer', () => {
  it('opens the Paywall on the free tier', async () => {
    await renderWithServices(<MapLayersSheet onClose={noop} />);

    await userEvent.press(screen.getByText('Land ownership'));

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/paywall',
      params: { feature: 'landOwnership' },
    });
  });

  it('keeps the chosen view after a restart', async () => {
    const services = await renderOnPro(<MapLayersSheet onClose={noop} />);
    await userEvent.press(screen.getByText('Public or private'));

    const store = getLandLayerStore(createTestServices(services));
    await store.hydration;

    expect(store.getState().colorBy).toBe('access');
  });

  it.each([
    ['pro', true],
    ['free', false],
  ])('after a change to the %s tier, is drawn: %s', async (tier, isExpected) => {
    const services = await renderOnPro(<TestMap />);
    await layOutMaps();

    await act(async () => {
      getCatalogVersionStore(services).setState({ version: { dataVersion: 'v1', credits: [] } });
      await cacheEntitlement(services, { tier, activeUntil: null });
    });

    const { sources } = services.mapView.store.getState().props.mapStyle;
    expect('land@server' in sources).toBe(isExpected);
  });

  it.each([
    ['No land data for this area', 13, async () => 'none'],
    ['No land data in gray areas', 13, async () => 'partial'],
    ['Loading land data…', 13, () => new Promise(noop)],
    ['Couldn’t load land data', 13, () => Promise.reject(new Error('no response'))],
    ['Zoom in to see land', 4, async () => 'full'],
  ])('shows the badge "%s"', async (expectedText, zoom, getCoverage) => {
    provider.getCoverage.mockImplementation(getCoverage);

    await renderOnPro(<TestMap zoom={zoom} />);
    await layOutMaps();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the card', () => {
  it.each([
    ['Open to the public', FOREST],
    ['Generally open', buildParcel({ isAccessInferred: true })],
    ['Closed to the public', WATERSHED],
    ['Private property', RANCH],
    ['Test data, 2026. Boundaries are approximate.', FOREST],
  ])('says "%s"', async (expectedText, parcel) => {
    provider.lookUpPoint.mockResolvedValue({ ...NO_RECORD, status: 'parcel', parcel });

    await renderOnPro(LAND_CARD);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['no_record', 'No public record: may be private'],
    ['no_data', 'No land data for this area'],
  ])('describes the status %s as "%s"', async (status, expectedText) => {
    provider.lookUpPoint.mockResolvedValue({ ...NO_RECORD, status });

    await renderOnPro(LAND_CARD);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names the wilderness in its heading', async () => {
    const designations = [{ kind: 'wilderness', name: 'Storm Wilderness', manager: 'USFS' }];
    provider.lookUpPoint.mockResolvedValue({
      ...NO_RECORD,
      status: 'parcel',
      parcel: FOREST,
      designations,
    });

    await renderOnPro(LAND_CARD);

    expect(await screen.findByText('In Storm Wilderness')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    provider.lookUpPoint
      .mockResolvedValue(NO_RECORD)
      .mockRejectedValueOnce(new Error('no response'));
    await renderOnPro(LAND_CARD);

    await userEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByLabelText('To the boundary: 410 ft')).toBeOnTheScreen();
  });
});

describe('the current land', () => {
  it.each([
    [500, 'You’re on Forest Service land'],
    [940, 'Private land 200 ft away'],
    [1250, 'You’re on private land'],
    [2000, 'No public record: may be private'],
    [3005, 'Near a boundary'],
    [4500, 'Access unknown'],
  ])('at %i m east reads "%s"', async (eastM, expectedText) => {
    await renderOnPro(
      <CurrentLandBadge fix={{ ...toPoint(eastM), accuracyM: 10 }} onPress={noop} />,
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('gives the age of an old fix', async () => {
    await renderOnPro(
      <CurrentLandBadge fix={{ ...toPoint(500), accuracyM: 10, timeMs: 0 }} onPress={noop} />,
    );

    expect(await screen.findByText(/^Last GPS fix/)).toBeOnTheScreen();
  });
});

describe('the current land badge on a map', () => {
  const BADGE_TEXT = 'You’re on Forest Service land';

  async function renderMapWithHiker(services: FakeServices) {
    await cacheEntitlement(services, { tier: 'pro', activeUntil: null });
    await renderWithServices(<TestMap userLocation={buildFix(500)} />, services);
    await layOutMaps();
    await screen.findByText(BADGE_TEXT);
  }

  async function panAwayFromHiker({ mapView }: FakeServices) {
    const camera = { center: toPoint(15_000), zoom: 13, bearingDeg: 0 };
    await act(async () => mapView.store.getState().props?.onCameraIdle(camera));
  }

  it('hides when the hiker is out of view', async () => {
    const services = createTestServices();
    await renderMapWithHiker(services);

    await panAwayFromHiker(services);

    expect(screen.queryByText(BADGE_TEXT)).toBeNull();
  });

  it('stays during a hike when the hiker is out of view', async () => {
    const { services } = await startRecording();
    await renderMapWithHiker(services);

    await panAwayFromHiker(services);

    expect(screen.getByText(BADGE_TEXT)).toBeOnTheScreen();
  });

  it('says that the warnings are off when the tier lapses during a hike', async () => {
    const { services } = await startRecording();
    await renderOnPro(<CurrentLandBadge fix={buildFix(500)} onPress={noop} />, services);
    await act(() => services.location.emitFixes([buildFix(500)]));

    await act(() => cacheEntitlement(services, { tier: 'free', activeUntil: null }));

    expect(screen.getByText('Private land warnings are off')).toBeOnTheScreen();
  });
});

describe('the land along a line', () => {
  it('is locked on the free tier', async () => {
    await renderWithServices(<TrailLandSection trail={buildTrail()} />);

    expect(screen.getByLabelText('Needs Pro')).toBeOnTheScreen();
  });

  it('says when it could not be checked', async () => {
    provider.listTrailStretches.mockRejectedValue(new Error('no response'));

    await renderOnPro(<TrailLandSection trail={buildTrail()} />);

    expect(await screen.findByText('Couldn’t check the land')).toBeOnTheScreen();
  });

  it.each([
    [800, 'Stays on land that is generally open'],
    [3500, 'Crosses 0.3 mi of private land'],
    [3500, 'Crosses 0.9 mi of land with no public record'],
    [3500, 'Private property · after 0.6 mi'],
    [500_000, 'This route is too long to check'],
  ])('for a route of %i m says "%s"', async (distanceM, expectedText) => {
    await renderOnPro(<RouteLandSection route={buildRoute(distanceM)} />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
