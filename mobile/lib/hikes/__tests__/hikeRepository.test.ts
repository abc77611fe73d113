import { insertHike } from '@lodgepole/dev/fakes/insertHike';
import { buildStoredHike } from '@lodgepole/dev/fakes/storedHike';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import type { Hike } from '../hike';
import { HIKE_PAGE_SIZE, readHikeOverview, readSavedHikes } from '../hikeRepository';
import { buildHikeSections } from '../hikeSections';

function createServicesWithHikes(hikes: Partial<Hike>[]) {
  const services = createTestServices();
  hikes.forEach((hike) => insertHike(services, buildStoredHike(hike)));
  return services;
}

it('puts the oldest hikes on the last page', () => {
  const services = createServicesWithHikes(
    range(HIKE_PAGE_SIZE + 2).map((startedAtMs) => ({ startedAtMs })),
  );

  expect(readSavedHikes(services, 1)).toMatchObject([{ startedAtMs: 1 }, { startedAtMs: 0 }]);
});

it('counts hikes in the local month in which they started', () => {
  const startTimes = [
    '2026-12-31T23:59',
    '2027-01-01T00:00',
    '2027-01-31T23:59',
    '2027-12-31T23:59',
  ];
  const services = createServicesWithHikes(
    startTimes.map((time) => ({ startedAtMs: Date.parse(time) })),
  );

  const { months } = readHikeOverview(services, 2027);

  expect(months.map((month) => month.hikeCount)).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('sums the figures of saved hikes only', () => {
  const services = createServicesWithHikes([
    { distanceM: 1000, gainM: 100 },
    { distanceM: 2000, gainM: 50 },
    { distanceM: 4000, gainM: 400, state: 'finished' },
  ]);

  const july = readHikeOverview(services, 2027).months[6];

  expect(july).toMatchObject({ hikeCount: 2, distanceM: 3000, gainM: 150 });
});

it('lists a finished hike as unsaved, but not one in progress', () => {
  const services = createServicesWithHikes([{ state: 'finished' }, { state: 'recording' }]);

  expect(readHikeOverview(services, 2027).unsavedHikes).toMatchObject([{ state: 'finished' }]);
});

it('keeps the same month of two years in separate sections', () => {
  const hikes = ['2027-07-10', '2027-07-04', '2026-07-20'].map((date) => ({
    state: 'saved',
    startedAtMs: Date.parse(date),
  }));

  expect(buildHikeSections(hikes, 2027).map(({ title }) => title)).toEqual(['July', 'July 2026']);
});
