import type { Hazard } from '@lodgepole/core/alerts/hazards';
import { getEventHazard, isMarineEvent } from '@lodgepole/core/alerts/nwsEvents';
import { type Alert, severitySchema } from '@lodgepole/core/api/alerts';
import { compact, once } from 'es-toolkit';
import { z } from 'zod';

import type { FeedClient } from '../feedClient';
import {
  type AlertProperties,
  downloadText,
  type Feed,
  type FeedRecord,
  MAX_PAGE_COUNT,
  polygonalSchema,
} from './feed';
import { loadZoneResolver, type ZoneResolver } from './nwsZones';

const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => new Date(time).toISOString());

const messageSchema = z.object({
  geometry: polygonalSchema.nullable(),
  properties: z.object({
    id: z.string(),
    event: z.string(),
    status: z.string(),
    messageType: z.string(),
    /** Air quality alerts have the severity `Unknown`. */
    severity: z.string().toLowerCase().pipe(severitySchema).catch('moderate'),
    sent: timeSchema,
    onset: timeSchema.nullish(),
    expires: timeSchema,
    ends: timeSchema.nullish(),
    senderName: z.string().nullish(),
    headline: z.string().nullish(),
    description: z.string().nullish(),
    instruction: z.string().nullish(),
    affectedZones: z.array(z.string()),
    geocode: z.object({ SAME: z.array(z.string()).optional() }).optional(),
    references: z.array(z.object({ identifier: z.string() })).default([]),
    parameters: z.object({ VTEC: z.array(z.string()).optional() }).optional(),
  }),
});
type Message = z.infer<typeof messageSchema>;

const pageSchema = z.object({
  features: z.array(messageSchema),
  pagination: z.object({ next: z.url().optional() }).optional(),
});

const KIND_BY_HAZARD: Partial<Record<Hazard, Alert['kind']>> = {
  airQuality: 'air',
  heavySmoke: 'smoke',
  wildfire: 'fire',
};

/** A VTEC code that cancels its event or upgrades it to another. */
const TERMINAL_VTEC = /^\/O\.(CAN|UPG)\./;

async function downloadMessages(feedClient: FeedClient): Promise<Message[]> {
  const messages: Message[] = [];
  let query: Record<string, string> = {};
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const text = await downloadText(feedClient, 'nws', { query, accept: 'application/geo+json' });
    const { features, pagination } = pageSchema.parse(JSON.parse(text));
    messages.push(...features);
    if (!pagination?.next || features.length === 0) return messages;
    // Only the link's query is used, so that every request goes to the configured URL.
    query = Object.fromEntries(new URL(pagination.next).searchParams);
  }
  throw new Error(`page count exceeds MAX_PAGE_COUNT (${MAX_PAGE_COUNT})`);
}

/** Some cancellations have the messageType `Alert`, and only their VTEC code identifies them. */
function isCancellation({ messageType, parameters }: Message['properties']): boolean {
  const codes = parameters?.VTEC ?? [];
  return (
    messageType === 'Cancel' ||
    (codes.length > 0 && codes.every((code) => TERMINAL_VTEC.test(code)))
  );
}

function selectCurrentMessages(messages: Message[]): Message[] {
  const actualMessages = messages.filter(
    ({ properties }) => properties.status === 'Actual' && properties.event !== 'Test',
  );
  const references = actualMessages.flatMap(({ properties }) => properties.references);
  const supersededIds = new Set(references.map(({ identifier }) => identifier));
  return actualMessages.filter(
    ({ properties }) =>
      !supersededIds.has(properties.id) &&
      !isCancellation(properties) &&
      !isMarineEvent(properties.event),
  );
}

function toAlertProperties({ properties }: Message): AlertProperties {
  const hazard = getEventHazard(properties.event);
  return {
    kind: KIND_BY_HAZARD[hazard] ?? 'weather',
    hazard,
    severity: properties.severity,
    headline: properties.event,
    text: compact([properties.headline, properties.description, properties.instruction]).join(
      '\n\n',
    ),
    issuer: properties.senderName ?? 'NWS',
    issuedAt: properties.sent,
    startsAt: properties.onset ?? null,
    // `expires` is the deadline for the next message, and can precede the event itself.
    expires: properties.ends ?? properties.expires,
  };
}

async function resolveArea(
  { geometry, properties }: Message,
  getZoneResolver: () => Promise<ZoneResolver>,
): Promise<FeedRecord['area']> {
  if (geometry) return { polygons: [geometry] };
  const resolveZones = await getZoneResolver();
  return { zoneKeys: resolveZones(properties.affectedZones, properties.geocode?.SAME ?? []) };
}

/** The active alerts of the National Weather Service. */
export const nwsFeed: Feed = {
  id: 'nws',
  schedule: '* * * * *',
  async fetchRecords(dependencies) {
    const messages = selectCurrentMessages(await downloadMessages(dependencies.feedClient));
    const getZoneResolver = once(() => loadZoneResolver(dependencies));
    return Promise.all(
      messages.map(async (message) => ({
        sourceId: message.properties.id,
        properties: toAlertProperties(message),
        area: await resolveArea(message, getZoneResolver),
      })),
    );
  },
};
