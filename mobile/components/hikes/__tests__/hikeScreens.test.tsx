import { describe, expect, it, jest } from '@jest/globals';
import { buildDocument } from '@lodgepole/dev/fakes/documentPicker';
import { insertHike } from '@lodgepole/dev/fakes/insertHike';
import { buildStoredHike } from '@lodgepole/dev/fakes/storedHike';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { importGpx } from '../../../lib/gpx/importGpx';
import type { Hike } from '../../../lib/hikes/hike';
import { readHike } from '../../../lib/hikes/readHike';
import { readRouteSummaries } from '../../../lib/routes/routeRepository';
import { HealthSyncRow } from '../../health/HealthSyncRow';
import { PlanScreen } from '../../plan/PlanScreen';
import { RouteScreen } from '../../routes/RouteScreen';
import { HikeSummaryScreen } from '../HikeSummaryScreen';
import { MyHikesScreen } from '../MyHikesScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useFocusEffect: jest.fn(),
  useLocalSearchParams: jest.fn(),
}));

const ROUTE_DOCUMENT = buildDocument(
  'Ridge.gpx',
  '<gpx><rte><rtept lat="39" lon="-120"/><rtept lat="39.01" lon="-120"/></rte></gpx>',
);

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

describe('Hike summary', () => {
  async function renderSummary(overrides: Partial<Hike> = {}, services = createTestServices()) {
    const hike = insertHike(services, buildStoredHike({ state: 'finished', ...overrides }));
    jest.mocked(useLocalSearchParams).mockReturnValue({ id: hike.id });
    await renderWithServices(<HikeSummaryScreen />, services);
    await screen.findByRole('button', { name: 'Open full map' });
    return { services, hike };
  }

  it('marks estimated steps', async () => {
    await renderSummary({ steps: 1333, areStepsEstimated: true });

    expect(await screen.findByLabelText('Steps, estimated: 1,333')).toBeOnTheScreen();
  });

  it('stores a typed name before the hike is saved', async () => {
    const { services, hike } = await renderSummary();

    await typeText('Hike name', 'Sunrise');

    expect(readHike(services, hike.id)).toMatchObject({ name: 'Sunrise', state: 'finished' });
  });

  it('keeps the earlier name when the field is cleared', async () => {
    const { services, hike } = await renderSummary();

    await typeText('Hike name', 'M');
    await typeText('Hike name', '');

    expect(readHike(services, hike.id).name).toBe('Morning hike');
  });

  it('keeps the hike when Discard is not confirmed', async () => {
    const { services, hike } = await renderSummary();

    await pressButton('Discard');
    await pressButton('Keep hike');

    expect(readHike(services, hike.id)).not.toBeNull();
  });

  it('asks to discard the hike under its typed name', async () => {
    await renderSummary();
    await typeText('Hike name', 'Sunrise');

    await pressButton('Discard');

    expect(screen.getByText(/^“Sunrise” and its track/)).toBeOnTheScreen();
  });

  it('shows the map on a retry after the track was unreadable', async () => {
    const services = createTestServices();
    const hike = insertHike(services);
    jest.mocked(useLocalSearchParams).mockReturnValue({ id: hike.id });
    services.database.executeScript('ALTER TABLE track_points RENAME TO unreadable_points');
    await renderWithServices(<HikeSummaryScreen />, services);
    await screen.findByText('Couldn’t open the track');
    services.database.executeScript('ALTER TABLE unreadable_points RENAME TO track_points');

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Open full map' })).toBeOnTheScreen();
  });

  it('adds an unsynced hike to the health store on Retry', async () => {
    await renderSummary({ state: 'saved' });

    await pressButton('Retry');

    expect(await screen.findByText('Added to Apple Health')).toBeOnTheScreen();
  });

  it('exports under the name in the field', async () => {
    const { services } = await renderSummary();

    await typeText('Hike name', 'Sunrise');
    await pressButton(/Export GPX/);

    expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Sunrise.gpx' }]);
  });

  it('says that an unknown hike is not here', async () => {
    jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'unknown' });

    await renderWithServices(<HikeSummaryScreen />);

    expect(await screen.findByText('This hike isn’t here')).toBeOnTheScreen();
  });
});

describe('My hikes', () => {
  it('shows the empty state', async () => {
    await renderWithServices(<MyHikesScreen />);

    expect(await screen.findByText('No hikes yet. Tap Record on the map.')).toBeOnTheScreen();
  });

  it('opens the summary of an unsaved hike', async () => {
    const services = createTestServices();
    const hike = insertHike(services, buildStoredHike({ state: 'finished' }));
    await renderWithServices(<MyHikesScreen />, services);

    await pressButton(/^Morning hike,/);

    expect(router.push).toHaveBeenCalledWith(`/hikes/${hike.id}`);
  });

  it('shows a renamed hike under its new name', async () => {
    const services = createTestServices();
    insertHike(services);
    await renderWithServices(<MyHikesScreen />, services);

    await pressButton('Options for Morning hike');
    await pressButton(/Rename/);
    await typeText('Hike name', 'Sunrise');
    await pressButton('Done');

    expect(await screen.findByText('Sunrise')).toBeOnTheScreen();
  });
});

describe('Plan', () => {
  it('lists an imported route', async () => {
    const services = await renderWithServices(<PlanScreen />);
    services.documentPicker.queuedDocuments.push(ROUTE_DOCUMENT);

    await pressButton('Import GPX');

    expect(await screen.findByText('Route imported')).toBeOnTheScreen();
    expect(screen.getByText('Ridge')).toBeOnTheScreen();
  });

  it('names the cause of a failed import', async () => {
    const services = await renderWithServices(<PlanScreen />);
    services.documentPicker.queuedDocuments.push(buildDocument('a.kml', '<kml/>'));

    await pressButton('Import GPX');

    expect(await screen.findByText(/It isn’t a GPX file/)).toBeOnTheScreen();
  });
});

describe('Route', () => {
  async function renderRoute() {
    const services = createTestServices();
    const { routes } = await importGpx(services, ROUTE_DOCUMENT);
    jest.mocked(useLocalSearchParams).mockReturnValue({ id: routes[0].id });
    return renderWithServices(<RouteScreen />, services);
  }

  it('says that a route has no elevations', async () => {
    await renderRoute();

    expect(await screen.findByText('No elevations for this route')).toBeOnTheScreen();
  });

  it('stores a typed name', async () => {
    const services = await renderRoute();

    await typeText('Route name', 'Sunrise');

    expect(readRouteSummaries(services)).toMatchObject([{ name: 'Sunrise' }]);
  });

  it('deletes the route after confirmation', async () => {
    const services = await renderRoute();

    await pressButton(/Delete/);
    await pressButton('Delete route');

    expect(readRouteSummaries(services)).toEqual([]);
  });
});

it('shows health sync as off while its permission is denied', async () => {
  const services = createTestServices();
  services.health.permission.setState('denied');

  await renderWithServices(<HealthSyncRow />, services);

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});
