import type { TestProject } from 'vitest/node';

import { createDatabaseIfMissing, migrateDatabase } from '../../database/setup';
import { buildTestDatabaseUrl, dropDatabase } from './testDatabase';

/** Vitest global setup: one migrated database, which each test server clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = buildTestDatabaseUrl();
  await createDatabaseIfMissing(templateDatabaseUrl);
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
