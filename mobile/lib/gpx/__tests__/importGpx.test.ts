import {
  buildPoint,
  buildPoints,
  buildRoutePath,
  buildTrackPath,
  MARKUP_NAME,
} from '@lodgepole/core/gpx/__tests__/support/gpxFixtures';
import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { serializeGpx } from '@lodgepole/core/gpx/serializeGpx';
import { buildDocument } from '@lodgepole/dev/fakes/documentPicker';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import { getAppDatabase } from '../../database/appDatabase';
import { readRoute, readRouteSummaries } from '../../routes/routeRepository';
import { buildRouteGpxPath } from '../gpxPaths';
import { importGpx } from '../importGpx';
import { MAX_GPX_SIZE_BYTES } from '../readGpxDocument';

const POINTS = buildPoints(0, 1000);
const TWO_PART_DOCUMENT = buildDocument(
  'a.gpx',
  serializeGpx(buildTrackPath(POINTS, buildPoints(3000, 4000))),
);

async function importRoute(path: GpxPath) {
  const services = createTestServices();
  const { routes } = await importGpx(services, buildDocument('Weekend.GPX', serializeGpx(path)));
  return readRoute(services, routes[0].id);
}

it('stores a track as a route with figures and no stops', async () => {
  const route = await importRoute({ ...buildTrackPath(POINTS), name: MARKUP_NAME });

  expect(route).toMatchObject({
    name: MARKUP_NAME,
    stops: [],
    distanceM: expect.closeTo(1000, 0),
    gainM: 100,
  });
});

it('names an unnamed track after its file', async () => {
  const route = await importRoute({ ...buildTrackPath(POINTS), name: '' });

  expect(route.name).toBe('Weekend');
});

it('exports an imported rte unchanged', async () => {
  const path = buildRoutePath(POINTS);

  const route = await importRoute(path);

  expect(serializeGpx(buildRouteGpxPath(route))).toBe(serializeGpx(path));
});

it.each([null, 0])('gives no gain where every elevation is %s', async (elevationM) => {
  const route = await importRoute(
    buildTrackPath(POINTS.map((point) => ({ ...point, elevationM }))),
  );

  expect(route).toMatchObject({ gainM: null, elevationProfile: [] });
});

it.each([null, 0, 2350])(
  'adds no gain for one elevation of %s on a steady climb',
  async (elevationM) => {
    const route = await importRoute(buildTrackPath(POINTS.with(50, buildPoint(500, elevationM))));

    expect(route.gainM).toBe(100);
  },
);

it('keeps the climb to a summit that is one of three waypoints', async () => {
  const points = [buildPoint(0, 2000), buildPoint(4000, 2500), buildPoint(8000, 2000)];

  const route = await importRoute(buildRoutePath(points));

  expect(route.gainM).toBeCloseTo(500, -1);
});

it('simplifies a straight line of 12,000 points and keeps its length', async () => {
  const route = await importRoute(
    buildTrackPath(range(12_001).map((northM) => buildPoint(northM))),
  );

  expect(route.geometry.coordinates.length).toBeLessThan(100);
  expect(route.distanceM).toBeCloseTo(12_000, 0);
});

it('lists the parts of a track in file order', async () => {
  const services = createTestServices();

  await importGpx(services, TWO_PART_DOCUMENT);

  expect(readRouteSummaries(services)).toMatchObject([
    { name: 'Ridge (part 1)' },
    { name: 'Ridge (part 2)' },
  ]);
});

it('stores no part when a later one cannot be stored', async () => {
  const services = createTestServices();
  getAppDatabase(services).executeScript(`
    CREATE TRIGGER fail_second_part BEFORE INSERT ON routes WHEN new.name LIKE '%2)'
    BEGIN SELECT raise(ABORT, 'disk is full'); END`);

  await expect(importGpx(services, TWO_PART_DOCUMENT)).rejects.toThrow('disk is full');

  expect(readRouteSummaries(services)).toEqual([]);
});

it('lets a timer run between the chunks of a large file', async () => {
  const document = buildDocument('a.gpx', serializeGpx(buildTrackPath(buildPoints(0, 50_000))));
  const events: string[] = [];

  await importGpx(createTestServices(), document, () => {
    events.push('chunk');
    setTimeout(() => events.push('timer'));
  });

  expect(events.slice(0, 3)).toEqual(['chunk', 'timer', 'chunk']);
});

it('rejects an oversized file without reading it', async () => {
  const document = { fileName: 'a.gpx', sizeBytes: MAX_GPX_SIZE_BYTES + 1, readBytes: vi.fn() };

  await expect(importGpx(createTestServices(), document)).rejects.toMatchObject({
    code: 'too_large',
  });

  expect(document.readBytes).not.toHaveBeenCalled();
});

it('rejects a file that is not UTF-8', async () => {
  const document = buildDocument('photo.jpg', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));

  await expect(importGpx(createTestServices(), document)).rejects.toMatchObject({
    code: 'not_utf8',
  });
});
