import { iterateTiles, type TileId } from '@lodgepole/core/geo/tiles';
import { normalizeName } from '@lodgepole/core/search/terms';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { MbtilesReader } from '../../tiles/mbtiles';
import { decodeVectorTile, GEOMETRY_TYPE, listLayerFeatures } from '../../tiles/vectorTile';
import { copyRows, type CopyValue } from '../copyRows';
import type { ImportContext } from '../stage';
import { isOnlyInBuffer } from './convertTile';
import { clipCoverage, type Coverage } from './coverage';
import { getFeatureName, getPoiKind, ROAD_CLASSES, type SourceProperties } from './layerRules';

/** Tiles about 8 km wide, which cut few lakes and still hold the small ones. */
const LAKE_ZOOM = 12;

/** A name that only OpenStreetMap has is unofficial, and ranks below GNIS's peaks and lakes. */
const DEFAULT_LABEL_PROMINENCE = 0.2;
const PROMINENCE_BY_TOWN_CLASS = new Map<unknown, number>([
  ['city', 0.7],
  ['town', 0.55],
  ['village', 0.45],
  ['hamlet', 0.25],
]);

const CLOSED_ACCESS_VALUES = new Set<unknown>(['no', 'private']);

/** A spot height, or the slur that the Board on Geographic Names replaced everywhere in 2022. */
const UNSUITABLE_NAME = /^[^a-z]*$|\bsquaw\b/i;

/** Some extracts give the wide part of a river the class `lake`. */
const STREAM_NAME = / (River|Creek)$/;

interface TableRule {
  layerName: string;
  geometryType: number;
  /** Returns the columns before `geom`, or null to skip the feature. */
  selectValues(properties: SourceProperties): CopyValue[] | null;
}

const ROAD_RULE: TableRule = {
  layerName: 'transportation',
  geometryType: GEOMETRY_TYPE.line,
  selectValues: (properties) =>
    ROAD_CLASSES.has(properties.class) && !CLOSED_ACCESS_VALUES.has(properties.access)
      ? [String(properties.class)]
      : null,
};

const TRAILHEAD_RULE: TableRule = {
  layerName: 'poi',
  geometryType: GEOMETRY_TYPE.point,
  selectValues(properties) {
    const kind = getPoiKind(properties);
    const isStart = kind === 'trailhead' || kind === 'parking';
    return isStart ? [kind, getFeatureName(properties) ?? null] : null;
  },
};

const LABEL_COLUMNS = ['kind', 'name', 'normalized_name', 'prominence', 'elevation_m', 'geom'];
const LABEL_RULES: TableRule[] = [
  {
    layerName: 'place',
    geometryType: GEOMETRY_TYPE.point,
    selectValues: (properties) =>
      PROMINENCE_BY_TOWN_CLASS.has(properties.class) ? selectLabelValues('town', properties) : null,
  },
  {
    layerName: 'mountain_peak',
    geometryType: GEOMETRY_TYPE.point,
    selectValues: (properties) =>
      selectLabelValues(properties.class === 'saddle' ? 'pass' : 'peak', properties),
  },
  {
    layerName: 'water_name',
    geometryType: GEOMETRY_TYPE.point,
    selectValues: (properties) =>
      properties.class === 'lake' ? selectLabelValues('lake', properties) : null,
  },
];

const LAKE_RULE: TableRule = {
  layerName: 'water',
  geometryType: GEOMETRY_TYPE.polygon,
  selectValues: (properties) => (properties.class === 'lake' ? [] : null),
};

function selectLabelValues(kind: string, properties: SourceProperties): CopyValue[] | null {
  const name = getFeatureName(properties);
  if (!name || UNSUITABLE_NAME.test(name) || (kind === 'lake' && STREAM_NAME.test(name)))
    return null;
  const prominence = PROMINENCE_BY_TOWN_CLASS.get(properties.class) ?? DEFAULT_LABEL_PROMINENCE;
  // An `ele` of 0 means that the elevation is not tagged.
  return [kind, name, normalizeName(name), prominence, Number(properties.ele) || null];
}

export async function createFeatureTables(database: Database): Promise<void> {
  await sql`
    CREATE TABLE basemap_coverage (geom geometry(MultiPolygon, 4326) NOT NULL);
    -- A road is cut at tile edges.
    CREATE TABLE roads (class text NOT NULL, geom geometry(Geometry, 4326) NOT NULL);
    CREATE TABLE trailheads (kind text NOT NULL, name text, geom geometry(Point, 4326) NOT NULL);
    CREATE TABLE basemap_labels (
      id integer GENERATED ALWAYS AS IDENTITY,
      kind text NOT NULL,
      name text NOT NULL,
      normalized_name text NOT NULL,
      prominence real NOT NULL,
      elevation_m real,
      geom geometry(Point, 4326) NOT NULL
    );
    CREATE TABLE basemap_lakes (geom geometry(Geometry, 4326) NOT NULL);
  `.execute(database);
}

export async function indexFeatureTables(database: Database): Promise<void> {
  await sql`
    CREATE INDEX ON basemap_coverage USING gist (geom);
    CREATE INDEX ON roads USING gist (geom);
    CREATE INDEX ON trailheads USING gist (geom);
    CREATE INDEX ON basemap_labels USING gist (geom);
    CREATE INDEX ON basemap_lakes USING gist (geom);
    ANALYZE basemap_coverage, roads, trailheads, basemap_labels, basemap_lakes;
  `.execute(database);
}

/** Copies the features that the trail and place stages need from the tiles into tables. */
export async function copyFeatures(
  { pool }: ImportContext,
  source: MbtilesReader,
  detailTiles: TileId[],
  coverage: Coverage,
): Promise<void> {
  const tiles = detailTiles.filter((tile) => clipCoverage(coverage, tile).length > 0);
  const roads = iterateRows(source, tiles, [ROAD_RULE]);
  const trailheads = iterateRows(source, tiles, [TRAILHEAD_RULE]);
  const labels = iterateRows(source, tiles, LABEL_RULES);
  const lakes = iterateRows(source, iterateTiles(coverage.bbox, LAKE_ZOOM), [LAKE_RULE]);
  await copyRows(pool, 'roads', ['class', 'geom'], roads);
  await copyRows(pool, 'trailheads', ['kind', 'name', 'geom'], trailheads);
  await copyRows(pool, 'basemap_labels', LABEL_COLUMNS, labels);
  await copyRows(pool, 'basemap_lakes', ['geom'], lakes);
}

function* iterateRows(
  source: MbtilesReader,
  tiles: Iterable<TileId>,
  rules: TableRule[],
): Generator<CopyValue[]> {
  for (const tile of tiles) {
    const data = source.readTile(tile);
    if (!data) continue;
    const vectorTile = decodeVectorTile(data);
    for (const rule of rules) {
      for (const feature of listLayerFeatures(vectorTile, rule.layerName)) {
        const values = feature.type === rule.geometryType && rule.selectValues(feature.properties);
        if (!values || isOnlyInBuffer(feature)) continue;
        yield [...values, JSON.stringify(feature.toGeoJSON(tile.x, tile.y, tile.z).geometry)];
      }
    }
  }
}
