import { formatCount } from '@lodgepole/core/units/quantity';
import { sql } from 'kysely';

import { writeTrailGraphs } from '../routing/graphStore';
import { selectProhibitedM } from '../routing/prohibitedLength';
import type { ImportStage } from './stage';

/** Measures each edge against the land, and stores the graphs that the route planner searches. */
export const routingStage: ImportStage = {
  title: 'Routing graph',
  version: 3,
  async run({ database, pool, catalog }) {
    await sql`
      ALTER TABLE trail_edges ADD COLUMN prohibited_m double precision NOT NULL DEFAULT 0
    `.execute(database);
    const { numAffectedRows } = await sql`
      WITH measured AS MATERIALIZED (
        SELECT id, ${selectProhibitedM(catalog, sql`edge.geom`)} AS prohibited_m
        FROM trail_edges AS edge
      )
      UPDATE trail_edges
      SET prohibited_m = measured.prohibited_m
      FROM measured
      WHERE measured.id = trail_edges.id AND measured.prohibited_m > 0
    `.execute(database);
    await sql`
      CREATE INDEX ON trail_edges (component_id);
      ANALYZE trail_edges;
    `.execute(database);
    await writeTrailGraphs({ database, pool, catalog });
    return `${formatCount(Number(numAffectedRows), 'edge')} on private or closed land`;
  },
};
