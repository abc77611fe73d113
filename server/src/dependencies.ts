import type pg from 'pg';

import type { LanguageModel } from './ai/model/languageModel';
import type { FeedClient } from './alerts/feedClient';
import type { CatalogRegistry } from './catalog/catalogRegistry';
import type { Database } from './database/connection';

/** Everything that the routes need from outside. Each server entry builds its own. */
export interface ServerDependencies {
  database: Database;
  pool: pg.Pool;
  catalogs: CatalogRegistry;
  storageDirectory: string;
  /** The disk space that finished region packs may take. */
  maxPackStorageBytes: number;
  /** The origin of share links, without a trailing slash. */
  publicBaseUrl: string;
  feedClient: FeedClient;
  /** Null where the operator has set no model. */
  languageModel: LanguageModel | null;
  logLevel: 'debug' | 'info' | 'warn' | 'error' | 'silent';
  getNow: () => Date;
}
