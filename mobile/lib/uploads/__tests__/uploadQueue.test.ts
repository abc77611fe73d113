import { type ApiErrorCode, STATUS_BY_ERROR_CODE } from '@lodgepole/core/api/errors';
import type { ReportDraft } from '@lodgepole/core/api/reportRequest';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import axios, { type AxiosRequestConfig } from 'axios';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { resetInstall } from '../../installId/resetInstall';
import { getToastStore } from '../../toast/toastStore';
import { queueRating, queueReport } from '../uploadActions';
import { flushUploads, startUploadQueue } from '../uploadQueue';
import { getUploadStore } from '../uploadStore';

const DRAFT: ReportDraft = { tags: ['mud'], note: '' };

const request = vi.spyOn(axios, 'request');
let services: FakeServices;

async function acknowledgeRequest({ data }: AxiosRequestConfig) {
  return { status: 200, data: { ...data, createdAt: '2027-07-17T16:00:00Z' } };
}

function buildRefusal(code: ApiErrorCode) {
  return { status: STATUS_BY_ERROR_CODE[code], data: { error: { code, message: code } } };
}

async function openApp(previousServices?: FakeServices) {
  services = createTestServices(previousServices);
  await getUploadStore(services).hydration;
  startUploadQueue(services);
}

function listSyncStates() {
  return getUploadStore(services)
    .getState()
    .uploads.map(({ syncState }) => syncState);
}

beforeEach(async () => {
  request.mockReset().mockImplementation(acknowledgeRequest);
  await openApp();
});

describe('a report that got no response', () => {
  beforeEach(async () => {
    request.mockRejectedValueOnce(new Error('Network Error'));
    await queueReport(services, 'summit', DRAFT);
  });

  it('stays queued', () => {
    expect(listSyncStates()).toEqual(['queued']);
  });

  it('is sent on reconnect', async () => {
    services.network.setOnline(false);
    services.network.setOnline(true);

    await expect.poll(listSyncStates).toEqual(['sent']);
  });

  it('is sent on return to the foreground', async () => {
    services.system.enterForeground();

    await expect.poll(listSyncStates).toEqual(['sent']);
  });

  it('is sent after a restart', async () => {
    await openApp(services);

    await expect.poll(listSyncStates).toEqual(['sent']);
  });

  it('is sent after the retry delay', async () => {
    services.clock.advanceTime(5000);

    await expect.poll(listSyncStates).toEqual(['sent']);
  });

  it('is retried under its own install ID after a reset', async () => {
    await resetInstall(services);
    await flushUploads(services);

    const [firstHeaders, retryHeaders] = request.mock.calls.map(([config]) => config.headers);
    expect(retryHeaders).toEqual(firstHeaders);
  });

  it('keeps its id and createdAt, with a new sentAt', async () => {
    services.clock.advanceTime(3 * MS_PER_HOUR);
    await flushUploads(services);

    const [firstBody, retryBody] = request.mock.calls.map(([config]) => config.data);
    expect(retryBody).toEqual({ ...firstBody, sentAt: '2027-07-17T19:00:00.000Z' });
  });
});

it.each([
  [1, 10_000],
  [2, 20_000],
  [12, 10 * MS_PER_MINUTE],
])('after %i failed retries, waits up to %i ms', async (retryCount, maxDelayMs) => {
  const startInterval = vi.spyOn(services.clock, 'startInterval');
  request.mockRejectedValue(new Error('Network Error'));
  await queueReport(services, 'summit', DRAFT);

  await Promise.all(range(retryCount).map(() => flushUploads(services)));

  const delayMs = startInterval.mock.lastCall?.[1];
  expect(delayMs).toBeGreaterThan(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

it.each([
  ['a Wi-Fi login page', { status: 200, data: '<html>Sign in</html>' }],
  ['a refusal by a proxy', { status: 403, data: 'Forbidden' }],
  ['a server outage', buildRefusal('unavailable')],
])('keeps a report queued after %s', async (_name, response) => {
  request.mockResolvedValue(response);

  await queueReport(services, 'summit', DRAFT);

  expect(listSyncStates()).toEqual(['queued']);
});

it.each([
  ['rate_limited', 'failed'],
  ['internal_error', 'queued'],
] as const)('sends a rating behind a report that %s leaves %s', async (code, expectedState) => {
  request.mockImplementation(async (config) =>
    config.url === '/reports' ? buildRefusal(code) : acknowledgeRequest(config),
  );

  await Promise.all([queueReport(services, 'summit', DRAFT), queueRating(services, 'summit', 4)]);

  expect(listSyncStates()).toEqual([expectedState, 'sent']);
});

it('keeps the latest rating of each trail', async () => {
  await queueRating(services, 'summit', 2);
  await queueRating(services, 'creek', 3);
  await queueRating(services, 'summit', 5);

  expect(getUploadStore(services).getState().uploads).toMatchObject([
    { trailId: 'creek', stars: 3 },
    { trailId: 'summit', stars: 5 },
  ]);
});

it('tells the hiker when the queue cannot be saved', async () => {
  vi.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await queueReport(services, 'summit', DRAFT);

  expect(getToastStore(services).getState().toast?.kind).toBe('error');
});
