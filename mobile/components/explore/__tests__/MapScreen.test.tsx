import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildTrail } from '../../../__tests__/support/catalogFixtures';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { getToastStore } from '../../../lib/toast/toastStore';
import { getExploreStore } from '../../../lib/trails/exploreStore';
import { loadNearbyTrails, loadTrail } from '../../../lib/trails/trailRepository';
import { MapScreen } from '../MapScreen';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/trails/trailRepository');

const TRAILS = [
  buildTrail({ gainM: 900, ratingAvg: 4.75, ratingCount: 4 }),
  buildTrail({ id: 'creek', name: 'Creek Trail', trailhead: null }),
];

async function renderMapScreen(services = createTestServices()) {
  services.location.foregroundPermission.setState('granted');
  await services.location.emitFixes([
    { lat: 38.99, lon: -120, timeMs: 0, altM: null, accuracyM: 5 },
  ]);
  return renderWithServices(<MapScreen />, services);
}

function swipeCarousel(translationX: number) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('carousel'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

beforeEach(() => {
  jest.mocked(loadNearbyTrails).mockResolvedValue(TRAILS);
  jest.mocked(loadTrail).mockReturnValue(new Promise(noop));
});

describe('the cards', () => {
  it.each([
    'Out and back',
    'Desolation Wilderness',
    'Hard',
    '4.8',
    '0.7 mi away',
    '6.2 mi · 2,953 ft · 4 h 00 min',
  ])('show "%s"', async (text) => {
    await renderMapScreen();

    const [card] = await screen.findAllByTestId('trail-card');

    expect(card).toHaveTextContent(text, { exact: false });
  });

  it('warn when the figures leave out the walk in', async () => {
    await renderMapScreen();

    expect(await screen.findByText('Walk in not included')).toBeOnTheScreen();
  });

  it('open Trail detail', async () => {
    await renderMapScreen();

    await userEvent.press(await screen.findByText('Summit Trail'));

    expect(router.navigate).toHaveBeenCalledWith('/trails/summit');
  });

  it.each([
    [-200, 'Creek Trail'],
    [-30, 'Summit Trail'],
    [200, 'Summit Trail'],
  ])('after a swipe of %i points highlight %s', async (translationX, name) => {
    await renderMapScreen();
    await screen.findByText('Summit Trail');

    await swipeCarousel(translationX);

    expect(await screen.findByLabelText(`Map showing ${name}`)).toBeOnTheScreen();
  });

  it('start with a tapped trail that is not among the nearest', async () => {
    const services = await renderMapScreen();
    await screen.findByText('Summit Trail');
    jest.mocked(loadTrail).mockResolvedValue(buildTrail({ id: 'ridge', name: 'Ridge Trail' }));

    await act(async () =>
      getExploreStore(services).getState().selectLine('ridge', { hasCard: false }),
    );

    await screen.findByText('Ridge Trail');
    expect(screen.getAllByTestId('trail-card')[0]).toHaveTextContent(/Ridge Trail/);
  });
});

describe('without cards', () => {
  it('says when there are no trails', async () => {
    jest.mocked(loadNearbyTrails).mockResolvedValue([]);

    await renderMapScreen();

    expect(await screen.findByText('No trails around here')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    await renderMapScreen();
    jest.mocked(loadNearbyTrails).mockResolvedValue([]);

    await userEvent.press(screen.getByRole('button', { name: 'Difficulty' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Expert' }));
    await userEvent.press(screen.getByRole('button', { name: 'Show trails' }));

    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });

  it('loads the trails on Try again after a failure', async () => {
    jest.mocked(loadNearbyTrails).mockRejectedValueOnce(new Error('timeout'));
    await renderMapScreen();

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Summit Trail')).toBeOnTheScreen();
  });

  it('says when the phone is offline', async () => {
    const services = createTestServices();
    services.network.setOnline(false);
    jest.mocked(loadNearbyTrails).mockRejectedValue(new Error('no network'));

    await renderMapScreen(services);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

it('links to the phone’s settings when location is denied', async () => {
  const services = createTestServices();
  services.location.foregroundPermission.setState('denied');
  await renderWithServices(<MapScreen />, services);

  await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(services.system.store.getState().openedUrls).toEqual(['app-settings:']);
});

it('says when Show my location has no GPS signal yet', async () => {
  const services = createTestServices();
  services.location.foregroundPermission.setState('granted');
  await renderWithServices(<MapScreen />, services);

  await userEvent.press(screen.getByRole('button', { name: 'Show my location' }));

  expect(getToastStore(services).getState().toast.message).toMatch(/^No GPS signal yet/);
});
