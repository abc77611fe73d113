import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { noop } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { startDownloadEngine } from '../../downloadEngine';
import { FILE_DELETION_DELAY_MS } from '../../packFiles';
import { getRegionStatus, type RegionStatus } from '../../region';
import { addRegion } from '../../regionActions';
import { getRegionStore, listRegions } from '../../regionStore';
import { BBOX, startPackServer } from './packServer';

const WAIT_OPTIONS = { interval: 5, timeout: 20_000 };

type PackServer = Awaited<ReturnType<typeof startPackServer>>;

/** Pass the services of a killed app to reopen it. Its timers never fire again. */
export async function launchApp(host: Partial<FakeServices>) {
  const services = createTestServices({ ...host, clock: undefined });
  await startDownloadEngine(services);
  return services;
}

export async function setUpDownload() {
  vi.spyOn(console, 'warn').mockImplementation(noop);
  const server = await startPackServer();
  return { server, services: await launchApp({ apiBaseUrl: server.url }) };
}

export function getRegion(services: FakeServices) {
  return listRegions(services)[0];
}

export function queueRegion(services: FakeServices) {
  addRegion(services, { name: 'Desolation Wilderness', bbox: BBOX });
  return listRegions(services).at(-1).id;
}

export function listStatuses(services: FakeServices, serverDataVersion?: string) {
  const { regions, activity } = getRegionStore(services).getState();
  return regions.map((region) => getRegionStatus(region, activity, serverDataVersion));
}

export async function waitForStatus(services: FakeServices, status: RegionStatus, index = 0) {
  await vi.waitFor(() => expect(listStatuses(services)[index]).toBe(status), WAIT_OPTIONS);
}

export async function waitForActivity(services: FakeServices, expected: object) {
  const store = getRegionStore(services);
  await vi.waitFor(() => expect(store.getState().activity).toMatchObject(expected), WAIT_OPTIONS);
}

/** Waits for a failed attempt, and advances the clock past the first retry delay. */
export async function triggerRetry(services: FakeServices) {
  await waitForActivity(services, { phase: 'reconnecting' });
  services.clock.advanceTime(1000);
}

export async function saveRegion(services: FakeServices) {
  const regionId = queueRegion(services);
  await waitForStatus(services, 'ready');
  return regionId;
}

/** Resolves with the response, left open, once the basemap chunk at `offset` is requested. */
export function stallAtOffset(server: PackServer, offset: number) {
  return new Promise((resolve) => {
    server.faultsByOffset.set(offset, (response, chunk) =>
      resolve({ sendChunk: () => response.end(chunk) }),
    );
  });
}

export async function listFilesAfterCleanup(services: FakeServices) {
  services.clock.advanceTime(FILE_DELETION_DELAY_MS);
  await new Promise(setImmediate);
  return services.files.listFileNames('regions');
}
