import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { mapValues, noop } from 'es-toolkit';
import StreamZip from 'node-stream-zip';

import { parseDecimalDegrees } from '../decimalDegrees';

const DELIMITER = '|';

/** A spreadsheet saves an empty row as delimiters only. */
const EMPTY_LINE_PATTERN = /^[\s|]*$/;

const REQUIRED_COLUMNS = {
  featureId: 'feature_id',
  name: 'feature_name',
  featureClass: 'feature_class',
  lat: 'prim_lat_dec',
  lon: 'prim_long_dec',
};
const COLUMNS = { ...REQUIRED_COLUMNS, stateName: 'state_name', mapName: 'map_name' };

/** `lat` and `lon` are 0 where GNIS does not know them. */
export interface GnisRecord extends LatLon {
  featureId: number;
  name: string;
  featureClass: string;
  stateName: string;
  /** The USGS quadrangle that contains the feature. */
  mapName: string;
}

type ByteChunks = AsyncIterable<Uint8Array>;

/** Streams a Domestic Names file: text, gzipped text, or the publisher's zip archive. */
export async function* readGnisFile(filePath: string): AsyncGenerator<GnisRecord[]> {
  if (/\.zip$/i.test(filePath)) {
    yield* readArchive(filePath);
  } else if (/\.gz$/i.test(filePath)) {
    // `pipeline` forwards a read error to the last stream, whose iterator throws it.
    yield* parseRecords(pipeline(createReadStream(filePath), createGunzip(), noop));
  } else {
    yield* parseRecords(createReadStream(filePath));
  }
}

async function* readArchive(filePath: string): AsyncGenerator<GnisRecord[]> {
  const archive = new StreamZip.async({ file: filePath });
  const memberNames = Object.keys(await archive.entries());
  try {
    const textNames = memberNames.filter((name) => /^(?!__MACOSX\/).*\.txt$/i.test(name));
    if (textNames.length === 0) throw new Error('the zip archive has no .txt member');
    for (const name of textNames) yield* parseRecords((await archive.stream(name)) as ByteChunks);
  } finally {
    await archive.close();
  }
}

/** Yields lines in batches, because one promise per line would double the time of the import. */
async function* splitLines(chunks: ByteChunks): AsyncGenerator<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = decoder.decode(chunk, { stream: true }).split(/[\r\n]+/);
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    yield lines;
  }
  yield [partialLine + decoder.decode()];
}

async function* parseRecords(chunks: ByteChunks): AsyncGenerator<GnisRecord[]> {
  let parseLine: ((line: string) => GnisRecord) | undefined;
  for await (const lines of splitLines(chunks)) {
    const records: GnisRecord[] = [];
    for (const line of lines.filter((text) => !EMPTY_LINE_PATTERN.test(text))) {
      if (parseLine) records.push(parseLine(line));
      else parseLine = createLineParser(line);
    }
    yield records;
  }
  if (!parseLine) throw new Error('the file is empty');
}

function createLineParser(header: string): (line: string) => GnisRecord {
  if (!header.includes(DELIMITER)) {
    throw new Error(`the first line is not a header with ${DELIMITER} between its column names`);
  }
  const columnNames = splitFields(header.toLowerCase());
  const missingNames = Object.values(REQUIRED_COLUMNS).filter(
    (name) => !columnNames.includes(name),
  );
  if (missingNames.length > 0) {
    throw new Error(`the header lacks ${missingNames.join(', ')}`);
  }
  const indexes = mapValues(COLUMNS, (name) => columnNames.indexOf(name));
  let recordNumber = 0;

  function parseDegrees(fields: string[], column: 'lat' | 'lon'): number {
    const text = fields[indexes[column]] || '0';
    const degrees = parseDecimalDegrees(text);
    if (Number.isNaN(degrees)) {
      throw new Error(
        `record ${recordNumber} has ${COLUMNS[column]} "${text}", expected decimal degrees`,
      );
    }
    return degrees;
  }

  return (line) => {
    const fields = splitFields(line);
    recordNumber++;
    if (fields.length !== columnNames.length) {
      throw new Error(
        `record ${recordNumber} has ${fields.length} fields, expected ${columnNames.length}`,
      );
    }
    const idText = fields[indexes.featureId] ?? '';
    if (!/^\d+(\.0+)?$/.test(idText)) {
      throw new Error(`record ${recordNumber} has feature_id "${idText}", expected an integer`);
    }
    return {
      featureId: Number(idText),
      name: fields[indexes.name] ?? '',
      featureClass: fields[indexes.featureClass] ?? '',
      stateName: fields[indexes.stateName] ?? '',
      mapName: fields[indexes.mapName] ?? '',
      lat: parseDegrees(fields, 'lat'),
      lon: parseDegrees(fields, 'lon'),
    };
  };
}

/** GNIS quotes nothing, but a spreadsheet that saves the file again can. */
function splitFields(line: string): string[] {
  const fields = line.split(DELIMITER).map((field) => field.trim());
  if (!line.includes('"')) return fields;
  return fields.map((field) => /^"(.*)"$/.exec(field)?.[1]?.replaceAll('""', '"') ?? field);
}
