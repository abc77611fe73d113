import { randomUUID } from 'node:crypto';

import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import {
  importParallelTrails,
  requestNearbyTrails,
  requestTrail,
} from '../../__tests__/support/parallelTrails';
import { createTestServer, type TestServer } from '../../__tests__/support/testServer';

let testServer: TestServer;
let birchId: string;
let cedarId: string;

beforeAll(async () => {
  testServer = await createTestServer();
  ({ birchId, cedarId } = await importParallelTrails(testServer));
});

beforeEach(async () => {
  await sql`DELETE FROM ratings`.execute(testServer.dependencies.database);
});

afterAll(() => testServer.close());

function postRating(trailId: string, stars: number, installId: string = randomUUID()) {
  return testServer.server.inject({
    method: 'POST',
    url: '/ratings',
    headers: { [INSTALL_ID_HEADER]: installId },
    body: { trailId, stars },
  });
}

it('returns the rating without the install ID', async () => {
  const response = await postRating(birchId, 4);

  expect(response.json()).toEqual({ trailId: birchId, stars: 4, createdAt: expect.any(String) });
});

it('averages concurrent ratings', async () => {
  await Promise.all([5, 4, 4].map((stars) => postRating(birchId, stars)));

  expect(await requestTrail(testServer, birchId)).toMatchObject({
    ratingAvg: 4.33,
    ratingCount: 3,
  });
});

it('gives an unrated trail no average', async () => {
  expect(await requestTrail(testServer, birchId)).toMatchObject({
    ratingAvg: null,
    ratingCount: 0,
  });
});

it('replaces the earlier rating of the same install', async () => {
  const installId = randomUUID();
  await postRating(birchId, 1, installId);

  await postRating(birchId, 5, installId);

  expect(await requestTrail(testServer, birchId)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

it.each([0, 6, 3.5])('refuses %d stars', async (stars) => {
  expect((await postRating(birchId, stars)).statusCode).toBe(400);
});

it('refuses an unknown trail', async () => {
  expect((await postRating('unknown', 3)).statusCode).toBe(404);
});

it('requires an install ID', async () => {
  expect((await postRating(birchId, 3, '')).statusCode).toBe(401);
});

it('includes the rating in search results', async () => {
  await postRating(birchId, 4);

  const response = await testServer.server.inject('/search?q=birch');

  expect(response.json().trails).toMatchObject([{ ratingAvg: 4, ratingCount: 1 }]);
});

it('sorts nearby trails by rating, with unrated ones last', async () => {
  await postRating(birchId, 2);
  await postRating(cedarId, 5);

  const trails = await requestNearbyTrails(testServer, 'rating');

  expect(trails.map(({ ratingAvg }) => ratingAvg)).toEqual([5, 2, null]);
});

it('keeps ratings across a re-import', async () => {
  await postRating(birchId, 4);

  await importParallelTrails(testServer);

  expect(await requestTrail(testServer, birchId)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});
