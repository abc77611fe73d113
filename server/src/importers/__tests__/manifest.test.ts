import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { readManifest } from '../manifest';

const ENTRY = {
  id: 'names',
  format: 'gnis',
  path: '*.txt',
  credit: 'USGS',
  license: 'PD',
  publishedAt: '2026',
};

async function createDataDirectory(manifestText: string | Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lodgepole-manifest-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'datasets.json'), manifestText);
  await writeFile(path.join(directory, 'names (1).txt'), '');
  return directory;
}

function buildManifest(overrides = {}) {
  return JSON.stringify({ datasets: [{ ...ENTRY, ...overrides }] });
}

it.each(['*.txt', 'names (1).txt'])(
  'resolves the path %s to absolute file paths',
  async (entryPath) => {
    const directory = await createDataDirectory(buildManifest({ path: entryPath }));

    const [dataset] = await readManifest(directory);

    expect(dataset.filePaths).toEqual([path.join(directory, 'names (1).txt')]);
  },
);

it('reads a manifest that starts with a byte order mark', async () => {
  const directory = await createDataDirectory(`\uFEFF${buildManifest()}`);

  expect(await readManifest(directory)).toHaveLength(1);
});

it.each([
  ['a missing file', buildManifest({ path: 'absent.txt' }), 'Dataset "names" is missing'],
  ['an unknown format', buildManifest({ format: 'kml' }), 'datasets.0.format'],
  ['malformed JSON', '{', 'Cannot read'],
  ['Latin-1 text', Buffer.from(buildManifest({ credit: '© USGS' }), 'latin1'), 'encoding utf-8'],
])('names %s', async (_cause, manifestText, expectedMessage) => {
  const directory = await createDataDirectory(manifestText);

  await expect(readManifest(directory)).rejects.toThrow(expectedMessage);
});
