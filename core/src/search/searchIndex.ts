import { uniq } from 'es-toolkit';

import type { LatLon } from '../geo/coordinates';
import { getTileAt, type TileId } from '../geo/tiles';
import type { ParsedQuery, QueryTerm } from './parseQuery';
import { removeSpaces, type SearchableText } from './ranking';
import { normalizeName, OPTIONAL_WORDS } from './terms';

export const SEARCH_SECTIONS = ['trails', 'places'] as const;
export type SearchSection = (typeof SEARCH_SECTIONS)[number];

/** Runs a query on an SQLite database that holds a search index. */
export type SelectRows = <Row>(
  statement: string,
  parameters: (string | number)[],
) => Promise<Row[]>;

export interface SearchEntry extends SearchableText, LatLon {
  id: string;
  state: string | null;
  /** From 0 to 1: how likely a hiker anywhere is to mean this entry. */
  prominence: number;
}

/** Three cells across are about 90 km and 700 km. */
const CELL_ZOOMS = [10, 7];
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/**
 * Entries must be inserted in descending prominence. FTS5 returns matches in rowid order, so a
 * query stops after the most prominent few, however many names match.
 */
export const SEARCH_INDEX_SCHEMA = [
  'CREATE TABLE search_words (word TEXT PRIMARY KEY, name_count INTEGER NOT NULL) WITHOUT ROWID;',
  ...SEARCH_SECTIONS.map(
    (section) => `
      CREATE TABLE search_${section} (
        rowid INTEGER PRIMARY KEY,
        id TEXT NOT NULL,
        normalized_name TEXT NOT NULL,
        context TEXT NOT NULL,
        prominence REAL NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL
      );
      CREATE VIRTUAL TABLE search_${section}_tokens USING fts5(
        tokens,
        content = '',
        columnsize = 0,
        detail = none,
        prefix = '1 2 3 4 5 6 7 8 9',
        tokenize = "ascii tokenchars '_'"
      );
    `,
  ),
].join('');

// These tokens start with an underscore, which no word contains, so typed text cannot match them.
const toNameToken = (normalizedName: string): string => `_name_${removeSpaces(normalizedName)}`;
const toContextToken = (word: string): string => `_context_${word}`;
const toStateToken = (state: string): string => `_state_${state}`;
const toCellToken = ({ z, x, y }: TileId): string => `_cell_${z}_${x}_${y}`;

/** The `context` of an entry that `text` also describes. */
export function toSearchContext(text: string): string {
  const words = uniq(normalizeName(text).split(' '));
  return words.filter((word) => !OPTIONAL_WORDS.has(word)).join(' ');
}

/** The text to index for `entry`. */
export function getEntryTokens(entry: SearchEntry): string {
  return [
    entry.normalizedName,
    toNameToken(entry.normalizedName),
    ...(entry.context ? entry.context.split(' ').map(toContextToken) : []),
    ...(entry.state ? [toStateToken(entry.state)] : []),
    ...CELL_ZOOMS.map((z) => toCellToken(getTileAt(entry, z))),
  ].join(' ');
}

/**
 * The FTS5 expressions whose first matches are the candidates for ranking: the exact name, the
 * terms anywhere, the terms near `origin`, and the terms in name or context.
 */
export function listMatchExpressions(query: ParsedQuery, origin: LatLon | null): string[] {
  const terms = query.terms.filter((term) => !term.isOptional);
  const inName = terms.map((term) => joinAlternatives(listNamePatterns(term)));
  const inNameOrContext = terms.map((term) =>
    joinAlternatives([...listNamePatterns(term), ...listContextPatterns(term)]),
  );
  const nearOrigin = origin ? CELL_ZOOMS.map((z) => [...inName, matchCellsAround(origin, z)]) : [];
  const inState = query.state ? [toStateToken(query.state)] : [];
  return [[toNameToken(query.normalizedName)], inName, ...nearOrigin, inNameOrContext].map(
    (conditions) => [...conditions, ...inState].join(' AND '),
  );
}

/** Words are lower-case letters and digits, so none can be an FTS5 operator. */
function listNamePatterns({ text, words, corrections }: QueryTerm): string[] {
  return [`${text}*`, ...[...words, ...corrections].filter((word) => !word.startsWith(text))];
}

function listContextPatterns({ words, corrections }: QueryTerm): string[] {
  return [...words, ...corrections].map(toContextToken);
}

function matchCellsAround(origin: LatLon, z: number): string {
  const { x, y } = getTileAt(origin, z);
  const cells = NEIGHBOR_OFFSETS.flatMap((rowOffset) =>
    NEIGHBOR_OFFSETS.map((columnOffset) => ({ z, x: x + columnOffset, y: y + rowOffset })),
  );
  return joinAlternatives(cells.filter((cell) => cell.x >= 0 && cell.y >= 0).map(toCellToken));
}

function joinAlternatives(patterns: string[]): string {
  return `(${patterns.join(' OR ')})`;
}
