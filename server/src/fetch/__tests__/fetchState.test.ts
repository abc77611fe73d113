import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { glob } from 'tinyglobby';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createTestServer } from '../../__tests__/support/testServer';
import { readManifest } from '../../importers/manifest';
import { MAX_RETRY_COUNT } from '../download';
import { fetchState } from '../fetchState';
import { listDemTileNames, listStateBboxes } from '../stateExtent';
import { type Fault, startPublisherServer, TRAIL_SEGMENT_COUNT } from './support/publisherServer';

let publisher: Awaited<ReturnType<typeof startPublisherServer>>;
let dataDirectory: string;

beforeEach(async () => {
  publisher = await startPublisherServer();
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'lodgepole-fetch-'));
});

afterEach(async () => {
  await publisher.close();
  await rm(dataDirectory, { recursive: true });
});

/** Returns the statuses and warnings of the run. */
async function runFetch() {
  const messages: string[] = [];
  const recordMessage = (message: string) => messages.push(message);
  await fetchState({
    stateCode: 'DC',
    dataDirectory,
    publisherUrls: publisher.urls,
    retryDelayMs: 0,
    reportProgress: async (_title, run) => {
      await run({ setStatus: recordMessage, reportWarning: recordMessage });
    },
  });
  return messages;
}

async function readJsonFile(relativePath: string) {
  return JSON.parse(await readFile(path.join(dataDirectory, relativePath), 'utf8'));
}

function listFiles() {
  return glob('**', { cwd: dataDirectory });
}

const sendTruncatedBody: Fault = (reply) => {
  const response = reply.hijack().raw.writeHead(200, { 'content-length': 1000 });
  response.write('PK', () => response.destroy());
};

it('writes a data directory that the import loads', async () => {
  const testServer = await createTestServer();
  onTestFinished(() => testServer.close());

  await runFetch();
  await testServer.importDatasets(await readManifest(dataDirectory));

  expect((await testServer.server.inject('/search?q=valley')).json()).toMatchObject({
    trails: [{ name: 'Valley Trail', areaName: 'Test State Park', gainM: 0 }],
    places: [{ name: 'Valley Hill', elevationM: 60 }],
  });
});

it('joins all pages of a trail layer', async () => {
  await runFetch();

  expect((await readJsonFile('trails/nps_DC.geojson')).features).toHaveLength(TRAIL_SEGMENT_COUNT);
});

it('lists no dataset for an agency without trails in the state', async () => {
  await runFetch();

  const datasetIds = (await readManifest(dataDirectory)).map(({ id }) => id);
  expect(datasetIds).toEqual(['nps-trails-dc', 'gnis-dc', 'padus-dc', 'dem-dc']);
});

it.each(['250 of 260 lines', '1 of 2, USGS_1_n39w078.tif', '3DEP has no tile n39w077'])(
  'reports "%s"',
  async (expected) => {
    expect(await runFetch()).toContainEqual(expect.stringContaining(expected));
  },
);

it('downloads no file twice', async () => {
  await runFetch();

  await runFetch();

  expect(publisher.countRequests('/padus')).toBe(1);
});

it('keeps the entries of an existing manifest first', async () => {
  const entry = { id: 'osm', path: 'dc.osm.pbf', note: 'from Geofabrik' };
  await writeFile(path.join(dataDirectory, 'datasets.json'), JSON.stringify({ datasets: [entry] }));

  await runFetch();

  expect((await readJsonFile('datasets.json')).datasets[0]).toEqual(entry);
});

it('refuses to replace a manifest that it cannot read', async () => {
  await writeFile(path.join(dataDirectory, 'datasets.json'), '{"datasets": [');

  await expect(runFetch()).rejects.toThrow('Cannot read');
});

describe.each<[string, Fault]>([
  ['status 503', (reply) => reply.status(503).send()],
  ['a truncated body', sendTruncatedBody],
  ['an empty body', (reply) => reply.send()],
  ['a web page', (reply) => reply.type('text/html').send('<p>Maintenance</p>')],
])('a download that gets %s', (_description, sendFault) => {
  it('succeeds on a retry', async () => {
    publisher.injectFault('DomesticNames', sendFault, MAX_RETRY_COUNT);

    await runFetch();

    expect(await listFiles()).toContain('places/DomesticNames_DC_Text.zip');
  });

  it('leaves no partial file and no manifest when all retries fail', async () => {
    publisher.injectFault('DomesticNames', sendFault);

    await expect(runFetch()).rejects.toThrow(/Cannot fetch .*DomesticNames_DC_Text.zip/);

    expect(await listFiles()).toEqual(['trails/nps_DC.geojson']);
  });
});

it.each([
  ['an ArcGIS error', { error: { code: 400, message: 'Invalid query' } }, 'Invalid query'],
  ['a page that lacks a feature', { objectIds: [1, 2], features: [{}] }, 'features'],
])('saves no trails after %s', async (_description, body, expectedMessage) => {
  publisher.injectFault('/nps', (reply) => reply.send(body));

  await expect(runFetch()).rejects.toThrow(expectedMessage);

  expect(await listFiles()).toEqual([]);
});

it('stops at a refusal of PAD-US, and says where to save the file', async () => {
  publisher.injectFault('/padus', (reply) => reply.status(403).send());

  await expect(runFetch()).rejects.toThrow(/403.*land.PADUS4_1_State_DC_GDB_KMZ.zip/);

  expect(publisher.countRequests('/padus')).toBe(1);
});

describe('state extent', () => {
  it.each([
    ['CO', 'n40w106'],
    ['AK', 'n53e172'],
    ['AS', 's14w171'],
  ])('includes for %s the 3DEP tile %s', (stateCode, expected) => {
    expect(listDemTileNames(stateCode)).toContain(expected);
  });

  it('splits Alaska at the antimeridian', () => {
    expect(listStateBboxes('AK')).toHaveLength(2);
  });
});
