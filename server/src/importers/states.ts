import { findStateCode } from '@lodgepole/core/geo/states';
import type { Feature, Geometry } from 'geojson';
import { sql } from 'kysely';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import statesAtlas from 'us-atlas/states-10m.json' with { type: 'json' };

import { copyRows } from './copyRows';
import type { ImportStage } from './stage';

type StatesTopology = Topology<{ states: GeometryCollection<{ name: string }> }>;

/** The Census Bureau's outlines, which are generalized to about 1 km. */
export function listStateFeatures(): Feature<Geometry, { name: string }>[] {
  const topology = statesAtlas as unknown as StatesTopology;
  return feature(topology, topology.objects.states).features;
}

export const statesStage: ImportStage = {
  title: 'States',
  version: 1,
  async run({ database, pool }) {
    const rows = listStateFeatures().map(({ properties: { name }, geometry }) => [
      findStateCode(name),
      name,
      JSON.stringify(geometry),
    ]);
    await sql`
      CREATE TABLE states (
        code text PRIMARY KEY,
        name text NOT NULL,
        geom geometry(Geometry, 4326) NOT NULL
      )
    `.execute(database);
    const stateCount = await copyRows(pool, 'states', ['code', 'name', 'geom'], rows);
    await sql`
      UPDATE states SET geom = ST_Buffer(geom, 0) WHERE NOT ST_IsValid(geom, 0);
      CREATE INDEX ON states USING gist (geom);
      ANALYZE states;
    `.execute(database);
    return `${stateCount} states and territories`;
  },
};
