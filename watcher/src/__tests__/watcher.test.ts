import type { WatcherState } from '@lodgepole/core/api/watcher';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { getHeadline, listNotes } from '../headline';
import { fetchSnapshot, INITIAL_SNAPSHOT, type Snapshot } from '../polling';

const NOW = new Date(2027, 6, 17, 15, 0);
const EARLIER = new Date(2027, 6, 17, 14, 13).toISOString();
const FIX = { t: EARLIER, lat: 38.9, lon: -120.08, accuracyM: 5 };
const SOS = { isActive: true, cause: 'button', changedAt: EARLIER } as const;

function buildSnapshot(overrides: Partial<WatcherState> = {}, failureCount = 0): Snapshot {
  const share: WatcherState = {
    state: 'active',
    phase: 'live',
    serverTime: NOW.toISOString(),
    units: 'imperial',
    lastContactAt: EARLIER,
    latestFix: FIX,
    lastFixAt: EARLIER,
    expectedReturnAt: EARLIER,
    isOverdue: false,
    isSilent: false,
    isPaused: false,
    battery: null,
    sos: null,
    end: null,
    mapRevision: 1,
    ...overrides,
  };
  return { ...INITIAL_SNAPSHOT, share, failureCount };
}

function stubResponse(response: Response) {
  vi.stubGlobal('fetch', async () => response);
}

afterEach(() => vi.unstubAllGlobals());

describe('headline', () => {
  it('says since when there is no contact, and that gaps are normal', () => {
    expect(getHeadline(buildSnapshot({ phase: 'stale' }), NOW.getTime())).toMatchObject({
      title: 'No contact since 2:13\u00A0PM',
      message: expect.stringContaining('Gaps are normal'),
    });
  });

  it.each([
    ['live', 'Reconnecting'],
    ['sos', 'SOS'],
    ['overdue', 'Overdue'],
  ] as const)('labels the phase %s as %s when the connection is lost', (phase, label) => {
    expect(getHeadline(buildSnapshot({ phase }, 2), NOW.getTime()).label).toBe(label);
  });

  it('names a missed check-in as the cause of SOS', () => {
    const snapshot = buildSnapshot({ phase: 'sos', sos: { ...SOS, cause: 'check_in' } });

    expect(getHeadline(snapshot, NOW.getTime()).title).toBe('SOS: missed check-in');
  });

  it('notes an SOS that was still on when the share timed out', () => {
    const snapshot = buildSnapshot({ phase: 'ended', sos: SOS });

    expect(listNotes(snapshot, NOW.getTime())).toEqual(['SOS was still on when sharing ended.']);
  });
});

describe('polling', () => {
  it('keeps the track when an answer omits it', async () => {
    stubResponse(Response.json(buildSnapshot({ phase: 'sos' }).share));

    const { share } = await fetchSnapshot('/state', buildSnapshot({ track: [FIX] }));

    expect(share).toMatchObject({ phase: 'sos', track: [FIX] });
  });

  it.each([404, 410])('forgets the share when the API answers %d', async (status) => {
    stubResponse(Response.json({ error: {} }, { status }));

    expect(await fetchSnapshot('/state', buildSnapshot())).toMatchObject({
      isExpired: true,
      share: null,
    });
  });

  it.each([
    ['an outage', Response.json({ error: {} }, { status: 503 })],
    ["a proxy's 404 page", new Response('<html>', { status: 404 })],
  ])('keeps the share and counts a failure for %s', async (_description, response) => {
    stubResponse(response);

    expect(await fetchSnapshot('/state', buildSnapshot())).toEqual(buildSnapshot({}, 1));
  });
});
