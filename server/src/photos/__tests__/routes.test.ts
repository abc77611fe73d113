import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  importParallelTrails,
  requestNearbyTrails,
  requestTrail,
} from '../../__tests__/support/parallelTrails';
import { createTestServer, type TestServer } from '../../__tests__/support/testServer';

/** The same photo twice, 90 m from Aspen Trail, and once far from every trail. */
const PHOTO_CSV = `file,lat,lon,credit,license
lake.jpg,38.01,-120.001,Jo Doe,CC BY 4.0
lake.jpg,38.01,-120.001,Jo Doe,CC BY 4.0
lake.jpg,38.01,-120.01,Jo Doe,CC BY 4.0`;

let testServer: TestServer;
let aspenId: string;
let warnings: string[];

beforeAll(async () => {
  testServer = await createTestServer();
  const rotatedImage = await sharp({
    create: { width: 2400, height: 300, channels: 3, background: 'green' },
  })
    .withExif({ IFD0: { Model: 'Test camera' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await testServer.writeDataset('photos', 'lake.jpg', rotatedImage);
  const dataset = await testServer.writeDataset('photos', 'photos.csv', PHOTO_CSV);
  ({ aspenId, warnings } = await importParallelTrails(testServer, [dataset]));
});

afterAll(() => testServer.close());

async function getPhotoUrl() {
  return (await requestTrail(testServer, aspenId)).photos[0].url;
}

it('attaches a photo once, to nearby trails only', async () => {
  const trails = await requestNearbyTrails(testServer);

  expect(trails.map(({ photoUrls }) => photoUrls.length)).toEqual([1, 0, 0]);
});

it('gives the credit and license with the trail', async () => {
  const { photos } = await requestTrail(testServer, aspenId);

  expect(photos).toMatchObject([{ credit: 'Jo Doe', license: 'CC BY 4.0' }]);
});

it('warns about a photo with no trail nearby', () => {
  expect(warnings).toContainEqual(expect.stringMatching(/skipped 1 .* row 4/));
});

it('serves the photo upright and resized', async () => {
  const response = await testServer.server.inject(await getPhotoUrl());

  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 256, height: 2048 });
});

it('strips the metadata', async () => {
  const response = await testServer.server.inject(await getPhotoUrl());

  expect(await sharp(response.rawPayload).metadata()).not.toHaveProperty('exif');
});

it('marks the photo as immutable', async () => {
  const response = await testServer.server.inject(await getPhotoUrl());

  expect(response.headers['cache-control']).toContain('immutable');
});

it.each([
  [`${'0'.repeat(64)}.webp`, 404],
  ['..%2Fphotos.json', 400],
])('answers the file name %s with %i', async (fileName, expectedStatus) => {
  const url = (await getPhotoUrl()).replace(/[^/]+$/, fileName);

  expect((await testServer.server.inject(url)).statusCode).toBe(expectedStatus);
});
