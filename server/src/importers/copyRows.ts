import { pipeline } from 'node:stream/promises';

import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

/** A `geometry` column takes GeoJSON, EWKT or hex EWKB text. */
export type CopyValue = string | number | boolean | null;

type CopyRows = Iterable<CopyValue[]> | AsyncIterable<CopyValue[]>;

const CHUNK_LENGTH = 256 * 1024;

/** Streams `rows` into a table with `COPY`, and returns the row count. */
export async function copyRows(
  pool: pg.Pool,
  tableName: string,
  columnNames: string[],
  rows: CopyRows,
): Promise<number> {
  const columnList = columnNames.map((name) => pg.escapeIdentifier(name)).join(', ');
  const statement = `COPY ${pg.escapeIdentifier(tableName)} (${columnList}) FROM STDIN (FORMAT csv)`;
  const client = await pool.connect();
  try {
    const copyStream = client.query(copyFrom(statement));
    await pipeline(encodeCsvChunks(rows), copyStream);
    client.release();
    return copyStream.rowCount;
  } catch (error) {
    // The connection can be left inside the COPY protocol, so the pool must not reuse it.
    client.release(true);
    throw error;
  }
}

async function* encodeCsvChunks(rows: CopyRows): AsyncGenerator<string> {
  let chunk = '';
  for await (const row of rows) {
    chunk += `${row.map(encodeCsvField).join(',')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  if (chunk) yield chunk;
}

function encodeCsvField(value: CopyValue): string {
  if (value === null) return '';
  if (typeof value !== 'string') return String(value);
  // PostgreSQL text cannot hold NUL.
  return `"${value.replaceAll('"', '""').replaceAll('\0', '')}"`;
}
