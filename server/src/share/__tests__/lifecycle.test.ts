import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import { MS_PER_DAY } from '@lodgepole/core/units/time';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';

import { saveEntitlement } from '../../entitlements/queries';
import { expireSharesJob } from '../lifetime';
import { buildFix, createShareApi } from './shareApi';

const { server, dependencies, startShare, advanceTime, close } = await createShareApi();
afterAll(close);

const RAISE = { isActive: true, sequence: 1 };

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
