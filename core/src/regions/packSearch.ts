import { omit, orderBy, uniqBy } from 'es-toolkit';

import type { SearchResponse } from '../api/search';
import type { Trail, TrailSummary } from '../api/trails';
import type { LatLon } from '../geo/coordinates';
import { getDistanceToLineM } from '../geo/distanceToLine';
import { findHits, MAX_HITS_PER_SECTION, type SearchHits } from '../search/findHits';
import type { SearchSection, SelectRows } from '../search/searchIndex';
import { listPackRecords, type PackRecords } from './packRecords';

/** The answer of `GET /search`, among the trails and places of `catalogs`. Each appears once. */
export async function searchPacks(
  catalogs: SelectRows[],
  text: string,
  origin: LatLon | null,
): Promise<SearchResponse> {
  const packHits = await Promise.all(catalogs.map((catalog) => findHits(catalog, text, origin)));
  const trails = await loadSection(catalogs, packHits, 'trails');
  return {
    trails: trails.map((trail) => toTrailResult(trail, origin)),
    places: await loadSection(catalogs, packHits, 'places'),
  };
}

function toTrailResult(trail: Trail, origin: LatLon | null): TrailSummary {
  const summary = omit(trail, ['geometry', 'trailhead', 'viaNames']);
  if (!origin) return summary;
  const distanceM = Math.round(getDistanceToLineM(origin, trail.geometry.coordinates));
  return { ...summary, distanceM };
}

async function loadSection<Section extends SearchSection>(
  catalogs: SelectRows[],
  packHits: SearchHits[],
  section: Section,
): Promise<PackRecords[Section][]> {
  const sectionHits = packHits.flatMap((hits) => hits[section]);
  const rankedHits = uniqBy(orderBy(sectionHits, ['score'], ['desc']), ({ id }) => id);
  const distancesById = new Map(
    rankedHits.slice(0, MAX_HITS_PER_SECTION).map(({ id, distanceM }) => [id, distanceM]),
  );
  const records = await listPackRecords(catalogs, section, [...distancesById.keys()]);
  return records.map((record) => ({ ...record, distanceM: distancesById.get(record.id) }));
}
