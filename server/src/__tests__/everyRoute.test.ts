import { createModelStandIn } from '@lodgepole/dev/server/ai/modelStandIn';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { importRegionFixture, REGION_BBOX } from '../regions/__tests__/support/regionFixture';
import { buildRequestArbitrary } from './support/requestArbitrary';
import { createTestServer } from './support/testServer';

const PAID_PATH = /^\/(land|alerts|fire|routes|ai)\b|^\/share$|^\/tiles\/[^/]+\/land\//;

const testServer = await createTestServer({ languageModel: createModelStandIn().languageModel });
afterAll(testServer.close);
await importRegionFixture(testServer);
const { server, dependencies } = testServer;

const { paths } = (await server.inject('/openapi.json')).json();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({ method, path, operation })),
);

/** Values that exist on the server, so that requests reach the handlers' own logic. */
async function createExamples(path: string, headers: object) {
  const post = async (url, body) =>
    (await server.inject({ method: 'POST', url, headers, body })).json();
  const [trail] = (await server.inject('/search?q=valley')).json().trails;
  const share = await post('/share', {});
  const region = await post('/regions', { bbox: REGION_BBOX });
  const id = { share: share.id, regions: region.id }[path.split('/')[1]] ?? trail.id;
  const { dataVersion } = await dependencies.catalogs.getLive();
  return {
    ...trail.centroid,
    id,
    trailId: trail.id,
    token: share.token,
    dataVersion,
    bbox: REGION_BBOX,
    z: 10,
    x: 170,
    y: 394,
  };
}

it.each(routes)(
  'answers malformed and oversized input to $method $path below 500',
  async (route) => {
    const headers = {
      ...(await createInstallHeaders(dependencies, 'pro_ai')),
      'content-type': 'application/json',
    };
    const requests = buildRequestArbitrary(route, await createExamples(route.path, headers));

    await fc.assert(
      fc.asyncProperty(requests, async (request) => {
        const response = await server.inject({ ...request, headers });
        expect(response.statusCode).toBeLessThan(500);
      }),
      { seed: 20_270_108, numRuns: 100, endOnFailure: true },
    );
  },
);

it.each(routes.filter(({ path }) => PAID_PATH.test(path)))(
  'refuses a free install on $method $path',
  async ({ method, path }) => {
    const headers = await createInstallHeaders(dependencies, 'free');

    const response = await server.inject({ method, url: path.replace(/\{.+?\}/g, '1'), headers });

    expect(response.statusCode).toBe(403);
  },
);
