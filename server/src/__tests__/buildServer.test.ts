import { afterAll, expect, it, onTestFinished } from 'vitest';

import { buildServer } from '../buildServer';
import { connectDatabase } from '../database/connection';
import { buildTestDatabaseUrl } from './support/testDatabase';
import { createTestServer } from './support/testServer';

const { server, dependencies, close } = await createTestServer();
afterAll(close);

it('reports health while the database answers', async () => {
  const response = await server.inject('/health');

  expect(response.json()).toEqual({ status: 'ok' });
});

it('answers /health with 503 when the database refuses the connection', async () => {
  const { database, close: closeDatabase } = connectDatabase(buildTestDatabaseUrl());
  onTestFinished(closeDatabase);
  const disconnectedServer = await buildServer({ ...dependencies, database, logLevel: 'silent' });

  const response = await disconnectedServer.inject('/health');

  expect(response.statusCode).toBe(503);
});

it('answers 503 for catalog routes before the first import', async () => {
  const response = await server.inject('/version');

  expect(response.statusCode).toBe(503);
});

it('serves no dev route', async () => {
  const response = await server.inject({
    method: 'PUT',
    url: '/dev/entitlement',
    body: { tier: 'pro' },
  });

  expect(response.json().error.code).toBe('not_found');
});

it('generates the OpenAPI document from the route schemas', async () => {
  const response = await server.inject('/openapi.json');

  expect(response.json().paths['/search'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'q', required: true }),
  );
});
