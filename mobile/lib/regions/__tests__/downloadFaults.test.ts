import { describe, expect, it, vi } from 'vitest';

import { CHUNK_SIZE_BYTES } from '../fetchChunk';
import { RESERVED_SPACE_BYTES } from '../freeSpace';
import { getPackFilePath, getPartialFilePath } from '../packFiles';
import { resumeDownload, startUpdate } from '../regionActions';
import { listSavedPacks } from '../regionStore';
import {
  getRegion,
  launchApp,
  listFilesAfterCleanup,
  queueRegion,
  saveRegion,
  setUpDownload,
  stallAtOffset,
  triggerRetry,
  waitForActivity,
  waitForStatus,
} from './support/downloadHarness';
import { BASEMAP_SIZE_BYTES, buildPack } from './support/packServer';

const OFFSET_40_PERCENT = 0.4 * BASEMAP_SIZE_BYTES;
const OFFSET_50_PERCENT = 0.5 * BASEMAP_SIZE_BYTES;
const OFFSET_80_PERCENT = 0.8 * BASEMAP_SIZE_BYTES;

const sendWrongBytes = (response) => response.end(Buffer.alloc(CHUNK_SIZE_BYTES));

describe('an interrupted download', () => {
  it.each([0, OFFSET_40_PERCENT])(
    'continues after a connection reset at byte %i',
    async (offset) => {
      const { server, services } = await setUpDownload();
      server.faultsByOffset.set(offset, (response) => {
        server.chunkRequests = [];
        response.socket.resetAndDestroy();
      });

      queueRegion(services);
      await triggerRetry(services);

      await waitForStatus(services, 'ready');
      expect(server.chunkRequests[0]).toBe(`basemap@${offset}`);
    },
  );

  it('continues from the bytes on disk after the app is killed during a write at 50%', async () => {
    const { server, services } = await setUpDownload();
    queueRegion(services);
    await stallAtOffset(server, OFFSET_40_PERCENT);
    const halfChunk = server.pack.bytesByName.basemap.subarray(
      OFFSET_40_PERCENT,
      OFFSET_50_PERCENT,
    );
    await services.files.appendFile(getPartialFilePath(server.pack.files[0]), halfChunk);
    server.chunkRequests = [];

    const reopenedServices = await launchApp(services);

    await waitForStatus(reopenedServices, 'ready');
    expect(server.chunkRequests[0]).toBe(`basemap@${OFFSET_50_PERCENT}`);
  });

  it('times out within 30 s of a stall, then resumes', async () => {
    const { server, services } = await setUpDownload();
    queueRegion(services);
    await stallAtOffset(server, OFFSET_40_PERCENT);
    server.chunkRequests = [];

    services.clock.advanceTime(30_000);
    await triggerRetry(services);

    await waitForStatus(services, 'ready');
    expect(server.chunkRequests[0]).toBe(`basemap@${OFFSET_40_PERCENT}`);
  });

  it.each([
    ['a 200 with the whole file', 200, Buffer.alloc(BASEMAP_SIZE_BYTES)],
    ['a 200 of the requested length', 200, Buffer.alloc(CHUNK_SIZE_BYTES)],
    ['a Wi-Fi login page', 200, '<html>Sign in to Lodge Wi-Fi</html>'],
    ['a 206 that is too short', 206, Buffer.alloc(100)],
  ])('appends nothing from %s', async (_description, status, body) => {
    const { server, services } = await setUpDownload();
    server.faultsByOffset.set(OFFSET_40_PERCENT, (response) =>
      response.writeHead(status).end(body),
    );

    queueRegion(services);
    await waitForActivity(services, { phase: 'reconnecting' });

    const partialPath = getPartialFilePath(server.pack.files[0]);
    expect(await services.files.getSizeBytes(partialPath)).toBe(OFFSET_40_PERCENT);
  });

  it.each([
    ['dataVersion changes', buildPack('v2')],
    ['the pack is evicted and rebuilt', buildPack('v1', 'rebuilt')],
  ])('keeps only the new files when %s', async (_description, newPack) => {
    const { server, services } = await setUpDownload();
    queueRegion(services);
    const { sendChunk } = await stallAtOffset(server, OFFSET_40_PERCENT);

    server.pack = newPack;
    sendChunk();
    await triggerRetry(services);

    await waitForStatus(services, 'ready');
    expect(getRegion(services).pack).toMatchObject({
      dataVersion: newPack.dataVersion,
      files: newPack.files.slice(0, 3),
    });
    expect(await listFilesAfterCleanup(services)).toHaveLength(3);
  });
});

describe('a failed download', () => {
  it('saves no pack when a hash is wrong', async () => {
    const { server, services } = await setUpDownload();
    server.faultsByOffset.set(OFFSET_40_PERCENT, sendWrongBytes);

    queueRegion(services);
    await waitForStatus(services, 'failed');

    expect(getRegion(services)).toMatchObject({
      pack: null,
      download: { failureCause: 'checksum' },
    });
  });

  it('succeeds on a retry after a wrong hash', async () => {
    const { server, services } = await setUpDownload();
    server.faultsByOffset.set(OFFSET_40_PERCENT, sendWrongBytes);
    const regionId = queueRegion(services);
    await waitForStatus(services, 'failed');

    resumeDownload(services, regionId);

    await waitForStatus(services, 'ready');
    expect(listSavedPacks(services)).toHaveLength(1);
  });

  it('saves no pack when the disk fills at 80%', async () => {
    const { server, services } = await setUpDownload();
    queueRegion(services);
    const { sendChunk } = await stallAtOffset(server, OFFSET_80_PERCENT);

    services.files.store.setState({ capacityBytes: 0 });
    vi.spyOn(services.database, 'execute').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    sendChunk();
    await waitForStatus(services, 'failed');

    expect(getRegion(services)).toMatchObject({
      pack: null,
      download: { failureCause: 'storage' },
    });
  });

  it('requests no chunk when free space is under the size plus 200 MB', async () => {
    const { server, services } = await setUpDownload();
    services.files.store.setState({ capacityBytes: RESERVED_SPACE_BYTES + BASEMAP_SIZE_BYTES - 1 });

    queueRegion(services);
    await waitForStatus(services, 'failed');

    expect(server.chunkRequests).toEqual([]);
  });

  it.each([
    [{ status: 'failed' }, 'server'],
    [{ error: { code: 'internal_error', message: 'Internal error' } }, 'server'],
    [{ formatVersion: 99 }, 'appVersion'],
  ])('reports a response with %o as %s', async (responseOverrides, expectedCause) => {
    const { server, services } = await setUpDownload();
    server.responseOverrides = responseOverrides;

    queueRegion(services);
    await waitForStatus(services, 'failed');

    expect(getRegion(services).download.failureCause).toBe(expectedCause);
  });

  it('keeps the old pack and its files when an update fails', async () => {
    const { server, services } = await setUpDownload();
    const regionId = await saveRegion(services);
    const oldFileNames = await listFilesAfterCleanup(services);
    server.pack = buildPack('v2');
    server.faultsByOffset.set(OFFSET_40_PERCENT, sendWrongBytes);

    startUpdate(services, regionId);
    await waitForStatus(services, 'failed');

    expect(listSavedPacks(services)).toMatchObject([{ dataVersion: 'v1' }]);
    expect(await listFilesAfterCleanup(services)).toEqual(oldFileNames);
  });
});

it('keeps a pack with a truncated file from the map at launch', async () => {
  const { server, services } = await setUpDownload();
  await saveRegion(services);
  await services.files.writeFile(getPackFilePath(server.pack.files[0]), new Uint8Array(100));

  const reopenedServices = await launchApp(services);

  expect(getRegion(reopenedServices)).toMatchObject({
    pack: null,
    download: { failureCause: 'missingFiles' },
  });
});
