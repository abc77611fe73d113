import { sql } from 'kysely';

import type { ServerDependencies } from '../../dependencies';

/** Returns keys of `alert_zones` for a message's `affectedZones` and `geocode.SAME`. */
export type ZoneResolver = (zoneUrls: string[], sameCodes: string[]) => string[];

export async function loadZoneResolver({
  database,
  catalogs,
}: ServerDependencies): Promise<ZoneResolver> {
  const catalog = await catalogs.getLive();
  const { rows } = await sql<{ key: string; countyFips: string | null }>`
    SELECT key, county_fips FROM ${catalog.getTable('alert_zones')}
  `.execute(database);
  if (rows.length === 0) {
    throw new Error('the catalog has no NWS zones; import the three nws-*-zones datasets');
  }
  const knownKeys = new Set(rows.map(({ key }) => key));
  const keyByCountyFips = new Map(rows.map(({ key, countyFips }) => [countyFips, key]));

  return (zoneUrls, sameCodes) => {
    const keys = zoneUrls.map((url) => url.split('/').slice(-2).join('/'));
    if (keys.length > 0 && keys.every((key) => knownKeys.has(key))) return keys;
    // NWS redraws zones between imports. The message's counties cover an unknown zone.
    const countyKeys = sameCodes.flatMap((code) => keyByCountyFips.get(code.slice(-5)) ?? []);
    return [...keys, ...countyKeys];
  };
}
