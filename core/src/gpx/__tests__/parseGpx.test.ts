import fc from 'fast-check';
import { expect, it } from 'vitest';

import { GpxError } from '../gpxError';
import { GpxParser, parseGpx } from '../parseGpx';

const DOCUMENT = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
  <trk><name>Ridge</name><trkseg>
    <trkpt lat="39.5" lon="-120.25"><ele>2000.5</ele><time>2027-07-10T15:00:00Z</time></trkpt>
    <trkpt lat="39.6" lon="-120.35"/>
  </trkseg></trk>
</gpx>`;

const EXPECTED_POINTS = [
  { lat: 39.5, lon: -120.25, elevationM: 2000.5, timeMs: Date.parse('2027-07-10T15:00:00Z') },
  { lat: 39.6, lon: -120.35, elevationM: null, timeMs: null },
];
const EXPECTED_PATHS = [{ kind: 'trk', name: 'Ridge', segments: [EXPECTED_POINTS] }];

it.each([
  ['GPX 1.1', DOCUMENT],
  ['GPX 1.0', DOCUMENT.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
  ['a byte order mark', `\uFEFF${DOCUMENT}`],
  ['blank lines around the document', `\n\n${DOCUMENT}\n\n`],
  ['CRLF line ends', DOCUMENT.replaceAll('\n', '\r\n')],
  ['no namespace', DOCUMENT.replace(/ xmlns="[^"]*"/, '')],
  ['prefixed elements', DOCUMENT.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['a name in CDATA', DOCUMENT.replace('Ridge', '<![CDATA[Ridge]]>')],
  ['padded numbers', DOCUMENT.replace('39.5', ' 39.5 ').replace('2000.5', '\n+2.0005E3\n')],
  ['a time with an offset', DOCUMENT.replace('15:00:00Z', '08:00:00-07:00')],
  ['a named point', DOCUMENT.replace('</time>', '</time><name>Summit</name>')],
  [
    'an ele in extensions',
    DOCUMENT.replace('</time>', '</time><extensions><x:ele>1</x:ele></extensions>'),
  ],
  ['a waypoint', DOCUMENT.replace('</trk>', '</trk><wpt lat="1" lon="2"><ele>3</ele></wpt>')],
  [
    'a name in the metadata only',
    DOCUMENT.replace(
      '<trk><name>Ridge</name>',
      '<metadata><name>Ridge</name><author><name>Jo</name></author></metadata><trk>',
    ),
  ],
])('reads %s', (_variant, document) => {
  expect(parseGpx(document)).toEqual(EXPECTED_PATHS);
});

it.each(['', 'NaN'])('reads an ele of "%s" as missing', (text) => {
  const [path] = parseGpx(DOCUMENT.replace('2000.5', text));

  expect(path.segments[0][0].elevationM).toBeNull();
});

it.each([
  ['whitespace', ' \n', 'empty'],
  ['CSV', 'lat,lon\n39,-120\n', 'not_gpx'],
  ['KML', '<kml><Document/></kml>', 'not_gpx'],
  ['half a document', DOCUMENT.slice(0, 200), 'truncated'],
  ['mismatched tags', DOCUMENT.replace('</ele>', '</time>'), 'malformed'],
  ['a declared entity', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', 'malformed'],
  ['deep nesting', `<gpx>${'<a>'.repeat(100)}`, 'malformed'],
  ['a latitude over 90', DOCUMENT.replace('39.5', '120'), 'invalid_coordinate'],
  ['an empty latitude', DOCUMENT.replace('39.5', ''), 'invalid_coordinate'],
  ['a missing longitude', DOCUMENT.replace(' lon="-120.25"', ''), 'invalid_coordinate'],
  ['a comma in an elevation', DOCUMENT.replace('2000.5', '2,000'), 'invalid_elevation'],
])('rejects %s', (_variant, document, code) => {
  expect(() => parseGpx(document)).toThrow(expect.objectContaining({ code }));
});

it('reports the line of an invalid point', () => {
  const document = DOCUMENT.replace('39.6', 'north');

  expect(() => parseGpx(document)).toThrow(expect.objectContaining({ lineNumber: 5 }));
});

it('gives the same result wherever a chunk ends', () => {
  const property = fc.property(fc.nat(DOCUMENT.length), (offset) => {
    const parser = new GpxParser();

    parser.write(DOCUMENT.slice(0, offset));
    parser.write(DOCUMENT.slice(offset));

    expect(parser.close()).toEqual(EXPECTED_PATHS);
  });
  fc.assert(property, { seed: 4 });
});

it('rejects a document wherever it is truncated', () => {
  const property = fc.property(fc.nat(DOCUMENT.length - 1), (length) => {
    expect(() => parseGpx(DOCUMENT.slice(0, length))).toThrow(GpxError);
  });
  fc.assert(property, { seed: 5 });
});
