import { buildCells, FOREST, toPoint } from '@lodgepole/core/land/__tests__/testCells';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { killProcess, startRecording } from '../../../__tests__/support/recordingPhone';
import { cacheEntitlement } from '../../billing/entitlementStore';
import { finishHike } from '../../recording/finishHike';
import { RETRY_INTERVAL_MS } from '../neighborhood';
import { MIN_RECOVERY_DURATION_MS, OUTAGE_NOTICE_DELAY_MS } from '../warningAvailability';

const { readCells } = vi.hoisted(() => ({ readCells: vi.fn() }));
vi.mock('../landProvider', () => ({ getLandProvider: () => ({ readCells }) }));

const NOTICE_ID = 'landWarningOutage';
const CELLS = buildCells([[0, 15_000, FOREST]]);
const START = toPoint(1000);
/** Outside the cells that are loaded at `START`. */
const DISTANT_POINT = toPoint(12_000);

let services: FakeServices;

function setTier(tier: 'free' | 'pro') {
  return cacheEntitlement(services, { tier, activeUntil: null });
}

function emitFixAfter(delayMs: number, point = START) {
  services.clock.advanceTime(delayMs);
  const timeMs = services.clock.getNowMs();
  return services.location.emitFixes([{ ...point, timeMs, altM: null, accuracyM: 5 }]);
}

async function failLoadsFor(durationMs: number, point = START) {
  readCells.mockRejectedValue(new Error('no response'));
  await emitFixAfter(1000, point);
  await emitFixAfter(durationMs, point);
}

async function allowLoadsFor(durationMs: number) {
  readCells.mockResolvedValue(CELLS);
  await emitFixAfter(RETRY_INTERVAL_MS);
  await emitFixAfter(durationMs);
}

function findNoticeBody() {
  return services.notifications.store.getState().delivered.find(({ id }) => id === NOTICE_ID)?.body;
}

beforeEach(async () => {
  readCells.mockReset().mockResolvedValue(CELLS);
  ({ services } = await startRecording());
  await setTier('pro');
});

describe('a lapsed tier', () => {
  it('notifies with the next fix', async () => {
    await emitFixAfter(1000);
    await setTier('free');

    await emitFixAfter(1000);

    expect(findNoticeBody()).toMatch(/^Your Pro plan has ended/);
  });

  it('does not notify on a hike that never had the warnings', async () => {
    await setTier('free');

    await emitFixAfter(1000);

    expect(findNoticeBody()).toBeUndefined();
  });
});

describe('land that does not load', () => {
  it('notifies after a minute', async () => {
    await failLoadsFor(OUTAGE_NOTICE_DELAY_MS);

    expect(findNoticeBody()).toMatch(/^Land here can’t load/);
  });

  it('does not notify when a retry succeeds within a minute', async () => {
    await failLoadsFor(RETRY_INTERVAL_MS);

    await allowLoadsFor(OUTAGE_NOTICE_DELAY_MS);

    expect(findNoticeBody()).toBeUndefined();
  });
});

it('notifies after a minute in an area without land data', async () => {
  readCells.mockResolvedValue([]);
  await emitFixAfter(1000);

  await emitFixAfter(OUTAGE_NOTICE_DELAY_MS);

  expect(findNoticeBody()).toMatch(/^We have no ownership records/);
});

describe('a notification that the hiker has dismissed', () => {
  beforeEach(async () => {
    await failLoadsFor(OUTAGE_NOTICE_DELAY_MS);
    services.notifications.dismissNotification(NOTICE_ID);
  });

  it('is not repeated after a restart', async () => {
    services = killProcess(services);
    await services.location.startUpdates();

    await failLoadsFor(OUTAGE_NOTICE_DELAY_MS);

    expect(findNoticeBody()).toBeUndefined();
  });

  it('is not repeated after a recovery of under 30 minutes', async () => {
    await allowLoadsFor(MIN_RECOVERY_DURATION_MS / 2);

    await failLoadsFor(OUTAGE_NOTICE_DELAY_MS, DISTANT_POINT);

    expect(findNoticeBody()).toBeUndefined();
  });

  it('is repeated after a recovery of 30 minutes', async () => {
    await allowLoadsFor(MIN_RECOVERY_DURATION_MS);

    await failLoadsFor(OUTAGE_NOTICE_DELAY_MS, DISTANT_POINT);

    expect(findNoticeBody()).toMatch(/^Land here can’t load/);
  });
});

describe('a delivered notification', () => {
  beforeEach(() => failLoadsFor(OUTAGE_NOTICE_DELAY_MS));

  it('is removed after a recovery of 30 minutes', async () => {
    await allowLoadsFor(MIN_RECOVERY_DURATION_MS);

    expect(findNoticeBody()).toBeUndefined();
  });

  it('is removed when the hike is finished', async () => {
    await finishHike(services);

    expect(findNoticeBody()).toBeUndefined();
  });
});
