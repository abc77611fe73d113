import {
  buildCells,
  FOREST,
  RANCH,
  toPoint,
  WATERSHED,
} from '@lodgepole/core/land/__tests__/testCells';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { noop, range } from 'es-toolkit';
import { beforeEach, expect, it, vi } from 'vitest';

import { killProcess, startRecording } from '../../../__tests__/support/recordingPhone';
import { cacheEntitlement } from '../../billing/entitlementStore';
import { pauseHike } from '../../recording/pause';
import { RETRY_INTERVAL_MS } from '../neighborhood';

const { readCells } = vi.hoisted(() => ({ readCells: vi.fn() }));
vi.mock('../landProvider', () => ({ getLandProvider: () => ({ readCells }) }));

const BOUNDARY_M = 2300;
const FAR = toPoint(BOUNDARY_M - 400);
const NEAR = toPoint(BOUNDARY_M - 60);

function buildBorderingCells(parcel = RANCH) {
  return buildCells([
    [0, BOUNDARY_M, FOREST],
    [BOUNDARY_M, 4000, parcel],
  ]);
}

async function startHikeOnTier(tier = 'pro') {
  const { services } = await startRecording();
  await cacheEntitlement(services, { tier, activeUntil: null });
  return services;
}

function emitFixes({ clock, location }: FakeServices, points: (typeof NEAR)[]) {
  const fixes = points.map((point) => {
    clock.advanceTime(1000);
    return { ...point, timeMs: clock.getNowMs(), altM: null, accuracyM: 5 };
  });
  return location.emitFixes(fixes);
}

function listLandTitles({ notifications }: FakeServices) {
  const { delivered } = notifications.store.getState();
  return delivered.filter(({ id }) => id.endsWith('Land')).map(({ title }) => title);
}

beforeEach(() => {
  readCells.mockReset().mockResolvedValue(buildBorderingCells());
});

it.each([
  ['Private land nearby', RANCH],
  ['Closed land nearby', WATERSHED],
])('notifies "%s" before the boundary', async (expectedTitle, parcel) => {
  readCells.mockResolvedValue(buildBorderingCells(parcel));
  const services = await startHikeOnTier();

  await emitFixes(services, [FAR, NEAR]);

  expect(listLandTitles(services)).toEqual([expectedTitle]);
});

it('does not repeat the notification along the boundary', async () => {
  const services = await startHikeOnTier();
  await emitFixes(services, [NEAR]);
  services.notifications.dismissNotification('privateLand');

  await emitFixes(
    services,
    range(20).map((index) => toPoint(BOUNDARY_M - 20 - (index % 2) * 150, 10_000 + index * 50)),
  );

  expect(listLandTitles(services)).toEqual([]);
});

it('notifies from a process that the location task started', async () => {
  const services = killProcess(await startHikeOnTier());
  await services.location.startUpdates();

  await emitFixes(services, [NEAR]);

  expect(listLandTitles(services)).toEqual(['Private land nearby']);
});

it('does not repeat the notification after a restart', async () => {
  const services = await startHikeOnTier();
  await emitFixes(services, [NEAR]);
  const restartedServices = killProcess(services);
  await restartedServices.location.startUpdates();

  await emitFixes(restartedServices, [NEAR]);

  expect(listLandTitles(restartedServices)).toEqual([]);
});

it('stores a fix while the land request is pending', async () => {
  readCells.mockReturnValue(new Promise(noop));
  const services = await startHikeOnTier();

  void emitFixes(services, [NEAR]);
  await vi.waitFor(() => expect(readCells).toHaveBeenCalled());

  expect(services.database.selectRows('SELECT * FROM track_points')).toHaveLength(1);
});

it('notifies from the loaded cells after the signal is lost', async () => {
  const services = await startHikeOnTier();
  await emitFixes(services, [FAR]);
  readCells.mockRejectedValue(new Error('no response'));

  await emitFixes(services, [NEAR]);

  expect(listLandTitles(services)).toEqual(['Private land nearby']);
});

it.each([
  [0, 1],
  [RETRY_INTERVAL_MS, 2],
])('%i ms after a failed request, has made %i in all', async (delayMs, expectedCount) => {
  readCells.mockRejectedValue(new Error('no response'));
  const services = await startHikeOnTier();
  await emitFixes(services, [FAR]);
  services.clock.advanceTime(delayMs);

  await emitFixes(services, [FAR]);

  expect(readCells).toHaveBeenCalledTimes(expectedCount);
});

it('does not notify while the hike is paused', async () => {
  const services = await startHikeOnTier();
  await pauseHike(services);

  await emitFixes(services, [NEAR]);

  expect(listLandTitles(services)).toEqual([]);
});

it('requests no land on the free tier', async () => {
  const services = await startHikeOnTier('free');

  await emitFixes(services, [NEAR]);

  expect(readCells).not.toHaveBeenCalled();
});
