import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';
import { router } from 'expo-router';

import { buildPlace, buildTrail } from '../../../__tests__/support/catalogFixtures';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { searchCatalog } from '../../../lib/search/searchRepository';
import { getExploreStore } from '../../../lib/trails/exploreStore';
import { SearchScreen } from '../SearchScreen';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/search/searchRepository');

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const typeText = (text: string) => fireEventAsync.changeText(screen.getByLabelText('Search'), text);

async function searchFor(text: string) {
  await typeText(text);
  await advanceTime(300);
  // The request starts in the render that follows the debounce.
  await advanceTime(10);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(searchCatalog)
    .mockReset()
    .mockResolvedValue({ trails: [buildTrail()], places: [buildPlace()] });
});

afterEach(() => {
  jest.useRealTimers();
});

it('sends one request for keystrokes less than 300 ms apart', async () => {
  await renderWithServices(<SearchScreen />);

  await typeText('la');
  await advanceTime(299);
  await searchFor('lake');

  expect(jest.mocked(searchCatalog).mock.calls.map(([, { text }]) => text)).toEqual(['lake']);
});

it('keeps the newer result when an older response arrives late', async () => {
  const lateResponse = { trails: [buildTrail({ name: 'Stale Trail' })], places: [] };
  jest.mocked(searchCatalog).mockImplementationOnce(() => delay(5000).then(() => lateResponse));
  await renderWithServices(<SearchScreen />);
  await searchFor('stale');
  await searchFor('summit');

  await advanceTime(5000);

  expect(screen.getByText('Summit Trail')).toBeOnTheScreen();
  expect(screen.queryByText('Stale Trail')).toBeNull();
});

it('lists trails before places', async () => {
  await renderWithServices(<SearchScreen />);

  await searchFor('lake');

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Trails',
    'Places',
  ]);
});

it.each([
  [0, 'You’re here'],
  [1609, '1.0 mi away'],
])('labels a trail at %i m from the hiker "%s"', async (distanceM, expectedText) => {
  jest.mocked(searchCatalog).mockResolvedValue({ trails: [buildTrail({ distanceM })], places: [] });
  const services = createTestServices();
  services.location.foregroundPermission.setState('granted');
  await services.location.emitFixes([{ lat: 39, lon: -120, timeMs: 0, altM: null, accuracyM: 5 }]);
  await renderWithServices(<SearchScreen />, services);

  await searchFor('summit');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reveals the remaining trails on Show more', async () => {
  const trails = range(8).map((index) => buildTrail({ id: `trail-${index}` }));
  jest.mocked(searchCatalog).mockResolvedValue({ trails, places: [buildPlace()] });
  await renderWithServices(<SearchScreen />);
  await searchFor('summit');

  await fireEventAsync.press(screen.getByText('Show more trails'));

  expect(screen.getAllByText('Summit Trail')).toHaveLength(8);
});

it('opens Trail detail for a chosen trail', async () => {
  await renderWithServices(<SearchScreen />);
  await searchFor('summit');

  await fireEventAsync.press(screen.getByText('Summit Trail'));

  expect(router.replace).toHaveBeenCalledWith('/trails/summit');
});

it('pins a chosen place on the Map', async () => {
  const services = await renderWithServices(<SearchScreen />);
  await searchFor('fallen');

  await fireEventAsync.press(screen.getByText('Fallen Leaf Lake'));

  expect(getExploreStore(services).getState().place).toEqual(buildPlace());
});

it('says when nothing matches', async () => {
  jest.mocked(searchCatalog).mockResolvedValue({ trails: [], places: [] });
  await renderWithServices(<SearchScreen />);

  await searchFor('zzz');

  expect(screen.getByText('No trails or places match')).toBeOnTheScreen();
});

it('withdraws the no-match message while a newer search is pending', async () => {
  jest.mocked(searchCatalog).mockResolvedValue({ trails: [], places: [] });
  await renderWithServices(<SearchScreen />);
  await searchFor('zzz');

  await typeText('lake');

  expect(screen.queryByText('No trails or places match')).toBeNull();
});

it('replaces earlier results with the failure of a newer search', async () => {
  await renderWithServices(<SearchScreen />);
  await searchFor('summit');
  jest.mocked(searchCatalog).mockRejectedValue(new Error('timeout'));

  await searchFor('creek');

  expect(screen.getByText('Couldn’t load search results')).toBeOnTheScreen();
});
