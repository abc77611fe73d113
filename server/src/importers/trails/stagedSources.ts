import type { Position } from '@lodgepole/core/geo/coordinates';
import { formatCount } from '@lodgepole/core/units/quantity';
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

export const TRAIL_FORMATS = new Map<DatasetFormat, TrailFormat>([
  ['osm', { read: readOsm, precisionM: 0 }],
  ['nps-trails', { read: readNpsTrails, precisionM: 5 }],
  ['usfs-trails', { read: readUsfsTrails, precisionM: 15 }],
  ['usgs-trails', { read: readUsgsTrails, precisionM: 20 }],
]);

type SourceFeatures = ReturnType<SourceReader>;

/** No trail runs straight this far. Such a segment leads to a misplaced vertex, often at 0,0. */
const MAX_SEGMENT_LENGTH_DEG = 1;

const COLUMN_NAMES = [
  'source_rank',
  'precision_m',
  'type',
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
      type text NOT NULL,
      kind text NOT NULL,
      name text,
      trail_number text,
      length_factor double precision,
      geom geometry(Geometry, 4326) NOT NULL
    )
  `.execute(context.database);

  let sourceRank = 0;
  await readDatasetFiles(context, [...TRAIL_FORMATS.keys()], async (filePath, { id, format }) => {
    const trailFormat = TRAIL_FORMATS.get(format);
    if (!trailFormat) throw new RangeError(`format ${format} is not in TRAIL_FORMATS`);
    const features = skipCorruptLines(trailFormat.read(filePath, context.bbox), (count) =>
      context.progress.reportWarning(
        `${id}: skipped ${formatCount(count, 'line')} with a jump of over ${MAX_SEGMENT_LENGTH_DEG}° between two vertices`,
      ),
    );
    const rows = generateRows(features, [sourceRank++, trailFormat.precisionM]);
    await copyRows(context.pool, 'staged_features', COLUMN_NAMES, rows);
  });
}

function hasJump(positions: Position[]): boolean {
  return positions.some(([lon, lat], index) => {
    const [nextLon, nextLat] = positions[index + 1] ?? [lon, lat];
    return Math.max(Math.abs(nextLon - lon), Math.abs(nextLat - lat)) > MAX_SEGMENT_LENGTH_DEG;
  });
}

async function* skipCorruptLines(
  features: SourceFeatures,
  reportSkipped: (count: number) => void,
): SourceFeatures {
  let skippedCount = 0;
  for await (const feature of features) {
    if (hasJump(feature.positions)) skippedCount++;
    else yield feature;
  }
  if (skippedCount > 0) reportSkipped(skippedCount);
}

async function* generateRows(
  features: SourceFeatures,
  sourceValues: CopyValue[],
): AsyncGenerator<CopyValue[]> {
  for await (const feature of features) yield [...sourceValues, ...toFeatureValues(feature)];
}

export async function dropStagedSources(database: Database): Promise<void> {
  await sql`DROP TABLE staged_features, staged_lines, staged_access, staged_road_coverage`.execute(
    database,
  );
}

function toFeatureValues(feature: SourceLine | AccessFeature): CopyValue[] {
  const { type, kind, positions } = feature;
  const [firstPosition, secondPosition] = positions;
  const geometry =
    firstPosition && !secondPosition ? toPointEwkt(firstPosition) : toLineEwkt(positions);
  return type === 'line'
    ? [type, kind, feature.name, feature.trailNumber, feature.lengthFactor, geometry]
    : [type, kind, null, null, null, geometry];
}
