import { orderBy, uniqBy } from 'es-toolkit';

import type { LatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { type ParsedQuery, parseQuery } from './parseQuery';
import { scoreMatch, scoreResult } from './ranking';
import {
  listMatchExpressions,
  type SearchEntry,
  type SearchSection,
  type SelectRows,
} from './searchIndex';
import { findCorrections } from './spelling';

export const MAX_HITS_PER_SECTION = 20;
const MAX_CANDIDATES_PER_EXPRESSION = 50;

/** With this many hits as typed, the text is taken to be spelled as intended. */
const MIN_HIT_COUNT_WITHOUT_CORRECTION = 5;

export interface SearchHit {
  id: string;
  /** Comparable between indexes, so that the hits of several region packs can be merged. */
  score: number;
  distanceM: number | undefined;
}

export type SearchHits = Record<SearchSection, SearchHit[]>;

/** The best entries of each section for `text`, best first. */
export async function findHits(
  selectRows: SelectRows,
  text: string,
  origin: LatLon | null,
): Promise<SearchHits> {
  const searchSections = async (queries: ParsedQuery[]): Promise<SearchHits> => ({
    trails: await searchSection(selectRows, 'trails', queries, origin),
    places: await searchSection(selectRows, 'places', queries, origin),
  });

  const queries = parseQuery(text);
  const hits = await searchSections(queries);
  if (hits.trails.length + hits.places.length >= MIN_HIT_COUNT_WITHOUT_CORRECTION) return hits;

  const corrected = await Promise.all(queries.map((query) => addCorrections(selectRows, query)));
  const terms = corrected.flatMap((query) => query.terms);
  return terms.some((term) => term.corrections.length > 0) ? searchSections(corrected) : hits;
}

async function addCorrections(selectRows: SelectRows, query: ParsedQuery): Promise<ParsedQuery> {
  const terms = query.terms.map(async (term) => ({
    ...term,
    corrections: await findCorrections(selectRows, term.text),
  }));
  return { ...query, terms: await Promise.all(terms) };
}

async function searchSection(
  selectRows: SelectRows,
  section: SearchSection,
  queries: ParsedQuery[],
  origin: LatLon | null,
): Promise<SearchHit[]> {
  const hits: SearchHit[] = [];
  for (const query of queries) {
    const expressions = listMatchExpressions(query, origin);
    for (const entry of await selectCandidates(selectRows, section, expressions)) {
      const matchScore = scoreMatch(query, entry);
      if (matchScore === 0) continue;
      const distanceM = origin ? Math.round(getDistanceM(origin, entry)) : undefined;
      const score = scoreResult(matchScore, entry.prominence, distanceM);
      hits.push({ id: entry.id, score, distanceM });
    }
  }
  return uniqBy(orderBy(hits, ['score'], ['desc']), (hit) => hit.id).slice(0, MAX_HITS_PER_SECTION);
}

function selectCandidates(
  selectRows: SelectRows,
  section: SearchSection,
  expressions: string[],
): Promise<Omit<SearchEntry, 'state'>[]> {
  const selectFirstMatches = `
    SELECT rowid FROM (
      SELECT rowid FROM search_${section}_tokens(?)
      ORDER BY rowid
      LIMIT ${MAX_CANDIDATES_PER_EXPRESSION}
    )`;
  return selectRows(
    `SELECT id, normalized_name AS normalizedName, context, prominence, lat, lon
     FROM search_${section}
     WHERE rowid IN (${expressions.map(() => selectFirstMatches).join(' UNION ALL ')})`,
    expressions,
  );
}
