import path from 'node:path';

import { commandEnvironmentSchema, readEnvironment } from '@lodgepole/server/config';
import { getDatabaseName, replaceDatabaseName } from '@lodgepole/server/database/localDatabase';

const { DATABASE_URL, STORAGE_DIR } = readEnvironment(commandEnvironmentSchema);

/** Browser tests have their own ports, database and files, so they can run beside `npm run dev`. */
export const SERVER_ENVIRONMENT = {
  PORT: process.env.E2E_PORT ?? '4001',
  PREVIEW_PORT: process.env.E2E_PREVIEW_PORT ?? '8082',
  DATABASE_URL: replaceDatabaseName(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_e2e`),
  STORAGE_DIR: path.join(STORAGE_DIR, 'e2e'),
};

export const API_URL = `http://127.0.0.1:${SERVER_ENVIRONMENT.PORT}`;
export const PREVIEW_URL = `http://localhost:${SERVER_ENVIRONMENT.PREVIEW_PORT}`;
