import { describe, expect, it } from 'vitest';

import { cacheEntitlement } from '../../billing/entitlementStore';
import { CHUNK_SIZE_BYTES } from '../fetchChunk';
import {
  canAddRegion,
  deleteRegion,
  pauseDownload,
  resumeDownload,
  startUpdate,
} from '../regionActions';
import { listSavedPacks } from '../regionStore';
import {
  getRegion,
  launchApp,
  listFilesAfterCleanup,
  listStatuses,
  queueRegion,
  saveRegion,
  setUpDownload,
  stallAtOffset,
  waitForActivity,
  waitForStatus,
} from './support/downloadHarness';
import { buildPack } from './support/packServer';

const PRO = { tier: 'pro', activeUntil: null };
const FREE = { tier: 'free', activeUntil: null };

describe('the queue', () => {
  it('polls a building pack until it is ready', async () => {
    const { server, services } = await setUpDownload();
    server.responseOverrides = { status: 'building', progress: 0.5, files: [] };
    queueRegion(services);
    await waitForActivity(services, { phase: 'building', buildProgress: 0.5 });

    server.responseOverrides = {};
    services.clock.advanceTime(1000);

    await waitForStatus(services, 'ready');
    expect(getRegion(services).pack.files).toHaveLength(3);
  });

  it('starts the next region when the first is paused', async () => {
    const { server, services } = await setUpDownload();
    const firstId = queueRegion(services);
    queueRegion(services);
    await stallAtOffset(server, 0);

    pauseDownload(services, firstId);

    await waitForStatus(services, 'ready', 1);
    expect(listStatuses(services)).toEqual(['paused', 'ready']);
  });

  it('resumes a paused download from the bytes on disk', async () => {
    const { server, services } = await setUpDownload();
    const regionId = queueRegion(services);
    await stallAtOffset(server, CHUNK_SIZE_BYTES);
    server.chunkRequests = [];

    pauseDownload(services, regionId);
    resumeDownload(services, regionId);

    await waitForStatus(services, 'ready');
    expect(server.chunkRequests[0]).toBe(`basemap@${CHUNK_SIZE_BYTES}`);
  });

  it('keeps a download paused after a restart', async () => {
    const { services } = await setUpDownload();
    pauseDownload(services, queueRegion(services));

    const reopenedServices = await launchApp(services);

    expect(listStatuses(reopenedServices)).toEqual(['paused']);
  });

  it('starts a region queued offline when the network returns', async () => {
    const { services } = await setUpDownload();
    services.network.setOnline(false);
    queueRegion(services);
    const offlineStatuses = listStatuses(services);

    services.network.setOnline(true);

    expect([offlineStatuses, listStatuses(services)]).toEqual([['queued'], ['downloading']]);
  });
});

describe('a saved region', () => {
  it.each([
    ['v2', 'outdated'],
    ['v1', 'ready'],
    ['v0', 'ready'],
  ])('of v1 with the server at %s is %s', async (serverDataVersion, expectedStatus) => {
    const { services } = await setUpDownload();

    await saveRegion(services);

    expect(listStatuses(services, serverDataVersion)).toEqual([expectedStatus]);
  });

  it('replaces its files in an update', async () => {
    const { server, services } = await setUpDownload();
    const regionId = await saveRegion(services);
    server.pack = buildPack('v2');

    startUpdate(services, regionId);

    await waitForStatus(services, 'ready');
    expect(listSavedPacks(services)).toMatchObject([{ dataVersion: 'v2' }]);
    expect(await listFilesAfterCleanup(services)).toHaveLength(3);
  });

  it('leaves the map before its files are deleted', async () => {
    const { services } = await setUpDownload();

    deleteRegion(services, await saveRegion(services));

    expect(listSavedPacks(services)).toEqual([]);
    expect(await services.files.listFileNames('regions')).toHaveLength(3);
    expect(await listFilesAfterCleanup(services)).toEqual([]);
  });

  it('fetches only its land file after an upgrade', async () => {
    const { server, services } = await setUpDownload();
    await saveRegion(services);
    Object.assign(server, { hasLand: true, pack: buildPack('v1', 'rebuilt'), chunkRequests: [] });

    await cacheEntitlement(services, PRO);

    await waitForStatus(services, 'ready');
    expect(server.chunkRequests).toEqual(['land@0']);
    expect(getRegion(services).pack.files).toHaveLength(4);
  });

  it('fetches every file after an upgrade if dataVersion has changed', async () => {
    const { server, services } = await setUpDownload();
    await saveRegion(services);
    Object.assign(server, { hasLand: true, pack: buildPack('v2') });

    await cacheEntitlement(services, PRO);

    await waitForStatus(services, 'ready');
    expect(getRegion(services).pack.files).toEqual(server.pack.files);
  });

  it('keeps its pack after Pro lapses', async () => {
    const { server, services } = await setUpDownload();
    server.hasLand = true;
    await cacheEntitlement(services, PRO);
    await saveRegion(services);

    await cacheEntitlement(services, FREE);

    expect(listSavedPacks(services)).toMatchObject([{ files: server.pack.files }]);
  });
});

describe('canAddRegion', () => {
  it.each([
    [FREE, 1, true],
    [FREE, 2, false],
    [PRO, 3, true],
  ])('with %o and %i queued regions is %s', async (entitlement, regionCount, expected) => {
    const services = await launchApp({});
    services.network.setOnline(false);
    await cacheEntitlement(services, entitlement);

    Array.from({ length: regionCount }, () => queueRegion(services));

    expect(canAddRegion(services)).toBe(expected);
  });
});
