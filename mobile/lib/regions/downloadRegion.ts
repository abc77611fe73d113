import { ApiError, type ApiErrorCode } from '@lodgepole/core/api/errors';
import { type RegionPack, regionPackSchema } from '@lodgepole/core/api/regions';
import { PACK_FORMAT_VERSION } from '@lodgepole/core/regions/packFormat';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@lodgepole/core/units/time';

import { ConnectionError, requestApi } from '../api/apiClient';
import { waitForDelay } from '../clock/timeout';
import type { Services } from '../services';
import { DownloadError } from './downloadError';
import { scheduleFileCleanup } from './packFiles';
import type { DownloadPhase, OfflineRegion, SavedPack } from './region';
import { findRegion, getRegionStore, patchDownload, patchRegion } from './regionStore';
import { transferFiles } from './transferFiles';

const BUILD_POLL_INTERVAL_MS = MS_PER_SECOND;
const MIN_RETRY_DELAY_MS = MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = MS_PER_MINUTE;

/** `not_found` is an evicted pack, which the next attempt has rebuilt. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['not_found', 'rate_limited', 'unavailable'];

function setPhase(
  services: Services,
  regionId: string,
  phase: DownloadPhase,
  buildProgress = 0,
): void {
  getRegionStore(services).setState({ activity: { regionId, phase, buildProgress } });
}

function fetchPack(services: Services, packId: string, signal: AbortSignal): Promise<RegionPack> {
  return requestApi(services, {
    path: `/regions/${packId}`,
    responseSchema: regionPackSchema,
    signal,
  });
}

/** Returns to the pack that the download began with, unless the server has evicted it. */
async function requestPack(
  services: Services,
  { id, bbox }: OfflineRegion,
  signal: AbortSignal,
): Promise<RegionPack> {
  const packId = findRegion(services, id)?.download?.packId;
  try {
    if (packId) return await fetchPack(services, packId, signal);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
  }
  return requestApi(services, {
    method: 'POST',
    path: '/regions',
    body: { bbox },
    responseSchema: regionPackSchema,
    signal,
  });
}

async function requestBuiltPack(
  services: Services,
  region: OfflineRegion,
  signal: AbortSignal,
): Promise<RegionPack> {
  let pack = await requestPack(services, region, signal);
  while (pack.status === 'queued' || pack.status === 'building') {
    setPhase(services, region.id, 'building', pack.progress);
    await waitForDelay(services.clock, BUILD_POLL_INTERVAL_MS, signal);
    pack = await fetchPack(services, pack.id, signal);
  }
  if (pack.status === 'failed') throw new DownloadError('server', `build of ${pack.id} failed`);
  if (pack.formatVersion !== PACK_FORMAT_VERSION) {
    const message = `formatVersion is ${pack.formatVersion}, expected ${PACK_FORMAT_VERSION}`;
    throw new DownloadError('appVersion', message);
  }
  return pack;
}

/** The pack can differ between attempts. Files are named by hash, so versions cannot mix. */
async function attemptDownload(
  services: Services,
  region: OfflineRegion,
  signal: AbortSignal,
): Promise<SavedPack> {
  const builtPack = await requestBuiltPack(services, region, signal);
  const { id: packId, dataVersion, bounds } = builtPack;
  const isLandOnly = region.download?.scope === 'land' && region.pack?.dataVersion === dataVersion;
  const basePack = isLandOnly ? region.pack : null;
  const files = builtPack.files.filter(({ name }) => !isLandOnly || name === 'land');

  setPhase(services, region.id, 'transferring');
  patchDownload(services, region.id, { packId, files });
  scheduleFileCleanup(services);
  await transferFiles(services, {
    packId,
    files,
    signal,
    onProgress: (downloadedBytes) => patchDownload(services, region.id, { downloadedBytes }),
  });
  if (basePack) return { ...basePack, files: [...basePack.files, ...files] };
  return { dataVersion, bounds, files, downloadedAtMs: services.clock.getNowMs() };
}

function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return TRANSIENT_ERROR_CODES.includes(error.code);
  return error instanceof ConnectionError;
}

function failDownload(services: Services, regionId: string, error: unknown): void {
  console.warn(`Download of region ${regionId} failed`, error);
  let failureCause = error instanceof DownloadError ? error.failureCause : null;
  // Any error that is neither the API's nor a `DownloadError` comes from the file system.
  failureCause ??= error instanceof ApiError ? 'server' : 'storage';
  patchDownload(services, regionId, { failureCause });
}

/** Runs until the region is saved, has failed, or `signal` is aborted. It never rejects. */
export async function downloadRegion(
  services: Services,
  region: OfflineRegion,
  signal: AbortSignal,
): Promise<void> {
  const getDownloadedBytes = (): number =>
    findRegion(services, region.id)?.download?.downloadedBytes ?? 0;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  setPhase(services, region.id, 'building');

  while (!signal.aborted) {
    const initialBytes = getDownloadedBytes();
    try {
      const pack = await attemptDownload(services, region, signal);
      if (!signal.aborted) patchRegion(services, region.id, { pack, download: null });
      return;
    } catch (error) {
      if (!isTransientError(error)) return failDownload(services, region.id, error);
    }
    if (getDownloadedBytes() > initialBytes) retryDelayMs = MIN_RETRY_DELAY_MS;
    setPhase(services, region.id, 'reconnecting');
    await waitForDelay(services.clock, retryDelayMs, signal);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}
