import path from 'node:path';

import type { TrailSummary } from '@lodgepole/core/api/trails';
import { generateSampleData } from '@lodgepole/dev/sample-data/generateSampleData';
import { SAMPLE_BBOX } from '@lodgepole/dev/sample-data/sampleArea';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../__tests__/support/testServer';
import { readManifest } from '../manifest';

/** Generating and importing the area is CPU-bound, and other test files run beside it. */
const IMPORT_TIMEOUT_MS = 480_000;

let testServer: TestServer;
let warnings: string[];
let trails: TrailSummary[];

async function getJson(url: string) {
  const headers = await createInstallHeaders(testServer.dependencies, 'pro');
  return (await testServer.server.inject({ url, headers })).json();
}

beforeAll(async () => {
  testServer = await createTestServer();
  const dataDirectory = path.join(testServer.dependencies.storageDirectory, 'sample');
  await generateSampleData(dataDirectory);
  ({ warnings } = await testServer.importDatasets(await readManifest(dataDirectory)));
  ({ trails } = await getJson(`/trails?bbox=${SAMPLE_BBOX.join(',')}`));
}, IMPORT_TIMEOUT_MS);

afterAll(() => testServer.close());

it('imports the sample area without a warning', () => {
  expect(warnings).toEqual([]);
});

it('credits every dataset as "Sample data"', async () => {
  const { credits } = await getJson('/version');

  expect(new Set(credits.map(({ credit }) => credit))).toEqual(new Set(['Sample data']));
});

describe('trails', () => {
  it('has 30 trails', () => {
    expect(trails).toHaveLength(30);
  });

  it.each(['easy', 'moderate', 'hard', 'expert'])('has a trail of difficulty %s', (difficulty) => {
    expect(trails.map((trail) => trail.difficulty)).toContain(difficulty);
  });

  it.each([
    ['Mirror Lake', 'out_and_back'],
    ['Mount Kestrel', 'out_and_back'],
    ['Osprey Lake Loop', 'loop'],
    ['Aspen Meadow Loop', 'loop'],
    ['Foothills', 'point_to_point'],
    ['Captain Josephine Abernathy Memorial Wildflower Meadows', 'point_to_point'],
  ])('makes %s a trail of route type %s', (name, expectedRouteType) => {
    expect(trails.find((trail) => trail.name.startsWith(name)).routeType).toBe(expectedRouteType);
  });
});

describe('land', () => {
  it.each([
    [44.737, -114.748, { owner: 'USFS', access: 'public' }],
    [44.757, -114.768, { owner: 'PVT', access: 'private' }],
    [44.755, -114.66, { owner: 'BLM', access: 'public' }],
    [44.716, -114.729, { owner: 'SPR', access: 'public' }],
    [44.692, -114.657, { owner: 'SLB', access: 'unknown' }],
    [44.715, -114.687, { owner: 'CITY', access: 'public' }],
    [44.652, -114.68, { owner: 'FWS', access: 'restricted' }],
    [44.789, -114.748, { owner: 'CITY', access: 'closed' }],
    [44.683, -114.704, null],
  ])('has at %d, %d the parcel %j', async (lat, lon, expectedParcel) => {
    expect(await getJson(`/land/point?lat=${lat}&lon=${lon}`)).toMatchObject({
      parcel: expectedParcel,
    });
  });

  it('designates the high country as wilderness', async () => {
    const { designations } = await getJson('/land/point?lat=44.728&lon=-114.811');

    expect(designations.map(({ name }) => name)).toContain('Storm Peak Wilderness');
  });
});
