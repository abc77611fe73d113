import { randomUUID } from 'node:crypto';

import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { afterAll, expect, it } from 'vitest';

import { createTestServer } from '../../__tests__/support/testServer';
import { saveEntitlement } from '../queries';
import { requireFeature } from '../requireFeature';

const { server, dependencies, close } = await createTestServer({
  getNow: () => new Date('2027-06-01'),
});
server.get('/paid', { onRequest: requireFeature(dependencies, 'landOwnership') }, () => 'ok');
afterAll(close);

async function getTierOfGrant(activeUntil: Date) {
  const installId = randomUUID();
  await saveEntitlement(dependencies.database, installId, { tier: 'pro', activeUntil });
  const response = await server.inject({
    url: '/entitlement',
    headers: { 'x-install-id': installId },
  });
  return response.json().tier;
}

it('puts an unknown install on the free tier', async () => {
  const response = await server.inject({
    url: '/entitlement',
    headers: { 'x-install-id': randomUUID() },
  });

  expect(response.json()).toEqual({
    tier: 'free',
    activeUntil: null,
    checkedAt: '2027-06-01T00:00:00.000Z',
  });
});

it('reports a grant before its activeUntil', async () => {
  expect(await getTierOfGrant(new Date('2027-06-02'))).toBe('pro');
});

it('reports the free tier after activeUntil', async () => {
  expect(await getTierOfGrant(new Date('2027-05-31'))).toBe('free');
});

it('refuses an install ID that is not a UUID', async () => {
  const response = await server.inject({ url: '/entitlement', headers: { 'x-install-id': '1' } });

  expect(response.json().error.code).toBe('install_id_required');
});

it.each([
  ['free', 403],
  ['pro', 200],
  ['pro_ai', 200],
])('answers a Pro route on tier %s with %d', async (tier, expectedStatus) => {
  const headers = await createInstallHeaders(dependencies, tier);

  const response = await server.inject({ url: '/paid', headers });

  expect(response.statusCode).toBe(expectedStatus);
});

it('answers a Pro route with 403 when there is no install ID', async () => {
  const response = await server.inject('/paid');

  expect(response.statusCode).toBe(403);
});
