import { tmpdir } from 'node:os';

import { expect, it, onTestFinished } from 'vitest';

import { buildTestDatabaseUrl, dropDatabase } from '../../__tests__/support/testDatabase';
import { createDatabaseIfMissing, migrateDatabase } from '../setup';
import { explainSetupError, SQL_STATE } from '../setupErrors';

it('says how to start an unreachable server', async () => {
  const databaseUrl = `postgresql:///lodgepole?host=${tmpdir()}/no-socket-directory`;

  await expect(migrateDatabase(databaseUrl)).rejects.toThrow(
    /^PostgreSQL is not reachable at .* Start it/,
  );
});

it('says how to create a missing database', async () => {
  await expect(migrateDatabase(buildTestDatabaseUrl())).rejects.toThrow('Create it with: createdb');
});

it.each([
  [SQL_STATE.invalidAuthorization, 'createuser --superuser hiker'],
  [SQL_STATE.featureNotSupported, 'PostGIS is not installed'],
])('explains SQLSTATE %s with "%s"', (code, expected) => {
  const error = Object.assign(new Error('refused'), { code });

  expect(explainSetupError(error, 'postgresql://hiker@localhost/lodgepole').message).toContain(
    expected,
  );
});

it('lets replicas migrate a new database at the same time', async () => {
  const databaseUrl = buildTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const migrations = Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  await expect(migrations).resolves.toHaveLength(2);
});
