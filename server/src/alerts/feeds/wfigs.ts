import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { compact } from 'es-toolkit';
import { titleCase } from 'title-case';
import { z } from 'zod';

import type { FeedClient } from '../feedClient';
import { downloadText, type Feed, type FeedRecord, MAX_PAGE_COUNT, polygonalSchema } from './feed';

const SQUARE_METERS_PER_ACRE = 4046.856;

/** Far below the service's record limit, because one perimeter can take a megabyte. */
const PAGE_SIZE = 200;

const epochTimeSchema = z.number().transform((timeMs) => new Date(timeMs).toISOString());

const attributesSchema = z.object({
  OBJECTID: z.number(),
  GlobalID: z.string().nullish(),
  poly_IncidentName: z.string().nullish(),
  poly_GISAcres: z.number().nullish(),
  poly_PolygonDateTime: epochTimeSchema.nullish(),
  poly_DateCurrent: epochTimeSchema.nullish(),
  poly_CreateDate: epochTimeSchema.nullish(),
  attr_IncidentName: z.string().nullish(),
  attr_IncidentSize: z.number().nullish(),
  attr_IncidentTypeCategory: z.string().nullish(),
  attr_IncidentShortDescription: z.string().nullish(),
  attr_PercentContained: z.number().nullish(),
  attr_FireDiscoveryDateTime: epochTimeSchema.nullish(),
  attr_FireBehaviorGeneral: z.string().nullish(),
  attr_FireCause: z.string().nullish(),
});
type Attributes = z.infer<typeof attributesSchema>;

const perimeterSchema = z.object({
  geometry: polygonalSchema.nullable(),
  properties: attributesSchema,
});
type Perimeter = z.infer<typeof perimeterSchema>;

/** ArcGIS puts exceededTransferLimit in either position, depending on its version. */
const pageSchema = z.object({
  features: z.array(perimeterSchema),
  exceededTransferLimit: z.boolean().optional(),
  properties: z.object({ exceededTransferLimit: z.boolean().optional() }).optional(),
});

/** ArcGIS reports failures, including its rate limit, with status 200. */
const serviceErrorSchema = z.object({ error: z.object({ code: z.number(), message: z.string() }) });

async function downloadPage(
  feedClient: FeedClient,
  offset: number,
): Promise<z.infer<typeof pageSchema>> {
  const query = {
    f: 'geojson',
    where: '1=1',
    outFields: Object.keys(attributesSchema.shape).join(','),
    outSR: '4326',
    geometryPrecision: '5',
    orderByFields: 'OBJECTID',
    resultOffset: String(offset),
    resultRecordCount: String(PAGE_SIZE),
  };
  const body: unknown = JSON.parse(await downloadText(feedClient, 'wfigs', { query }));
  const error = serviceErrorSchema.safeParse(body).data?.error;
  if (error) throw new Error(`ArcGIS error ${error.code}: ${error.message}`);
  return pageSchema.parse(body);
}

async function downloadPerimeters(feedClient: FeedClient): Promise<Perimeter[]> {
  const perimeters: Perimeter[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await downloadPage(feedClient, perimeters.length);
    perimeters.push(...page.features);
    if (!page.exceededTransferLimit && !page.properties?.exceededTransferLimit) return perimeters;
  }
  throw new Error(`page count exceeds MAX_PAGE_COUNT (${MAX_PAGE_COUNT})`);
}

function formatHeadline(attributes: Attributes, suffix: string): string {
  const sourceName =
    (attributes.attr_IncidentName ?? attributes.poly_IncidentName)?.trim() || 'Unnamed';
  const name = titleCase(/[a-z]/.test(sourceName) ? sourceName : sourceName.toLowerCase());
  return /\b(fire|complex|burn)\b/i.test(name) ? name : `${name} ${suffix}`;
}

function formatReport(attributes: Attributes, acres: number | null): string {
  const containedPercent = attributes.attr_PercentContained ?? null;
  const valueByLabel = {
    Location: attributes.attr_IncidentShortDescription,
    Size: acres === null ? 'Not reported' : `${formatNumber(acres, acres < 10 ? 1 : 0)} acres`,
    Containment: containedPercent === null ? 'Not reported' : `${containedPercent}%`,
    'Fire behavior': attributes.attr_FireBehaviorGeneral,
    Cause: attributes.attr_FireCause,
  };
  return Object.entries(valueByLabel)
    .flatMap(([label, value]) => (value ? `${label}: ${value}` : []))
    .join('\n\n');
}

function getMappingTime(attributes: Attributes): string {
  const time =
    attributes.poly_PolygonDateTime ??
    attributes.poly_DateCurrent ??
    attributes.poly_CreateDate ??
    attributes.attr_FireDiscoveryDateTime;
  if (!time) throw new Error(`perimeter with OBJECTID ${attributes.OBJECTID} has no date`);
  return time;
}

function toRecord({ geometry, properties: attributes }: Perimeter): FeedRecord {
  const isPrescribed = attributes.attr_IncidentTypeCategory === 'RX';
  const acres = attributes.attr_IncidentSize ?? attributes.poly_GISAcres ?? null;
  const containedPercent = attributes.attr_PercentContained ?? null;
  return {
    sourceId: attributes.GlobalID ?? String(attributes.OBJECTID),
    properties: {
      kind: 'fire',
      hazard: isPrescribed ? 'prescribedBurn' : 'wildfire',
      severity: isPrescribed || containedPercent === 100 ? 'moderate' : 'severe',
      headline: formatHeadline(attributes, isPrescribed ? 'Prescribed Burn' : 'Fire'),
      text: formatReport(attributes, acres),
      issuer: FEED_DESCRIPTIONS.wfigs.credit,
      issuedAt: getMappingTime(attributes),
      startsAt: attributes.attr_FireDiscoveryDateTime ?? null,
      expires: null,
      fire: { areaM2: acres === null ? null : acres * SQUARE_METERS_PER_ACRE, containedPercent },
    },
    area: { polygons: compact([geometry]) },
  };
}

/** NIFC's current interagency fire perimeters, from an ArcGIS feature service. */
export const wfigsFeed: Feed = {
  id: 'wfigs',
  schedule: '3,13,23,33,43,53 * * * *',
  fetchRecords: async ({ feedClient }) => (await downloadPerimeters(feedClient)).map(toRecord),
};
