import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import { chunk, range } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';

import { buildFix, createShareApi } from './shareApi';

const { dependencies, startShare, advanceTime, close } = await createShareApi();
afterAll(close);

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
