import { latLonSchema } from '@lodgepole/core/geo/coordinates';
import { mapValues } from 'es-toolkit';
import Papa from 'papaparse';
import { z } from 'zod';

import { parseDecimalDegrees } from '../decimalDegrees';

const DELIMITERS = [',', ';', '\t', '|'];

/** The accepted headers of each field, as `normalizeHeader` returns them. */
const HEADERS_BY_FIELD = {
  file: ['file', 'filename', 'path', 'photo'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  credit: ['credit'],
  license: ['license', 'licence'],
};
type Field = keyof typeof HEADERS_BY_FIELD;

const textSchema = z.string().min(1, { error: 'expected a value' });

const degreesSchema = z
  .string()
  .transform(parseDecimalDegrees)
  .pipe(z.number({ error: 'expected decimal degrees, such as -120.0684' }));

const photoRecordSchema = z.object({
  file: textSchema,
  lat: degreesSchema.pipe(latLonSchema.shape.lat),
  lon: degreesSchema.pipe(latLonSchema.shape.lon),
  credit: textSchema,
  license: textSchema,
});

/** `rowNumber` counts from 1, as a spreadsheet does. */
export type PhotoRecord = z.infer<typeof photoRecordSchema> & { rowNumber: number };

interface Table {
  rows: string[][];
  header: string[];
  headerIndex: number;
}

function normalizeHeader(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z]/g, '');
}

/** -1 for a field that `row` does not name. */
function findColumnIndexes(row: string[]): Record<Field, number> {
  const cells = row.map(normalizeHeader);
  return mapValues(HEADERS_BY_FIELD, (headers) =>
    cells.findIndex((cell) => headers.includes(cell)),
  );
}

function isHeaderRow(row: string[]): boolean {
  return !Object.values(findColumnIndexes(row)).includes(-1);
}

/** The number of cells up to the last one that has a value. */
function countCells(row: string[]): number {
  return row.findLastIndex((cell) => cell !== '') + 1;
}

/** The header row identifies the delimiter. Titles and notes can precede it. */
function parseTable(text: string): Table {
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, {
      delimiter,
      transform: (cell) => cell.trim(),
    });
    const header = rows.find(isHeaderRow);
    if (!header) continue;
    const [error] = errors;
    if (error) throw new Error(`row ${(error.row ?? 0) + 1}: ${error.message}`);
    return { rows, header, headerIndex: rows.indexOf(header) };
  }
  throw new Error(`no header row names the columns ${Object.keys(HEADERS_BY_FIELD).join(', ')}`);
}

function parseRecord(row: string[], header: string[], rowNumber: number): PhotoRecord {
  if (countCells(row) > countCells(header)) {
    throw new Error(
      `row ${rowNumber} has more cells than the header. Quote values that contain the delimiter.`,
    );
  }
  const cells = mapValues(findColumnIndexes(header), (columnIndex) => row[columnIndex] ?? '');
  const result = photoRecordSchema.safeParse(cells);
  if (result.success) return { ...result.data, rowNumber };
  const problems = result.error.issues.map(({ path, message }) => {
    const field = path[0] as Field;
    return `${field} is "${cells[field]}" (${message})`;
  });
  throw new Error(`row ${rowNumber}: ${problems.join('; ')}`);
}

export function parsePhotoCsv(bytes: Uint8Array): PhotoRecord[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const { rows, header, headerIndex } = parseTable(text.replace(/\r\n?/g, '\n'));
  return rows.flatMap((row, index) => {
    const isRecord = index > headerIndex && countCells(row) > 0 && !isHeaderRow(row);
    return isRecord ? [parseRecord(row, header, index + 1)] : [];
  });
}
