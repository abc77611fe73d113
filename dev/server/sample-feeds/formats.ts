// Builders of the four feeds' own formats, for the sample feeds and for tests.
import type { LatLon, Position } from '@lodgepole/core/geo/coordinates';
import { MS_PER_DAY, MS_PER_HOUR } from '@lodgepole/core/units/time';
import { zipSync } from 'fflate';
import type { Feature, Polygon } from 'geojson';

import { encodeDbf, encodeShp } from './shapefile';

type FeedFeature = Feature<Polygon | null>;

interface SmokePlume {
  ring: Position[];
  density: string;
  endMs: number;
}

interface AirObservation extends LatLon {
  timeMs: number;
  areaName: string;
  aqi: number;
  category: string;
}

const PST_OFFSET_MS = -8 * MS_PER_HOUR;

function buildFeature(ring: Position[] | null, properties: object): FeedFeature {
  return {
    type: 'Feature',
    geometry: ring && { type: 'Polygon', coordinates: [ring] },
    properties,
  };
}

export function encodeFeatures(features: FeedFeature[], members: object = {}): Uint8Array {
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features, ...members }));
}

export function buildNwsMessage(
  ring: Position[] | null,
  sentMs: number,
  properties: object,
): FeedFeature {
  return buildFeature(ring, {
    id: 'urn:sample:1',
    event: 'Red Flag Warning',
    status: 'Actual',
    messageType: 'Alert',
    severity: 'Severe',
    sent: new Date(sentMs).toISOString(),
    expires: new Date(sentMs + 8 * MS_PER_HOUR).toISOString(),
    ends: null,
    senderName: 'Sample forecast office',
    affectedZones: [],
    references: [],
    ...properties,
  });
}

export function buildWfigsPerimeter(
  ring: Position[],
  mappedAtMs: number,
  attributes: object,
): FeedFeature {
  return buildFeature(ring, {
    OBJECTID: 1,
    poly_DateCurrent: mappedAtMs,
    attr_IncidentName: 'Sample Ridge',
    attr_IncidentTypeCategory: 'WF',
    ...attributes,
  });
}

/** `YYYYDDD HHMM` in UTC. */
function formatOrdinalTime(timeMs: number): string {
  const time = new Date(timeMs);
  const year = time.getUTCFullYear();
  const dayOfYear = Math.floor((timeMs - Date.UTC(year, 0, 0)) / MS_PER_DAY);
  const hourAndMinute = time.toISOString().slice(11, 16).replace(':', '');
  return `${year}${String(dayOfYear).padStart(3, '0')} ${hourAndMinute}`;
}

export function encodeHmsArchive(plumes: SmokePlume[]): Uint8Array {
  const rows = plumes.map(({ density, endMs }) => [
    'Sample data',
    formatOrdinalTime(endMs - 2 * MS_PER_HOUR),
    formatOrdinalTime(endMs),
    density,
  ]);
  return zipSync({
    'hms_smoke.shp': encodeShp(plumes.map(({ ring }) => ring)),
    'hms_smoke.dbf': encodeDbf(['Satellite', 'Start', 'End', 'Density'], rows),
  });
}

export function formatAirNowLine({
  timeMs,
  areaName,
  lat,
  lon,
  aqi,
  category,
}: AirObservation): string {
  const localTime = new Date(timeMs + PST_OFFSET_MS);
  const date = localTime.toISOString().replace(/^\d\d(\d\d)-(\d\d)-(\d\d).*/, '$2/$3/$1');
  return `${date}|${date}|${localTime.getUTCHours()}:00|PST|0|O|Y|${areaName}|US|${lat.toFixed(4)}|${lon.toFixed(4)}|PM2.5|${aqi}|${category}|No||Sample air district\n`;
}
