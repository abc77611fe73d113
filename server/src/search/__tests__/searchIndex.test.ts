import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { findHits } from '@lodgepole/core/search/findHits';
import { type SearchEntry, toSearchContext } from '@lodgepole/core/search/searchIndex';
import { normalizeName } from '@lodgepole/core/search/terms';
import Sqlite from 'better-sqlite3';
import { orderBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createRowSelector, writeSearchIndex } from '../indexFile';

const TAHOE = { lat: 38.92, lon: -120.07 };
const MAINE = { lat: 45.9, lon: -68.9 };

function buildEntry(name: string, overrides: Partial<SearchEntry> = {}): SearchEntry {
  const normalizedName = normalizeName(name);
  return {
    id: name,
    normalizedName,
    context: '',
    state: null,
    prominence: 0.4,
    ...MAINE,
    ...overrides,
  };
}

async function createIndex(entries: SearchEntry[]) {
  const sqlite = new Sqlite(':memory:');
  await writeSearchIndex(sqlite, {
    trails: orderBy(entries, ['prominence'], ['desc']),
    places: [],
  });
  return createRowSelector(sqlite);
}

async function searchIds(entries: SearchEntry[], text: string, origin: LatLon | null = null) {
  const hits = await findHits(await createIndex(entries), text, origin);
  return hits.trails.map((hit) => hit.id);
}

it.each([
  ['an insertion', 'yosemitee'],
  ['a deletion', 'yosmite'],
  ['a replacement', 'yosemete'],
  ['a transposition', 'yosemtie'],
  ['a wrong first letter', 'josemite'],
  ['two edits', 'yosimity'],
])('corrects %s', async (_description, text) => {
  expect(await searchIds([buildEntry('Yosemite Falls')], text)).toEqual(['Yosemite Falls']);
});

it('corrects a misspelling that is also a rarer name', async () => {
  const entries = ['Ranier', 'Mount Rainier', 'Rainier Beach'].map((name) => buildEntry(name));

  expect(await searchIds(entries, 'mt ranier')).toEqual(['Mount Rainier']);
});

it('finds a name typed without its space', async () => {
  expect(await searchIds([buildEntry('Half Dome')], 'halfdome')).toEqual(['Half Dome']);
});

it('ranks the nearer of two equal namesakes first', async () => {
  const entries = [
    buildEntry('Eagle Lake', { id: 'far' }),
    buildEntry('Eagle Lake', { id: 'near', ...TAHOE }),
  ];

  expect(await searchIds(entries, 'eagle lake', TAHOE)).toEqual(['near', 'far']);
});

it('ranks a famous namesake above an obscure one nearby', async () => {
  const entries = [
    buildEntry('Denver', { id: 'obscure', prominence: 0.25, ...TAHOE }),
    buildEntry('Denver', { id: 'famous', prominence: 0.88 }),
  ];

  expect(await searchIds(entries, 'denver', TAHOE)).toEqual(['famous', 'obscure']);
});

it('finds a nearby match behind hundreds of more prominent ones', async () => {
  const entries = [
    ...range(300).map((index) => buildEntry(`Lake ${index}`)),
    buildEntry('Eagle Lake', { prominence: 0.3, ...TAHOE }),
  ];

  const [firstId] = await searchIds(entries, 'lake', TAHOE);

  expect(firstId).toBe('Eagle Lake');
});

it('finds an exact name behind hundreds of more prominent longer ones', async () => {
  const entries = [
    ...range(300).map((index) => buildEntry(`Bear Creek Spur ${index}`)),
    buildEntry('Bear Creek', { prominence: 0.3 }),
  ];

  const [firstId] = await searchIds(entries, 'bear creek');

  expect(firstId).toBe('Bear Creek');
});

it('reads a trailing state code both as a state and as a prefix', async () => {
  const entries = [
    buildEntry('Boulder', { id: 'Montana', state: 'MT' }),
    buildEntry('Boulder Cove', { state: 'ME' }),
    buildEntry('Boulder', { id: 'Colorado', state: 'CO' }),
  ];

  expect(await searchIds(entries, 'boulder co')).toEqual(['Colorado', 'Boulder Cove']);
});

it('narrows a name by a word of its context', async () => {
  const entries = [
    buildEntry('Mist Trail', { id: 'other' }),
    buildEntry('Mist Trail', { context: toSearchContext('Yosemite National Park') }),
  ];

  expect(await searchIds(entries, 'mist trail yosemite')).toEqual(['Mist Trail']);
});

it.each([
  'skyline trail mount rainier',
  'mt rainier skyline',
  'skyline mount rainier national park',
  'skyline rainier np',
])('finds a trail by the generic words of its area in "%s"', async (text) => {
  const entry = buildEntry('Skyline Trail', {
    context: toSearchContext('Mount Rainier National Park'),
  });

  expect(await searchIds([entry], text)).toEqual(['Skyline Trail']);
});

it.each(['lake', 'eagle lake'])(
  'does not read the generic word of "%s" as an area',
  async (text) => {
    const entry = buildEntry('Eagle Falls Trail', { context: toSearchContext('Lake Tahoe Basin') });

    expect(await searchIds([entry], text)).toEqual([]);
  },
);

it('returns at most 20 hits in a section', async () => {
  const entries = range(100).map((index) => buildEntry(`Lake ${index}`));

  expect(await searchIds(entries, 'la')).toHaveLength(20);
});

it('accepts any text from any position', async () => {
  const selectRows = await createIndex([]);
  const fragments = fc.constantFrom(
    ' AND ',
    ' NOT ',
    'NEAR(',
    '"',
    '*',
    '_state_CA',
    '\0',
    '\ud800',
  );
  const texts = fc.string({
    unit: fc.oneof(fragments, fc.string({ unit: 'grapheme' }), fc.string()),
  });
  const origins = fc.record({
    lat: fc.constantFrom(-90, 0, 90),
    lon: fc.constantFrom(-180, 0, 180),
  });

  await fc.assert(
    fc.asyncProperty(texts, origins, async (text, origin) => {
      expect(await findHits(selectRows, text, origin)).toEqual({ trails: [], places: [] });
    }),
  );
});
