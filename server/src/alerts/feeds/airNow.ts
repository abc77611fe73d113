import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import { numberParameterSchema } from '@lodgepole/core/api/queryParameters';
import {
  latitudeSchema,
  type LatLon,
  longitudeSchema,
  toPosition,
} from '@lodgepole/core/geo/coordinates';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import CheapRuler from 'cheap-ruler';
import { median, range, zipObject } from 'es-toolkit';
import { z } from 'zod';

import { downloadText, type Feed, type FeedRecord, type Polygonal } from './feed';

const COLUMN_NAMES = [
  'issueDate',
  'validDate',
  'validTime',
  'timeZone',
  'dayOffset',
  'dataType',
  'isPrimary',
  'areaName',
  'state',
  'lat',
  'lon',
  'pollutant',
  'aqi',
  'category',
  'isActionDay',
  'discussion',
  'agency',
] as const;

/** The file gives a reporting area as one point. This radius approximates a town and its valley. */
const AREA_RADIUS_KM = 25;
const CIRCLE_STEP_DEG = 5;

/** Observations are hourly, and are published up to two hours late. */
const MAX_FILE_AGE_MS = 3 * MS_PER_HOUR;

/** If the file stops changing, the feed is reported as stale before its alerts expire. */
const OBSERVATION_LIFETIME_MS = MAX_FILE_AGE_MS + FEED_DESCRIPTIONS.airnow.maxAgeMs;

const UTC_OFFSET_HOURS: Partial<Record<string, number>> = {
  EDT: -4,
  EST: -5,
  CDT: -5,
  CST: -6,
  MDT: -6,
  MST: -7,
  PDT: -7,
  PST: -8,
};

const PROPERTIES_BY_CATEGORY = {
  Moderate: { hazard: 'aqiModerate', severity: 'minor', headline: 'Moderate Air Quality' },
  'Unhealthy for Sensitive Groups': {
    hazard: 'aqiSensitive',
    severity: 'moderate',
    headline: 'Unhealthy Air for Sensitive Groups',
  },
  Unhealthy: { hazard: 'aqiUnhealthy', severity: 'severe', headline: 'Unhealthy Air' },
  'Very Unhealthy': {
    hazard: 'aqiVeryUnhealthy',
    severity: 'severe',
    headline: 'Very Unhealthy Air',
  },
  Hazardous: { hazard: 'aqiHazardous', severity: 'extreme', headline: 'Hazardous Air' },
} as const;

const observationSchema = z.object({
  validDate: z.string().regex(/^\d\d\/\d\d\/\d\d$/),
  validTime: z.string().regex(/^\d\d?:\d\d$/),
  timeZone: z.string(),
  areaName: z.string(),
  state: z.string(),
  lat: numberParameterSchema.pipe(latitudeSchema),
  lon: numberParameterSchema.pipe(longitudeSchema),
  pollutant: z.string(),
  aqi: numberParameterSchema.optional().catch(undefined),
  category: z.enum([
    'Good',
    'Moderate',
    'Unhealthy for Sensitive Groups',
    'Unhealthy',
    'Very Unhealthy',
    'Hazardous',
  ]),
  agency: z.string(),
});
type Observation = z.infer<typeof observationSchema>;

/** The current observation of each US area's worst pollutant. Embassies abroad have no state. */
function parseObservations(text: string): Observation[] {
  const rows = text
    .trimEnd()
    .split('\n')
    .map((line, lineIndex) => {
      const fields = line.split('|').map((field) => field.trim());
      if (fields.length < COLUMN_NAMES.length) {
        throw new Error(
          `line ${lineIndex + 1} has ${fields.length} fields, expected ${COLUMN_NAMES.length}`,
        );
      }
      return zipObject([...COLUMN_NAMES], fields);
    });
  return rows
    .filter(
      ({ dataType, isPrimary, state }) => dataType === 'O' && isPrimary === 'Y' && state !== '',
    )
    .map((row) => observationSchema.parse(row));
}

/** A file covers one hour. The median ignores the rows whose time zone is mislabeled. */
function getObservationTimeMs(observations: Observation[]): number {
  const timesMs = observations.flatMap(({ validDate, validTime, timeZone }) => {
    const offsetHours = UTC_OFFSET_HOURS[timeZone];
    if (offsetHours === undefined) return [];
    const isoDate = validDate.replace(/(\d\d)\/(\d\d)\/(\d\d)/, '20$3-$1-$2');
    return Date.parse(`${isoDate}T${validTime.padStart(5, '0')}Z`) - offsetHours * MS_PER_HOUR;
  });
  if (timesMs.length === 0) throw new Error('file has no observation in the contiguous US');
  return median(timesMs);
}

function buildCircle(center: LatLon): Polygonal {
  const ruler = new CheapRuler(center.lat, 'kilometers');
  const ring = [...range(0, 360, CIRCLE_STEP_DEG), 0].map((bearingDeg) =>
    ruler.destination(toPosition(center), AREA_RADIUS_KM, bearingDeg),
  );
  return { type: 'Polygon', coordinates: [ring] };
}

/** Returns null for the category Good, which is not an alert. */
function toRecord(observation: Observation, observedAtMs: number): FeedRecord | null {
  const { areaName, state, category, pollutant, aqi, agency } = observation;
  if (category === 'Good') return null;
  return {
    sourceId: `${state}/${areaName}`,
    properties: {
      ...PROPERTIES_BY_CATEGORY[category],
      kind: 'air',
      text: [
        `Reporting area: ${areaName}, ${state}`,
        `Category: ${category}`,
        `Main pollutant: ${pollutant}`,
      ].join('\n\n'),
      issuer: agency || 'AirNow',
      issuedAt: new Date(observedAtMs).toISOString(),
      startsAt: null,
      expires: new Date(observedAtMs + OBSERVATION_LIFETIME_MS).toISOString(),
      aqi,
    },
    area: { polygons: [buildCircle(observation)] },
  };
}

/** AirNow's reportingarea.dat: pipe-delimited, with no header and no quoting. */
export const airNowFeed: Feed = {
  id: 'airnow',
  schedule: '15,45 * * * *',
  async fetchRecords({ feedClient, getNow }) {
    const observations = parseObservations(await downloadText(feedClient, 'airnow'));
    const observedAtMs = getObservationTimeMs(observations);
    if (getNow().getTime() - observedAtMs > MAX_FILE_AGE_MS) {
      throw new Error(`observations of ${new Date(observedAtMs).toISOString()} are out of date`);
    }
    return observations.flatMap((observation) => toRecord(observation, observedAtMs) ?? []);
  },
};
