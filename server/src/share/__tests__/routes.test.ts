import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import { MS_PER_DAY, MS_PER_HOUR } from '@lodgepole/core/units/time';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { chunk, range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';

import { saveEntitlement } from '../../entitlements/queries';
import { expireSharesJob } from '../lifetime';
import { buildFix, createShareApi } from './shareApi';

const { server, dependencies, startShare, advanceTime, close } = await createShareApi();
afterAll(close);

const RAISE = { isActive: true, sequence: 1 };
const CANCEL = { isActive: false, sequence: 2 };

function buildStatus(overrides: object = {}) {
  const sentAt = dependencies.getNow().toISOString();
  return {
    sequence: 1,
    sentAt,
    expectedReturnAt: null,
    isPaused: false,
    battery: null,
    ...overrides,
  };
}

async function countStoredFixes(shareId: string) {
  const statement = sql`SELECT 1 FROM share_fixes WHERE share_id = ${shareId}`;
  return (await statement.execute(dependencies.database)).rows.length;
}

describe('start', () => {
  it('returns a link on publicBaseUrl with a 128-bit token', async () => {
    const { link, token } = await startShare();

    expect(token).toMatch(/^[0-9a-f]{32}$/);
    expect(link).toBe(`${dependencies.publicBaseUrl}/watcher/${token}`);
  });

  it('answers 403 on the free tier', async () => {
    const headers = await createInstallHeaders(dependencies, 'free');

    const response = await server.inject({ method: 'POST', url: '/share', headers, body: {} });

    expect(response.statusCode).toBe(403);
  });

  it('waits for the first fix', async () => {
    const share = await startShare();

    expect(await share.getState()).toMatchObject({
      state: 'active',
      phase: 'waiting',
      latestFix: null,
      track: [],
    });
  });
});

describe('access', () => {
  it.each([
    ['fix', { fixes: [buildFix('10:05')] }],
    ['sos', RAISE],
    ['course', { course: null }],
    ['end', {}],
  ])('refuses /%s from another install', async (action, body) => {
    const share = await startShare();
    const stateBefore = await share.getState();

    const response = await share.post(
      action,
      body,
      await createInstallHeaders(dependencies, 'pro'),
    );

    expect(response.statusCode).toBe(404);
    expect(await share.getState()).toEqual(stateBefore);
  });

  it('shows a watcher neither the share ID nor the install ID', async () => {
    const share = await startShare();

    const { body } = await share.requestState();

    expect(body).not.toContain(share.id);
    expect(body).not.toContain(share.headers[INSTALL_ID_HEADER]);
  });

  it.each([
    ['fix', { fixes: [buildFix('10:05')] }],
    ['sos', RAISE],
  ])('accepts /%s after the entitlement lapses', async (action, body) => {
    const share = await startShare();
    await saveEntitlement(dependencies.database, share.headers[INSTALL_ID_HEADER], {
      tier: 'free',
      activeUntil: null,
    });

    expect((await share.post(action, body)).statusCode).toBe(200);
  });

  it('accepts SOS from an install that is over the start rate limit', async () => {
    const { headers, post } = await startShare();
    const starts = await Promise.all(
      range(30).map(() => server.inject({ method: 'POST', url: '/share', headers, body: {} })),
    );

    const response = await post('sos', RAISE);

    expect(starts.map(({ statusCode }) => statusCode)).toContain(429);
    expect(response.json()).toEqual(RAISE);
  });
});

describe('fixes', () => {
  it('turns 10:05, 10:01, 10:03, 10:05 into three ordered points with the marker at 10:05', async () => {
    const share = await startShare();

    await share.post('fix', { fixes: [buildFix('10:05')] });
    await share.post('fix', { fixes: [buildFix('10:01')] });
    await share.post('fix', { fixes: [buildFix('10:03')] });
    await share.post('fix', { fixes: [buildFix('10:05')] });

    expect(await share.getState()).toMatchObject({
      phase: 'live',
      latestFix: buildFix('10:05'),
      track: [buildFix('10:01'), buildFix('10:03'), buildFix('10:05')],
    });
  });

  it('leaves the marker alone when an older fix arrives last', async () => {
    const share = await startShare();
    await share.post('fix', { fixes: [buildFix('10:05'), buildFix('10:05'), buildFix('10:03')] });

    await share.post('fix', { fixes: [buildFix('10:01')] });

    expect((await share.getState()).latestFix).toEqual(buildFix('10:05'));
  });

  it('loses no fix of concurrent uploads', async () => {
    const share = await startShare();
    const fixes = range(10, 40).map((minute) => buildFix(`09:${minute}`));

    await Promise.all(fixes.map((fix) => share.post('fix', { fixes: [fix] })));

    expect(await share.getState()).toMatchObject({ track: fixes, latestFix: fixes.at(-1) });
  });

  it('moves the marker on after the phone clock is set back', async () => {
    const share = await startShare();
    await share.post('fix', { fixes: [buildFix('23:00')] });

    await share.post('fix', { fixes: [buildFix('10:05')], status: buildStatus() });

    expect((await share.getState()).latestFix).toEqual(buildFix('10:05'));
  });

  it('dates a fix by the server clock when the phone is 3 hours ahead', async () => {
    const share = await startShare();

    await share.post('fix', {
      fixes: [buildFix('13:03')],
      status: buildStatus({ sentAt: '2027-07-17T13:05:30Z' }),
    });

    expect((await share.getState()).lastFixAt).toBe(buildFix('10:03').t);
  });

  it('thins 3,000 fixes to at most 1,000, keeping the first and the last 250', async () => {
    const share = await startShare();
    const fixes = range(3000).map((index) => ({
      ...buildFix('10:00'),
      t: new Date(Date.UTC(2027, 6, 14, 0, index)).toISOString(),
    }));
    await Promise.all(chunk(fixes, 1000).map((batch) => share.post('fix', { fixes: batch })));

    const { track } = await share.getState();

    expect(track.length).toBeLessThanOrEqual(1000);
    expect([track[0], ...track.slice(-250)]).toEqual([fixes[0], ...fixes.slice(-250)]);
  });

  it('omits the track for a watcher that has the current mapRevision', async () => {
    const share = await startShare();
    await share.post('fix', { fixes: [buildFix('10:05')] });
    const { mapRevision } = await share.getState();

    expect(await share.getState(`?mapRevision=${mapRevision}`)).not.toHaveProperty('track');
  });

  it.each([
    ['a latitude of 91', [buildFix('10:05', 91)]],
    ['the year 0', [{ ...buildFix('10:05'), t: '0000-01-01T00:00:00Z' }]],
    ['1,001 fixes', range(1001).map(() => buildFix('10:05'))],
  ])('answers 400 for %s', async (_description, fixes) => {
    const share = await startShare();

    expect((await share.post('fix', { fixes })).statusCode).toBe(400);
  });
});

describe('SOS', () => {
  it('stays canceled when the raise is retried late', async () => {
    const share = await startShare();
    await share.post('sos', RAISE);
    await share.post('sos', CANCEL);

    const response = await share.post('sos', RAISE);

    expect(response.json()).toEqual(CANCEL);
    expect(await share.getState()).toMatchObject({ state: 'active', phase: 'sos_canceled' });
  });

  it('stays raised when an earlier cancel is retried late', async () => {
    const share = await startShare();
    await share.post('sos', { isActive: true, sequence: 3 });

    await share.post('sos', CANCEL);

    expect((await share.getState()).state).toBe('sos');
  });

  it('is dated when the hiker raised it, not when it arrived', async () => {
    const share = await startShare();

    await share.post('sos', { ...RAISE, cause: 'check_in', delayS: 90 });

    expect((await share.getState()).sos).toEqual({
      isActive: true,
      cause: 'check_in',
      changedAt: '2027-07-17T10:04:00.000Z',
    });
  });

  it('outranks silence and a passed return time', async () => {
    const share = await startShare({ expectedReturnAt: '2027-07-17T11:00:00Z' });
    await share.post('sos', RAISE);

    advanceTime(MS_PER_DAY);

    expect(await share.getState()).toMatchObject({ phase: 'sos', isOverdue: true, isSilent: true });
  });
});

describe('status', () => {
  it('is stale, not overdue, after silence with no return time', async () => {
    const share = await startShare();
    await share.post('fix', { fixes: [buildFix('10:05')] });

    advanceTime(10 * MS_PER_HOUR);

    expect((await share.getState()).phase).toBe('stale');
  });

  it('is overdue once expectedReturnAt passes, with no request from the phone', async () => {
    const share = await startShare({ expectedReturnAt: '2027-07-17T11:00:00Z' });

    advanceTime(MS_PER_HOUR);

    expect((await share.getState()).phase).toBe('overdue');
  });

  it('keeps a new return time when an earlier upload arrives late', async () => {
    const share = await startShare();
    const expectedReturnAt = '2027-07-17T18:00:00.000Z';
    await share.post('fix', { fixes: [], status: buildStatus({ sequence: 2, expectedReturnAt }) });

    await share.post('fix', { fixes: [], status: buildStatus({ sequence: 1 }) });

    expect((await share.getState()).expectedReturnAt).toBe(expectedReturnAt);
  });

  it('shows a paused hike as paused', async () => {
    const share = await startShare();

    await share.post('fix', {
      fixes: [buildFix('10:05')],
      status: buildStatus({ isPaused: true }),
    });

    expect((await share.getState()).phase).toBe('paused');
  });

  it('is not live while the phone uploads without a recent fix', async () => {
    const share = await startShare();

    await share.post('fix', { fixes: [buildFix('09:30')], status: buildStatus() });

    expect((await share.getState()).phase).toBe('no_gps');
  });

  it('answers 400 for a course name with a NUL', async () => {
    const share = await startShare();
    const course = {
      name: 'Ridge\0',
      positions: [
        [-120, 38],
        [-120, 39],
      ],
    };

    expect((await share.post('course', { course })).statusCode).toBe(400);
  });
});

describe('end', () => {
  it.each([
    ['fix', { fixes: [buildFix('10:05')] }],
    ['sos', RAISE],
  ])('answers 410 to /%s after the end', async (action, body) => {
    const share = await startShare();
    await share.post('end');

    expect((await share.post(action, body)).statusCode).toBe(410);
  });

  it.each([
    [MS_PER_DAY - 1, 200],
    [MS_PER_DAY, 410],
  ])('answers a watcher %d ms after the first of two stops with %d', async (ageMs, statusCode) => {
    const share = await startShare();
    await share.post('end');
    advanceTime(ageMs);
    await share.post('end');

    expect((await share.requestState()).statusCode).toBe(statusCode);
  });

  it('ends a share 7 days after its last upload, without the job', async () => {
    const share = await startShare();

    advanceTime(7 * MS_PER_DAY);

    expect(await share.getState()).toMatchObject({ state: 'ended', end: { reason: 'inactivity' } });
  });

  it.each([
    [6, 1],
    [7.5, 1],
    [8, 0],
  ])('after %d days of silence, the job leaves %d fixes', async (dayCount, expectedCount) => {
    const share = await startShare();
    await share.post('fix', { fixes: [buildFix('10:05')] });
    advanceTime(dayCount * MS_PER_DAY);

    await expireSharesJob.run(dependencies);

    expect(await countStoredFixes(share.id)).toBe(expectedCount);
  });

  it('deletes the fixes 24 hours after Stop', async () => {
    const share = await startShare();
    await share.post('fix', { fixes: [buildFix('10:05')] });
    await share.post('end');
    advanceTime(MS_PER_DAY);

    await expireSharesJob.run(dependencies);

    expect(await countStoredFixes(share.id)).toBe(0);
  });
});
