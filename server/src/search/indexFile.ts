import path from 'node:path';

import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import {
  getEntryTokens,
  SEARCH_INDEX_SCHEMA,
  SEARCH_SECTIONS,
  type SearchEntry,
  type SearchSection,
  type SelectRows,
} from '@lodgepole/core/search/searchIndex';
import Sqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';

/** In descending prominence. */
type SortedEntries = Iterable<SearchEntry> | AsyncIterable<SearchEntry>;

export function getSearchIndexPath(catalog: Catalog): string {
  return path.join(catalog.directory, 'search.sqlite');
}

/** Adds the tables of a search index to `sqlite`, and returns the number of entries. */
export async function writeSearchIndex(
  sqlite: Sqlite.Database,
  entriesBySection: Record<SearchSection, SortedEntries>,
): Promise<number> {
  const nameCountsByWord = new Map<string, number>();
  let entryCount = 0;
  sqlite.exec(`BEGIN; ${SEARCH_INDEX_SCHEMA}`);
  for (const section of SEARCH_SECTIONS) {
    const tokenTable = `search_${section}_tokens`;
    const insertTokens = sqlite.prepare(`INSERT INTO ${tokenTable} (rowid, tokens) VALUES (?, ?)`);
    const insertEntry = sqlite.prepare(`
      INSERT INTO search_${section} (id, normalized_name, context, prominence, lat, lon)
      VALUES (:id, :normalizedName, :context, :prominence, :lat, :lon)
    `);
    for await (const entry of entriesBySection[section]) {
      insertTokens.run(insertEntry.run(entry).lastInsertRowid, getEntryTokens(entry));
      for (const word of entry.normalizedName.split(' ')) {
        nameCountsByWord.set(word, (nameCountsByWord.get(word) ?? 0) + 1);
      }
      entryCount++;
    }
    sqlite.exec(`INSERT INTO ${tokenTable} (${tokenTable}) VALUES ('optimize')`);
  }
  const insertWord = sqlite.prepare('INSERT INTO search_words VALUES (?, ?)');
  for (const [word, nameCount] of nameCountsByWord) insertWord.run(word, nameCount);
  sqlite.exec('COMMIT');
  return entryCount;
}

export function createRowSelector(sqlite: Sqlite.Database): SelectRows {
  const prepareStatement = memoize((statement: string) => sqlite.prepare(statement));
  return async <Row>(statement: string, parameters: unknown[]) =>
    prepareStatement(statement).all(parameters) as Row[];
}

/** Opens the catalog's index once. It closes when the catalog is garbage-collected. */
export const getSearchIndex = memoizeWeakly((catalog: Catalog) =>
  createRowSelector(new Sqlite(getSearchIndexPath(catalog), { readonly: true })),
);
