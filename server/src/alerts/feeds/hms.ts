import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import { MS_PER_DAY, MS_PER_HOUR } from '@lodgepole/core/units/time';
import { uniq } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { read as readShapefile } from 'shapefile';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { type FeedClient, MAX_FEED_BYTES } from '../feedClient';
import { type Feed, type FeedRecord, type Polygonal, polygonalSchema } from './feed';

/** A day's file holds all its analyses. This span keeps the last one of both coasts. */
const LATEST_ANALYSIS_SPAN_MS = 5 * MS_PER_HOUR;

/** Smoke is traced in daylight only, so an observation must last until the next day's. */
const OBSERVATION_LIFETIME_MS = MS_PER_DAY;

const PROPERTIES_BY_DENSITY = {
  Light: { hazard: 'lightSmoke', severity: 'minor', headline: 'Light Smoke' },
  Medium: { hazard: 'mediumSmoke', severity: 'moderate', headline: 'Medium Smoke' },
  Heavy: { hazard: 'heavySmoke', severity: 'severe', headline: 'Heavy Smoke' },
} as const;

/** `YYYYDDD HHMM` in UTC, where DDD is the day of the year. */
const ORDINAL_TIME = /^(\d{4})(\d{3}) (\d{2})(\d{2})$/;

function parseOrdinalTimeMs(text: string): number {
  const [, year, dayOfYear, hour, minute] = ORDINAL_TIME.exec(text) ?? [];
  return Date.UTC(Number(year), 0, Number(dayOfYear), Number(hour), Number(minute));
}

const plumeSchema = z
  .object({
    geometry: polygonalSchema.nullable(),
    properties: z.object({
      Satellite: z.string().nullable(),
      End: z.string().regex(ORDINAL_TIME),
      Density: z.enum(['Light', 'Medium', 'Heavy']),
    }),
  })
  .transform(({ geometry, properties }) => ({
    polygon: geometry,
    satellite: properties.Satellite,
    density: properties.Density,
    endMs: parseOrdinalTimeMs(properties.End),
  }));
type Plume = z.infer<typeof plumeSchema>;

interface PlumeCluster extends Pick<Plume, 'density' | 'endMs'> {
  satellites: string[];
  polygons: Polygonal[];
}

function extractFile(archive: Uint8Array, extension: string): Uint8Array {
  const files = unzipSync(archive, {
    filter: ({ name, originalSize }) =>
      name.toLowerCase().endsWith(extension) && originalSize <= MAX_FEED_BYTES,
  });
  const [content] = Object.values(files);
  if (!content) throw new Error(`archive has no ${extension} file within MAX_FEED_BYTES`);
  return content;
}

/** Returns null when the file of that UTC day is not published. */
async function downloadPlumes(feedClient: FeedClient, timeMs: number): Promise<Plume[] | null> {
  const date = new Date(timeMs).toISOString().slice(0, 10).replaceAll('-', '');
  const path = `${date.slice(0, 4)}/${date.slice(4, 6)}/hms_smoke${date}.zip`;
  const archive = await feedClient.download('hms', { path });
  if (!archive) return null;
  const { features } = await readShapefile(
    extractFile(archive, '.shp'),
    extractFile(archive, '.dbf'),
  );
  return z.array(plumeSchema).parse(features);
}

/** A day's file is missing or empty until its first analysis, in the US morning. */
async function downloadLatestPlumes(feedClient: FeedClient, nowMs: number): Promise<Plume[]> {
  const currentPlumes = await downloadPlumes(feedClient, nowMs);
  if (currentPlumes?.length) return currentPlumes;
  const previousPlumes = await downloadPlumes(feedClient, nowMs - MS_PER_DAY);
  if (!previousPlumes) throw new Error('no analysis is published for the last two UTC days');
  return previousPlumes;
}

/** Successive analyses trace the same smoke, so overlapping plumes of one density are one alert. */
async function clusterPlumes(database: Database, plumes: Plume[]): Promise<PlumeCluster[]> {
  const { rows } = await sql<PlumeCluster>`
    WITH plumes AS (
      SELECT
        *,
        ST_ClusterDBSCAN(ST_MakeValid(ST_GeomFromGeoJSON(polygon)), 0, 1)
          OVER (PARTITION BY density) AS cluster_id
      FROM json_to_recordset(${JSON.stringify(plumes)})
        AS plume (polygon json, satellite text, density text, "endMs" double precision)
      WHERE polygon IS NOT NULL
    )
    SELECT
      density,
      max("endMs") AS end_ms,
      array_agg(coalesce(satellite, 'Not reported')) AS satellites,
      json_agg(polygon) AS polygons
    FROM plumes
    GROUP BY density, cluster_id
  `.execute(database);
  return rows;
}

function toRecord({ density, endMs, satellites, polygons }: PlumeCluster): FeedRecord {
  return {
    sourceId: JSON.stringify([density, polygons]),
    properties: {
      ...PROPERTIES_BY_DENSITY[density],
      kind: 'smoke',
      text: `Smoke density: ${density}\n\nSatellite: ${uniq(satellites).join(', ')}`,
      issuer: FEED_DESCRIPTIONS.hms.credit,
      issuedAt: new Date(endMs).toISOString(),
      startsAt: null,
      expires: new Date(endMs + OBSERVATION_LIFETIME_MS).toISOString(),
    },
    area: { polygons },
  };
}

/** The smoke polygons of NOAA's Hazard Mapping System: one zipped shapefile per UTC day. */
export const hmsFeed: Feed = {
  id: 'hms',
  schedule: '7,37 * * * *',
  async fetchRecords({ feedClient, database, getNow }) {
    const plumes = await downloadLatestPlumes(feedClient, getNow().getTime());
    const minEndMs = Math.max(...plumes.map(({ endMs }) => endMs)) - LATEST_ANALYSIS_SPAN_MS;
    const latestPlumes = plumes.filter(({ endMs }) => endMs >= minEndMs);
    return (await clusterPlumes(database, latestPlumes)).map(toRecord);
  },
};
