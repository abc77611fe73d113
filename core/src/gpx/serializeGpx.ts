import { escape, round } from 'es-toolkit';

import type { GpxPath, GpxPoint } from './gpxPath';

/** About 1 cm. */
const COORDINATE_DIGIT_COUNT = 7;
const ELEVATION_DIGIT_COUNT = 2;

/** XML 1.0 cannot hold most control characters or a lone surrogate, even as a reference. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function serializeName(name: string): string {
  return `<name>${escape(name.replace(NON_XML_CHARACTERS, ''))}</name>`;
}

/** The schema's longitude range excludes 180. */
function formatLongitude(lon: number): string {
  const roundedLon = round(lon, COORDINATE_DIGIT_COUNT);
  return (roundedLon === 180 ? -180 : roundedLon).toFixed(COORDINATE_DIGIT_COUNT);
}

/** `toFixed` avoids exponent notation, which `xsd:decimal` forbids. */
function serializePoint(tagName: string, { lat, lon, elevationM, timeMs }: GpxPoint): string {
  const attributes = `lat="${lat.toFixed(COORDINATE_DIGIT_COUNT)}" lon="${formatLongitude(lon)}"`;
  const elevation =
    elevationM === null ? '' : `<ele>${elevationM.toFixed(ELEVATION_DIGIT_COUNT)}</ele>`;
  const time = timeMs === null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
  return `<${tagName} ${attributes}>${elevation}${time}</${tagName}>`;
}

function serializeTrackSegment(points: GpxPoint[]): string[] {
  const lines = points.map((point) => `      ${serializePoint('trkpt', point)}`);
  return ['    <trkseg>', ...lines, '    </trkseg>'];
}

function serializeRouteSegment(points: GpxPoint[]): string[] {
  return points.map((point) => `    ${serializePoint('rtept', point)}`);
}

/** A GPX 1.1 document with one track or route. */
export function serializeGpx({ kind, name, segments }: GpxPath): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Lodgepole" xmlns="http://www.topografix.com/GPX/1/1"',
    '  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"',
    '  xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">',
    `  <metadata>${serializeName(name)}</metadata>`,
    `  <${kind}>`,
    `    ${serializeName(name)}`,
    ...segments.flatMap(kind === 'trk' ? serializeTrackSegment : serializeRouteSegment),
    `  </${kind}>`,
    '</gpx>',
    '',
  ].join('\n');
}
