import { formatCount } from '@lodgepole/core/units/quantity';
import { sql } from 'kysely';
import { z } from 'zod';

import { copyRows, type CopyValue } from './copyRows';
import { type ImportStage, readDatasetFiles } from './stage';
import { readVectorFeatures } from './vectorFile';

/** As in the URL of a zone. Forecast and fire zones share codes, so the type is part of the key. */
const ZONE_TYPES = ['forecast', 'fire', 'county'] as const;
type ZoneType = (typeof ZONE_TYPES)[number];

/** GIS tools can save ZONE and FIPS as numbers, without their leading zeros. */
const fieldSchema = z.union([z.string(), z.number()]).transform(String).nullish();

const zonePropertiesSchema = z.object({
  state: fieldSchema,
  zone: fieldSchema,
  fips: fieldSchema,
  ugc: fieldSchema,
  /** The code of a marine zone, which has no state. */
  id: fieldSchema,
});
type ZoneProperties = z.infer<typeof zonePropertiesSchema>;

function getZoneCode(type: ZoneType, { state, zone, fips, ugc, id }: ZoneProperties): string {
  if (type === 'county' && state && fips) return `${state}C${fips.slice(-3)}`;
  if (type !== 'county' && state && zone) return `${state}Z${zone.padStart(3, '0')}`;
  const code = ugc ?? id;
  if (code && /^[A-Z]{2}[CZ]\d{3}$/.test(code)) return code;
  throw new Error(`a record lacks the fields STATE and ${type === 'county' ? 'FIPS' : 'ZONE'}`);
}

async function* readZoneRows(type: ZoneType, filePath: string): AsyncGenerator<CopyValue[]> {
  for await (const feature of readVectorFeatures(filePath)) {
    const properties = zonePropertiesSchema.parse(feature.properties);
    const countyFips = type === 'county' ? properties.fips?.padStart(5, '0') : null;
    yield [
      `${type}/${getZoneCode(type, properties)}`,
      countyFips ?? null,
      JSON.stringify(feature.geometry),
    ];
  }
}

/** Ignores the import's bbox: the feed is national, and a missing zone would hide its alerts. */
export const alertZonesStage: ImportStage = {
  title: 'Alert zones',
  version: 1,
  async run(context) {
    const { database, pool } = context;
    await sql`
      CREATE TABLE alert_zones (
        -- For example fire/CAZ272. A zone can have several rows.
        key text NOT NULL,
        county_fips text,
        geom geometry(Geometry, 4326) NOT NULL
      )
    `.execute(database);
    let zoneCount = 0;
    for (const type of ZONE_TYPES) {
      await readDatasetFiles(context, [`nws-${type}-zones`], async (filePath) => {
        const rows = readZoneRows(type, filePath);
        zoneCount += await copyRows(pool, 'alert_zones', ['key', 'county_fips', 'geom'], rows);
      });
    }
    await sql`
      CREATE INDEX ON alert_zones (key);
      ANALYZE alert_zones;
    `.execute(database);
    return `${formatCount(zoneCount, 'zone')}`;
  },
};
