import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import { RIDGE_COURSE, startRecording } from '../../../__tests__/support/recordingPhone';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { insertSavedRegion } from '../../../__tests__/support/savedRegions';
import { requestApi } from '../../../lib/api/apiClient';
import { getCatalogVersionStore } from '../../../lib/catalog/catalogVersion';
import { createDownload } from '../../../lib/regions/region';
import { insertRegion, listRegions } from '../../../lib/regions/regionStore';
import { getExploreStore } from '../../../lib/trails/exploreStore';
import { TopoMap } from '../../map/TopoMap';
import { AddRegionScreen } from '../AddRegionScreen';
import { RegionsSection } from '../RegionsSection';
import { SaveMapButton } from '../SaveMapButton';
import { SaveMapOffer } from '../SaveMapOffer';
import { SaveMapRow } from '../SaveMapRow';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/api/apiClient');

const BBOX = [-120.3, 38.8, -120, 39];
const TRAIL_BBOX = [-120.2, 38.9, -120.1, 38.95];
const INSIDE_POINT = { lat: 38.9, lon: -120.1 };
const OUTSIDE_POINT = { lat: 37.7, lon: -119.6 };
const ESTIMATE = {
  sizeBytes: 24e6,
  suggestedName: 'Desolation Wilderness',
  basemapCoverage: 'full',
  terrainCoverage: 'full',
};

/** Every other request stays pending. */
function serveEstimate(overrides = {}) {
  jest
    .mocked(requestApi)
    .mockImplementation((_services, { path }) =>
      path === '/regions/estimate'
        ? Promise.resolve({ ...ESTIMATE, ...overrides })
        : new Promise(noop),
    );
}

async function renderWithSavedRegion(element: ReactElement) {
  const services = createTestServices();
  await insertSavedRegion(services, { name: 'Tahoe', bounds: BBOX });
  return renderWithServices(element, services);
}

beforeEach(() => {
  // Jest's preset reports 200% text, at which a region has no thumbnail.
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  serveEstimate();
});

describe('the region list', () => {
  async function renderSavedList() {
    const services = await renderWithSavedRegion(<RegionsSection />);
    await screen.findByTestId('map-snapshot', { includeHiddenElements: true });
    return services;
  }

  it.each([
    [{ isPaused: true }, 'Paused at 11 of 18 MB', 'Resume Tahoe'],
    [{ failureCause: 'checksum' }, 'The download arrived damaged', 'Retry Tahoe'],
    [{ failureCause: 'storage' }, 'Free up 57 MB on your phone', 'Retry Tahoe'],
    [{}, 'Preparing map · 0%', 'Pause Tahoe'],
  ])('shows a download with %j as "%s"', async (overrides, statusText, buttonName) => {
    const services = createTestServices();
    services.files.store.setState({ capacityBytes: 150e6 });
    const files = [{ name: 'basemap', sizeBytes: 18e6, md5: '0' }];
    const download = { ...createDownload('all'), files, downloadedBytes: 11e6, ...overrides };
    insertRegion(services, { id: 'tahoe', name: 'Tahoe', bbox: BBOX, pack: null, download });

    await renderWithServices(<RegionsSection />, services);

    expect(screen.getByText(statusText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  });

  it('offers an update when the server has a newer dataVersion', async () => {
    const services = await renderSavedList();
    const version = { dataVersion: 'v2', trailCount: 0, credits: [] };

    await act(async () => void getCatalogVersionStore(services).setState({ version }));

    expect(screen.getByRole('button', { name: 'Update Tahoe' })).toBeOnTheScreen();
  });

  it('renames a region', async () => {
    const services = await renderSavedList();
    await userEvent.press(screen.getByText('Tahoe'));
    await userEvent.press(screen.getByText('Rename'));

    await fireEventAsync.changeText(screen.getByLabelText('Region name'), ' West  shore ');

    expect(listRegions(createTestServices(services))).toMatchObject([{ name: 'West shore' }]);
  });

  it.each([
    ['Delete region', 0],
    ['Keep region', 1],
  ])('after "%s" has %i regions', async (buttonName, expectedCount) => {
    const services = await renderSavedList();
    await userEvent.press(screen.getByText('Tahoe'));
    await userEvent.press(screen.getByText('Delete'));

    await userEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(listRegions(services)).toHaveLength(expectedCount);
  });
});

describe('Add region', () => {
  async function renderAddRegion({ capacityBytes = 32e9, center = INSIDE_POINT } = {}) {
    const services = createTestServices();
    services.files.store.setState({ capacityBytes });
    getExploreStore(services).setState({ center });
    await renderWithServices(<AddRegionScreen />, services);
    await fireEventAsync(screen.getByTestId('add-region-panel'), 'layout', {
      nativeEvent: { layout: { height: 300 } },
    });
    await layOutMaps();
    return services;
  }

  it('queues the selection under the suggested name', async () => {
    const services = await renderAddRegion();
    await screen.findByLabelText('Estimated size: 24 MB');

    await userEvent.press(screen.getByRole('button', { name: 'Download' }));

    expect(listRegions(services)).toMatchObject([{ name: 'Desolation Wilderness' }]);
  });

  it('says before the download that the area has no terrain', async () => {
    serveEstimate({ terrainCoverage: 'none' });

    await renderAddRegion();

    expect(await screen.findByText('It has no contours or hill shading.')).toBeOnTheScreen();
  });

  it.each([
    [{ capacityBytes: 150e6 }, 'Free up 74 MB on your phone'],
    [{ center: null }, 'This area is too large'],
  ])('with %j blocks the download with "%s"', async (options, expectedTitle) => {
    await renderAddRegion(options);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });
});

describe('Save map', () => {
  const row = <SaveMapRow name="Summit Trail" bbox={TRAIL_BBOX} />;

  it('queues a region named after the trail', async () => {
    const services = await renderWithServices(row);
    await screen.findByText('About 24 MB');

    await userEvent.press(screen.getByRole('button', { name: 'Save map' }));

    expect(listRegions(services)).toMatchObject([{ name: 'Summit Trail' }]);
  });

  it('says that the map of a trail in a region is saved', async () => {
    await renderWithSavedRegion(row);

    expect(screen.getByText('Map saved')).toBeOnTheScreen();
  });

  it('opens the Paywall at the free limit', async () => {
    const services = createTestServices();
    await insertSavedRegion(services, { name: 'Zion', bounds: [-113.2, 37.1, -112.8, 37.5] });
    await insertSavedRegion(services, { name: 'Acadia', bounds: [-68.5, 44.2, -68.1, 44.5] });
    await renderWithServices(row, services);
    await screen.findByText('About 24 MB');

    await userEvent.press(screen.getByRole('button', { name: 'Save map' }));

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/paywall',
      params: { feature: 'unlimitedRegions' },
    });
  });
});

describe('Save map in the action bar', () => {
  const button = <SaveMapButton name="Summit Trail" bbox={TRAIL_BBOX} />;

  it('shows the progress of the download that it starts', async () => {
    await renderWithServices(button);

    await userEvent.press(await screen.findByLabelText('Save map, about 24 MB'));

    expect(await screen.findByRole('button', { name: 'Saving 0%' })).toBeOnTheScreen();
  });

  it('asks before saving an area that has no terrain', async () => {
    serveEstimate({ terrainCoverage: 'none' });
    const services = await renderWithServices(button);

    await userEvent.press(await screen.findByLabelText('Save map, about 24 MB'));

    expect(screen.getByText('It has no contours or hill shading.')).toBeOnTheScreen();
    expect(listRegions(services)).toEqual([]);
  });
});

describe('the offer at the start of a hike', () => {
  async function renderOffer() {
    const { services, hiker } = await startRecording(RIDGE_COURSE);
    await renderWithServices(<SaveMapOffer />, services);
    await act(() => hiker.walk(10));
    await screen.findByText('About 24 MB');
    return hiker;
  }

  it('closes on "Not now"', async () => {
    await renderOffer();

    await userEvent.press(screen.getByRole('button', { name: 'Not now' }));

    expect(screen.queryByText('Save map')).toBeNull();
  });

  it('closes by itself after three minutes', async () => {
    const hiker = await renderOffer();

    await act(() => hiker.standStill(180));

    expect(screen.queryByText('Save map')).toBeNull();
  });
});

it.each([
  ['shows offline outside a region', false, OUTSIDE_POINT, 1],
  ['is hidden offline inside a region', false, INSIDE_POINT, 0],
  ['is hidden online outside a region', true, OUTSIDE_POINT, 0],
])('the "Not downloaded" badge %s', async (_description, isOnline, center, expectedCount) => {
  const services = await renderWithSavedRegion(<TopoMap initialCamera={{ center }} />);
  await layOutMaps();

  await act(async () => services.network.setOnline(isOnline));

  expect(screen.queryAllByText('Not downloaded')).toHaveLength(expectedCount);
});
