import { randomUUID } from 'node:crypto';

import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import { addDays, addHours, addMinutes, subDays, subHours, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { importParallelTrails, requestTrail } from '../../__tests__/support/parallelTrails';
import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import { deleteExpiredReportsJob } from '../deleteExpiredReportsJob';
import { listInstallReports } from '../queries';

const START_TIME = new Date('2027-07-17T16:00:00Z');
const INSTALL_ID = randomUUID();

let testServer: TestServer;
let aspenId: string;
let birchId: string;
let now = START_TIME;

beforeAll(async () => {
  testServer = await createTestServer({ getNow: () => now });
  ({ aspenId, birchId } = await importParallelTrails(testServer));
});

beforeEach(async () => {
  now = START_TIME;
  await sql`DELETE FROM reports`.execute(testServer.dependencies.database);
});

afterAll(() => testServer.close());

function postReport(overrides: object = {}, installId: string = INSTALL_ID) {
  return testServer.server.inject({
    method: 'POST',
    url: '/reports',
    headers: { [INSTALL_ID_HEADER]: installId },
    body: { id: randomUUID(), trailId: aspenId, tags: ['mud'], createdAt: now, ...overrides },
  });
}

async function postConcurrently(reports: object[]) {
  const responses = await Promise.all(reports.map((report) => postReport(report)));
  return responses.map(({ statusCode }) => statusCode).sort();
}

async function listReports() {
  return (await requestTrail(testServer, aspenId)).reports;
}

describe('a report', () => {
  it('appears on its trail without the install ID', async () => {
    const report = { id: randomUUID(), tags: ['snow', 'ice'], note: "<b>It's icy</b>" };

    await postReport(report);

    expect(await listReports()).toEqual([
      { ...report, trailId: aspenId, createdAt: now.toISOString() },
    ]);
  });

  it('is hidden 14 days after its observation', async () => {
    await postReport({ createdAt: subDays(now, 13), note: 'old' });
    await postReport({ note: 'new' });

    now = addHours(now, 25);

    expect(await listReports()).toMatchObject([{ note: 'new' }]);
  });

  it('is deleted 14 days after its arrival', async () => {
    await postReport({ note: 'old' });
    now = addDays(now, 15);
    await postReport({ note: 'new' });

    await deleteExpiredReportsJob.run(testServer.dependencies, null);

    const records = await listInstallReports(testServer.dependencies.database, INSTALL_ID, aspenId);
    expect(records).toMatchObject([{ note: 'new' }]);
  });

  it('survives a re-import', async () => {
    const response = await postReport();

    await importParallelTrails(testServer);

    expect(await listReports()).toEqual([response.json()]);
  });

  it.each([
    ['no tags', { tags: [] }, 400],
    ['an unknown tag', { tags: ['lava'] }, 400],
    ['281 characters', { note: 'a'.repeat(281) }, 400],
    ['5,000 combining marks', { note: `a${'\u0301'.repeat(5000)}` }, 400],
    ['a malformed time', { createdAt: 'yesterday' }, 400],
    ['an unknown trail', { trailId: 'unknown' }, 404],
    ['a time 15 days ago', { createdAt: subDays(START_TIME, 15) }, 422],
  ])('with %s is refused', async (_name, overrides, expectedStatus) => {
    expect((await postReport(overrides)).statusCode).toBe(expectedStatus);
  });

  it('requires an install ID', async () => {
    expect((await postReport({}, '')).statusCode).toBe(401);
  });

  it.each([
    ['280 emoji', '👨‍👩‍👧‍👦'.repeat(280), '👨‍👩‍👧‍👦'.repeat(280)],
    ['NUL', ' a\0b ', 'ab'],
    ['a lone surrogate', 'a\ud800', 'a\ufffd'],
  ])('stores a note with %s', async (_name, note, expectedNote) => {
    await postReport({ note });

    expect(await listReports()).toMatchObject([{ note: expectedNote }]);
  });
});

describe('a repeated id', () => {
  it('returns the stored report', async () => {
    const id = randomUUID();
    const first = await postReport({ id, note: 'first' });

    const retry = await postReport({ id, note: 'changed' });

    expect(retry.json()).toEqual(first.json());
  });

  it('is acknowledged in concurrent requests', async () => {
    const report = { id: randomUUID() };

    expect(await postConcurrently([report, report, report])).toEqual([200, 200, 200]);
  });

  it('from another install neither reveals nor changes the report', async () => {
    const id = randomUUID();
    await postReport({ id, note: 'original' });

    const response = await postReport({ id, note: 'changed' }, randomUUID());

    expect(response.statusCode).toBe(409);
    expect(response.body).not.toContain('original');
    expect(await listReports()).toMatchObject([{ note: 'original' }]);
  });
});

describe('the limits', () => {
  it('accept one of several concurrent reports', async () => {
    expect(await postConcurrently([{}, {}, {}, {}, {}])).toEqual([200, 429, 429, 429, 429]);
  });

  it.each([
    [59, 429],
    [60, 200],
    [180, 200],
  ])(
    'answer a report observed %i minutes before a stored one with %i',
    async (minutes, expectedStatus) => {
      await postReport();

      const response = await postReport({ createdAt: subMinutes(now, minutes) });

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  it('apply per install', async () => {
    await postReport();

    expect((await postReport({}, randomUUID())).statusCode).toBe(200);
  });

  it('apply per trail', async () => {
    await postReport();

    expect((await postReport({ trailId: birchId })).statusCode).toBe(200);
  });

  it('accept four backdated reports a day', async () => {
    const reports = range(1, 7).map((hours) => ({ createdAt: subHours(now, hours) }));

    expect(await postConcurrently(reports)).toEqual([200, 200, 200, 200, 429, 429]);
  });

  it('treat future times as the present', async () => {
    const reports = range(1, 4).map((days) => ({ createdAt: addDays(now, days) }));

    expect(await postConcurrently(reports)).toEqual([200, 429, 429]);
  });

  it('list five reports of one install', async () => {
    await postConcurrently(range(5).map((hours) => ({ createdAt: subHours(now, hours) })));
    now = addHours(now, 1);
    await postReport();

    expect(await listReports()).toHaveLength(5);
  });
});

it.each(['2001-01-01T00:00:00Z', '2040-01-01T00:00:00Z'])(
  'corrects a clock that reads %s by sentAt',
  async (createdAt) => {
    const response = await postReport({ createdAt, sentAt: addMinutes(createdAt, 90) });

    expect(response.json().createdAt).toBe(subMinutes(now, 90).toISOString());
  },
);
