import { z } from 'zod';

import { hazardSchema } from '../alerts/hazards';
import { positionSchema } from '../geo/coordinates';

export const feedIdSchema = z.enum(['nws', 'wfigs', 'hms', 'airnow']);
export type FeedId = z.infer<typeof feedIdSchema>;

/** From the most to the least severe. */
export const severitySchema = z.enum(['extreme', 'severe', 'moderate', 'minor']);
export type Severity = z.infer<typeof severitySchema>;

const alertSchema = z.object({
  id: z.string(),
  feed: feedIdSchema,
  kind: z.enum(['weather', 'air', 'smoke', 'fire']),
  /** A hazard that a newer server adds must not invalidate the response. */
  hazard: hazardSchema.catch('general'),
  severity: severitySchema,
  /** A short name, such as `Red Flag Warning`. */
  headline: z.string(),
  /** The issuer's own text, or its figures as sentences. */
  text: z.string(),
  /** A summary on the first line, then one step per line. */
  guidance: z.string(),
  issuer: z.string(),
  /** When the alert was sent, the perimeter mapped or the observation made. */
  issuedAt: z.iso.datetime(),
  startsAt: z.iso.datetime().nullable(),
  /** Null for a fire, which is active for as long as its feed lists it. */
  expires: z.iso.datetime().nullable(),
  fire: z
    .object({ areaM2: z.number().nullable(), containedPercent: z.number().nullable() })
    .optional(),
  aqi: z.number().optional(),
  /** Generalized for the size of the request, and not clipped. */
  area: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(positionSchema))),
  }),
  /** A point inside the area, for its marker. */
  labelPosition: positionSchema,
  /** Only in the alerts of a trail. 0 where the area touches the trail. */
  trailDistanceM: z.number().optional(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertsResponseSchema = z.object({
  /** The most severe first. */
  alerts: z.array(alertSchema),
  isTruncated: z.boolean(),
  /** `succeededAt` is null for a feed that has never been ingested. */
  feeds: z.array(z.object({ id: feedIdSchema, succeededAt: z.iso.datetime().nullable() })),
  /** The reference for ages and expiry, because a phone's clock can be wrong. */
  serverTime: z.iso.datetime(),
});
export type AlertsResponse = z.infer<typeof alertsResponseSchema>;

export const alertIdSchema = z.string().regex(/^[a-z]{1,10}-[0-9a-f]{16}$/);
