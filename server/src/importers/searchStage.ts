import { formatCount } from '@lodgepole/core/units/quantity';
import Sqlite from 'better-sqlite3';

import { readSearchEntries } from '../search/entries';
import { getSearchIndexPath, writeSearchIndex } from '../search/indexFile';
import type { ImportStage } from './stage';

export const searchStage: ImportStage = {
  title: 'Search index',
  version: 4,
  async run({ catalog, database }) {
    const sqlite = new Sqlite(getSearchIndexPath(catalog));
    try {
      const entryCount = await writeSearchIndex(sqlite, readSearchEntries(database, catalog));
      return `${formatCount(entryCount, 'name')}`;
    } finally {
      sqlite.close();
    }
  },
};
