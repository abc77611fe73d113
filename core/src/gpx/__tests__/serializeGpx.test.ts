import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildFileName } from '../fileName';
import type { GpxPath } from '../gpxPath';
import { parseGpx } from '../parseGpx';
import { serializeGpx } from '../serializeGpx';
import {
  buildPoint,
  buildPoints,
  buildRoutePath,
  buildTrackPath,
  MARKUP_NAME,
  pathArbitrary,
} from './support/gpxFixtures';

/** Reads the export with a parser that the app does not use. */
function findElements(path: GpxPath, localName: string) {
  const document = new DOMParser().parseFromString(serializeGpx(path), 'text/xml');
  return Array.from(
    document.getElementsByTagNameNS('http://www.topografix.com/GPX/1/1', localName),
  );
}

describe('serializeGpx', () => {
  it('declares GPX 1.1 and its creator', () => {
    const [root] = findElements(buildTrackPath(), 'gpx');

    expect([root.getAttribute('version'), root.getAttribute('creator')]).toEqual([
      '1.1',
      'Lodgepole',
    ]);
  });

  it.each([
    [buildTrackPath, 'gpx metadata name trk name trkseg trkpt ele time'],
    [buildRoutePath, 'gpx metadata name rte name rtept ele time'],
  ])('writes elements in the order of the schema (%#)', (buildPath, expectedNames) => {
    const path = buildPath([{ lat: 39, lon: -120, elevationM: 2000, timeMs: 1000 }]);

    const names = findElements(path, '*').map((element) => element.localName);

    expect(names.join(' ')).toBe(expectedNames);
  });

  it('writes each segment with all of its points', () => {
    const segments = findElements(
      buildTrackPath(buildPoints(0, 20), buildPoints(500, 510)),
      'trkseg',
    );

    expect(segments.map((segment) => segment.getElementsByTagName('trkpt').length)).toEqual([3, 2]);
  });

  it('keeps markup in a name as text', () => {
    const [, name] = findElements({ ...buildTrackPath(), name: MARKUP_NAME }, 'name');

    expect(name.textContent).toBe(MARKUP_NAME);
  });

  it('drops the characters that XML cannot hold', () => {
    const [name] = findElements({ ...buildTrackPath(), name: 'a\u0000b\uD83Ec\uFFFF' }, 'name');

    expect(name.textContent).toBe('abc');
  });

  it('writes no ele for a missing elevation', () => {
    expect(findElements(buildTrackPath([buildPoint(0)]), 'ele')).toEqual([]);
  });

  it.each([
    [1e-7, '0.0000001'],
    [179.99999999, '-180.0000000'],
  ])('writes longitude %d as %s', (lon, expectedText) => {
    const [point] = findElements(buildTrackPath([{ ...buildPoint(0), lon }]), 'trkpt');

    expect(point.getAttribute('lon')).toBe(expectedText);
  });

  it('round-trips the points of any path', () => {
    const property = fc.property(pathArbitrary, (path) => {
      const expectedSegments = path.segments.map((points) =>
        points.map(({ lat, lon, elevationM, timeMs }) => ({
          lat: expect.closeTo(lat, 6),
          lon: expect.toBeOneOf([expect.closeTo(lon, 6), expect.closeTo(lon - 360, 6)]),
          elevationM: elevationM === null ? null : expect.closeTo(elevationM, 1),
          timeMs,
        })),
      );

      expect(parseGpx(serializeGpx(path))).toMatchObject([
        { kind: path.kind, segments: expectedSegments },
      ]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('round-trips any printable name', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (name) => {
      const [path] = parseGpx(serializeGpx({ ...buildTrackPath(), name }));

      expect(path.name).toBe(name.trim());
    });
    fc.assert(property, { seed: 2, examples: [[MARKUP_NAME]] });
  });
});

describe('buildFileName', () => {
  it.each([
    [MARKUP_NAME, 'Tom-Jos-5-6.gpx'],
    ['../../Cañón del Río', 'Cañón-del-Río.gpx'],
    ['⛰️🥾', 'Lodgepole.gpx'],
    ['CON', 'Lodgepole.gpx'],
  ])('turns %s into %s', (name, expectedFileName) => {
    expect(buildFileName(name, 'gpx')).toBe(expectedFileName);
  });

  it('gives at most 60 letters, digits and hyphens for any name', () => {
    const property = fc.property(fc.string({ unit: 'binary', size: 'large' }), (name) => {
      expect(buildFileName(name, 'gpx')).toMatch(/^[\p{L}\p{M}\p{N}-]{1,60}\.gpx$/u);
    });
    fc.assert(property, { seed: 3 });
  });
});
