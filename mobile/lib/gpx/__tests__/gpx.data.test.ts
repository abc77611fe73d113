import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MARKUP_NAME, pathArbitrary } from '@lodgepole/core/gpx/__tests__/support/gpxFixtures';
import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { serializeGpx } from '@lodgepole/core/gpx/serializeGpx';
import { getRealDataDirectory } from '@lodgepole/dev/catalog/dataSource';
import { buildDocument } from '@lodgepole/dev/fakes/documentPicker';
import { buildStoredHike } from '@lodgepole/dev/fakes/storedHike';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validateXML } from 'xmllint-wasm';

import { buildRouteResponse, ROUTE_REQUEST } from '../../../__tests__/support/routingFixtures';
import { buildUnsavedRoute } from '../../planner/saveDraft';
import { buildHikeGpxPath, buildRouteGpxPath } from '../gpxPaths';
import { importGpx } from '../importGpx';

const FIXTURE_DIRECTORY = path.join(getRealDataDirectory(), 'fixtures');
const TRACK_DIRECTORY = path.join(FIXTURE_DIRECTORY, 'tracks');
const FILE_NAMES = readdirSync(TRACK_DIRECTORY).filter((fileName) => fileName.endsWith('.gpx'));

function readFixture(fileName: string) {
  return readFileSync(path.join(TRACK_DIRECTORY, fileName), 'utf8');
}

async function importRoutes(text: string) {
  return (await importGpx(createTestServices(), buildDocument('track.gpx', text))).routes;
}

async function importDistancesM(text: string) {
  return (await importRoutes(text)).map((route) => route.distanceM);
}

function validatePaths(paths: GpxPath[]) {
  return validateXML({
    xml: paths.map((gpxPath, index) => ({
      fileName: `${index}.gpx`,
      contents: serializeGpx(gpxPath),
    })),
    schema: readFileSync(path.join(FIXTURE_DIRECTORY, 'gpx-1.1.xsd'), 'utf8'),
  });
}

it('exports a hike that is valid against the GPX 1.1 schema', async () => {
  const gpxPath = buildHikeGpxPath(MARKUP_NAME, buildStoredHike().points);

  expect(await validatePaths([gpxPath])).toMatchObject({ valid: true, errors: [] });
});

it('exports a planned route that is valid against the GPX 1.1 schema', async () => {
  const route = buildUnsavedRoute(ROUTE_REQUEST, buildRouteResponse(), MARKUP_NAME);

  expect(await validatePaths([buildRouteGpxPath(route)])).toMatchObject({
    valid: true,
    errors: [],
  });
});

it('exports 200 random paths that are valid against the GPX 1.1 schema', async () => {
  const paths = fc.sample(pathArbitrary, { seed: 7, numRuns: 200 });

  expect(await validatePaths(paths)).toMatchObject({ valid: true, errors: [] });
});

describe.each(FILE_NAMES)('%s', (fileName) => {
  const text = readFixture(fileName);

  it('imports as 1 to 20 km of routes', async () => {
    const distanceM = sumBy(await importRoutes(text), (route) => route.distanceM);

    expect(distanceM).toBeGreaterThan(1000);
    expect(distanceM).toBeLessThan(20_000);
  });

  it('exports again as valid GPX 1.1', async () => {
    const paths = (await importRoutes(text)).map(buildRouteGpxPath);

    expect(await validatePaths(paths)).toMatchObject({ valid: true, errors: [] });
  });

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line ends', text.replace(/\r?\n/g, '\r\n')],
    ['no times', text.replace(/<time>[^<]*<\/time>/g, '')],
    ['no elevations', text.replace(/<ele>[^<]*<\/ele>/g, '')],
  ])('gives the same distances with %s', async (_variant, variantText) => {
    expect(await importDistancesM(variantText)).toEqual(await importDistancesM(text));
  });
});

it('imports the Norway climb within 5% of the gain that its device measured', async () => {
  const [route] = await importRoutes(readFixture('norway_climb_fenix2_device_totals.gpx'));

  expect(route.gainM / 732).toBeCloseTo(1, 1);
});
