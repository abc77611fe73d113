import type { LandCell, LandDesignation, LandParcel } from '@lodgepole/core/api/land';
import { type Rings, UNITS_PER_DEGREE } from '@lodgepole/core/land/cellGeometry';
import { chunk, groupBy } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

const CELLS_PER_QUERY = 200;

type CellKey = [west: number, south: number, size: number];

interface PieceRow {
  cell: CellKey;
  geometry: MultiPolygon;
}

interface ParcelPieceRow extends PieceRow {
  parcelId: string | null;
}

interface DesignationPieceRow extends PieceRow {
  designation: LandDesignation;
}

function toRings({ cell: [west, south], geometry }: PieceRow): Rings {
  return geometry.coordinates
    .flat()
    .map((ring) =>
      ring.flatMap(([lon = 0, lat = 0]) => [
        Math.round(lon * UNITS_PER_DEGREE) - west,
        Math.round(lat * UNITS_PER_DEGREE) - south,
      ]),
    );
}

/** `keys` is a contiguous range of the sorted cell keys. */
async function readCells(
  database: Database,
  keys: CellKey[],
  firstId: number,
): Promise<LandCell[]> {
  const isInRange = sql`cell BETWEEN ${keys[0]} AND ${keys.at(-1)}`;
  // Private and closed pieces come first, so that they win where rounding makes pieces overlap.
  const pieces = await sql<ParcelPieceRow>`
    SELECT cell, parcel_id, ST_AsGeoJSON(geom)::json AS geometry
    FROM land_pieces
    WHERE ${isInRange}
    ORDER BY access IN ('private', 'closed') DESC NULLS LAST, parcel_id
  `.execute(database);
  const parcels = await sql<LandParcel>`
    SELECT * FROM land_parcels WHERE id IN (SELECT parcel_id FROM land_pieces WHERE ${isInRange})
  `.execute(database);
  const designations = await sql<DesignationPieceRow>`
    SELECT cell, designation, ST_AsGeoJSON(ST_Multi(geom))::json AS geometry
    FROM land_designation_pieces
    JOIN land_records ON land_records.id = record_id
    WHERE ${isInRange}
    ORDER BY area_m2, record_id
  `.execute(database);

  const parcelsById = new Map<string | null, LandParcel>(parcels.rows.map((row) => [row.id, row]));
  const piecesByCell = groupBy(pieces.rows, ({ cell }) => cell.join());
  const designationsByCell = groupBy(designations.rows, ({ cell }) => cell.join());
  return keys.map((key, index) => {
    const [west, south, size] = key;
    return {
      id: firstId + index,
      bbox: [
        west / UNITS_PER_DEGREE,
        south / UNITS_PER_DEGREE,
        (west + size) / UNITS_PER_DEGREE,
        (south + size) / UNITS_PER_DEGREE,
      ],
      pieces: (piecesByCell[key.join()] ?? []).map((row) => ({
        parcel: parcelsById.get(row.parcelId) ?? null,
        rings: toRings(row),
      })),
      designations: (designationsByCell[key.join()] ?? []).map((row) => ({
        designation: row.designation,
        rings: toRings(row),
      })),
    };
  });
}

/** Streams the resolved pieces as self-contained cells. */
export async function* exportCells(database: Database): AsyncGenerator<LandCell> {
  const { rows } = await sql<{ cell: CellKey }>`
    SELECT cell FROM land_pieces
    UNION
    SELECT cell FROM land_designation_pieces
    ORDER BY cell
  `.execute(database);
  const keys = rows.map(({ cell }) => cell);
  for (const [index, batch] of chunk(keys, CELLS_PER_QUERY).entries()) {
    yield* await readCells(database, batch, index * CELLS_PER_QUERY + 1);
  }
}
