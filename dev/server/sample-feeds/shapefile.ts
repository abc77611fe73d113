// The subset of the ESRI Shapefile format that the smoke feed uses: single rings and text fields.
import { getBbox } from '@lodgepole/core/geo/bbox';
import type { Position } from '@lodgepole/core/geo/coordinates';

const SHP_FILE_CODE = 9994;
const SHP_VERSION = 1000;
const SHP_HEADER_BYTES = 100;
const POLYGON_SHAPE_TYPE = 5;
const BYTES_PER_WORD = 2;

const DBF_VERSION = 3;
const DBF_BLOCK_BYTES = 32;
const DBF_FIELD_BYTES = 20;

function encodeDoubles(values: number[]): Buffer {
  return Buffer.from(Float64Array.from(values).buffer);
}

function encodeIntegers(values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

function encodePolygonRecord(ring: Position[], index: number): Buffer {
  const [partCount, partOffset] = [1, 0];
  const content = Buffer.concat([
    encodeIntegers([POLYGON_SHAPE_TYPE]),
    encodeDoubles(getBbox(ring)),
    encodeIntegers([partCount, ring.length, partOffset]),
    encodeDoubles(ring.flat()),
  ]);
  const header = Buffer.alloc(8);
  header.writeInt32BE(index + 1, 0);
  header.writeInt32BE(content.length / BYTES_PER_WORD, 4);
  return Buffer.concat([header, content]);
}

export function encodeShp(rings: Position[][]): Uint8Array {
  const records = Buffer.concat(rings.map(encodePolygonRecord));
  const header = Buffer.alloc(SHP_HEADER_BYTES);
  header.writeInt32BE(SHP_FILE_CODE, 0);
  header.writeInt32BE((SHP_HEADER_BYTES + records.length) / BYTES_PER_WORD, 24);
  header.set(encodeIntegers([SHP_VERSION, POLYGON_SHAPE_TYPE]), 28);
  if (rings.length > 0) header.set(encodeDoubles(getBbox(rings.flat())), 36);
  return Buffer.concat([header, records]);
}

function encodeFieldDescriptor(name: string): Buffer {
  const descriptor = Buffer.alloc(DBF_BLOCK_BYTES);
  descriptor.write(name, 0);
  descriptor.write('C', 11);
  descriptor.writeUInt8(DBF_FIELD_BYTES, 16);
  return descriptor;
}

export function encodeDbf(fieldNames: string[], rows: string[][]): Uint8Array {
  const descriptors = Buffer.concat([...fieldNames.map(encodeFieldDescriptor), Buffer.from('\r')]);
  const header = Buffer.alloc(DBF_BLOCK_BYTES);
  header.writeUInt8(DBF_VERSION, 0);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length + descriptors.length, 8);
  header.writeUInt16LE(1 + fieldNames.length * DBF_FIELD_BYTES, 10);
  // A leading space marks a record as not deleted.
  const records = rows.map(
    (row) => ` ${row.map((value) => value.padEnd(DBF_FIELD_BYTES)).join('')}`,
  );
  return Buffer.concat([header, descriptors, Buffer.from(records.join(''))]);
}
