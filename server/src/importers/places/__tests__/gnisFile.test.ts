import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import { afterAll, expect, it } from 'vitest';

import { buildGnisText } from '../../../__tests__/support/mapFiles';
import { readGnisFile } from '../gnisFile';

const TEXT = buildGnisText([['Cañon City', 'Populated Place', 'Colorado', 38.441, -105.242]]);
const ARCHIVE = zipSync({ 'Text/Names.txt': Buffer.from(TEXT), 'Names.xml': Buffer.from('<a/>') });

const directory = await mkdtemp(path.join(tmpdir(), 'lodgepole-test-'));

afterAll(() => rm(directory, { recursive: true }));

async function readRecords(fileName: string, content: string | Uint8Array) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return (await Readable.from(readGnisFile(filePath)).toArray()).flat();
}

it.each([
  ['plain text', 'names.txt', TEXT],
  ['a byte order mark and CRLF', 'names.txt', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['no final newline', 'names.txt', TEXT.trim()],
  ['blank lines', 'names.txt', TEXT.replaceAll('\n', '\n \n')],
  ['quoted fields', 'names.txt', TEXT.replace(/[^|\n]+/g, '"$&"')],
  ['an extra first column', 'names.txt', TEXT.replace(/^./gm, 'extra|$&')],
  ['spaces around fields', 'names.txt', TEXT.replaceAll('|', ' | ')],
  ['decimal commas', 'names.txt', TEXT.replaceAll('.', ',')],
  ['a row of delimiters', 'names.txt', `${TEXT}|||||\n`],
  ['gzip', 'names.txt.gz', gzipSync(TEXT)],
  ['a zip archive', 'NAMES.ZIP', ARCHIVE],
])('reads %s', async (_description, fileName, content) => {
  expect(await readRecords(fileName, content)).toEqual([
    {
      featureId: 1,
      name: 'Cañon City',
      featureClass: 'Populated Place',
      stateName: 'Colorado',
      mapName: '',
      lat: 38.441,
      lon: -105.242,
    },
  ]);
});

it.each([
  ['an empty file', 'names.txt', '', 'the file is empty'],
  ['commas', 'names.txt', TEXT.replaceAll('|', ','), 'not a header with | between'],
  ['a missing column', 'names.txt', TEXT.replace('feature_name', 'name'), 'lacks feature_name'],
  ['a formatted id', 'names.txt', TEXT.replace('\n1|', '\n1,204|'), 'has feature_id "1,204"'],
  ['text as a latitude', 'names.txt', TEXT.replace('38.441', 'n/a'), 'has prim_lat_dec "n/a"'],
  ['a truncated record', 'names.txt', TEXT.slice(0, -20), 'record 1 has 4 fields, expected 6'],
  ['Latin-1 text', 'names.txt', Buffer.from(TEXT, 'latin1'), 'not valid for encoding utf-8'],
  ['truncated gzip', 'names.txt.gz', gzipSync(TEXT).subarray(0, 60), 'unexpected end of file'],
  ['a truncated zip archive', 'names.zip', ARCHIVE.subarray(0, 120), /archive/i],
  ['a zip archive without text', 'names.zip', zipSync({ 'a.xml': ARCHIVE }), 'no .txt member'],
])('refuses %s', async (_description, fileName, content, expectedMessage) => {
  await expect(readRecords(fileName, content)).rejects.toThrow(expectedMessage);
});
