import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { copyRows, type CopyValue } from '../copyRows';
import type { DatasetFormat } from '../manifest';
import { type ImportContext, readDatasetFiles } from '../stage';
import { readNpsTrails } from './sources/npsTrails';
import { readOsm } from './sources/osm';
import type { AccessFeature, SourceLine, SourceReader } from './sources/sourceLine';
import { readUsfsTrails } from './sources/usfsTrails';
import { readUsgsTrails } from './sources/usgsTrails';
import { toLineEwkt, toPointEwkt } from './tables';

interface TrailFormat {
  read: SourceReader;
  /** See `NetworkLine`. OpenStreetMap draws each path once, so its near lines are distinct. */
  precisionM: number;
}

const TRAIL_FORMATS = {
  osm: { read: readOsm, precisionM: 0 },
  'nps-trails': { read: readNpsTrails, precisionM: 5 },
  'usfs-trails': { read: readUsfsTrails, precisionM: 15 },
  'usgs-trails': { read: readUsgsTrails, precisionM: 20 },
} satisfies Partial<Record<DatasetFormat, TrailFormat>>;

type TrailFormatName = keyof typeof TRAIL_FORMATS;

const COLUMN_NAMES = [
  'source_rank',
  'precision_m',
  'kind',
  'name',
  'trail_number',
  'length_factor',
  'geom',
];

/** Reads every trail dataset into `staged_features`, so that no dataset is held in memory. */
export async function stageSources(context: ImportContext): Promise<void> {
  await sql`
    CREATE UNLOGGED TABLE staged_features (
      id serial,
      source_rank integer NOT NULL,
      precision_m integer NOT NULL,
      -- A PathKind, 'road' or 'trailhead'.
      kind text NOT NULL,
      name text,
      trail_number text,
      length_factor double precision,
      geom geometry(Geometry, 4326) NOT NULL
    )
  `.execute(context.database);

  let sourceRank = 0;
  const formatNames = Object.keys(TRAIL_FORMATS) as TrailFormatName[];
  await readDatasetFiles(context, formatNames, async (filePath, { format }) => {
    const { read, precisionM } = TRAIL_FORMATS[format as TrailFormatName];
    async function* generateRows(): AsyncGenerator<CopyValue[]> {
      for await (const feature of read(filePath, context.bbox)) {
        yield [sourceRank, precisionM, ...toFeatureValues(feature)];
      }
    }
    await copyRows(context.pool, 'staged_features', COLUMN_NAMES, generateRows());
    sourceRank++;
  });
}

export async function dropStagedSources(database: Database): Promise<void> {
  await sql`DROP TABLE staged_features, staged_lines, staged_access, staged_road_coverage`.execute(
    database,
  );
}

function toFeatureValues(feature: SourceLine | AccessFeature): CopyValue[] {
  if (feature.type === 'line') {
    const { kind, name, trailNumber, lengthFactor, positions } = feature;
    return [kind, name, trailNumber, lengthFactor, toLineEwkt(positions)];
  }
  const geometry =
    feature.type === 'road' ? toLineEwkt(feature.positions) : toPointEwkt(feature.position);
  return [feature.type, null, null, null, geometry];
}
