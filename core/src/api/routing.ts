import { z } from 'zod';

import { latLonSchema, lineStringSchema, positionSchema } from '../geo/coordinates';
import { METERS_PER_MILE } from '../units/length';
import { landStretchesResponseSchema } from './land';
import { profilePointSchema } from './trails';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 25;

/** Includes the John Muir Trail. */
export const MAX_ROUTE_LENGTH_M = 250 * METERS_PER_MILE;

/** About a fingertip on a map that shows a day hike. */
export const MAX_SNAP_DISTANCE_M = 400;

export const routeRequestSchema = z.object({
  stops: z.array(latLonSchema).min(MIN_STOP_COUNT).max(MAX_STOP_COUNT),
  /** Also avoids closed land. */
  avoidPrivateLand: z.boolean().default(true),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const routeResponseSchema = z.object({
  geometry: lineStringSchema,
  /** Exceeds the length of `geometry` where a source gives a surveyed length. */
  distanceM: z.number(),
  /** Null unless elevation data covers the whole route. */
  gainM: z.number().nullable(),
  /** Spans `distanceM`. Empty where `gainM` is null. */
  elevationProfile: z.array(profilePointSchema),
  /** Each stop on its trail, with its distance from the start. */
  stops: z.array(latLonSchema.extend({ distanceM: z.number(), trailName: z.string().nullable() })),
  landStretches: landStretchesResponseSchema.shape.stretches,
  /** The part of `distanceM` that `avoidPrivateLand` added. */
  detourM: z.number(),
  /** The named trail with the largest share of the route. */
  mainTrailName: z.string().nullable(),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;

/** Leg `legIndex` runs from `stops[legIndex]` to the next stop. */
const routeProblemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stop_off_trail'), stopIndex: z.number().int() }),
  z.object({ kind: z.literal('leg_disconnected'), legIndex: z.number().int() }),
  z.object({ kind: z.literal('leg_too_long'), legIndex: z.number().int() }),
  z.object({ kind: z.literal('route_too_long') }),
  z.object({ kind: z.literal('route_empty') }),
]);
export type RouteProblem = z.infer<typeof routeProblemSchema>;

/** The `details` of a 422 response. */
export const routeFailureSchema = z.object({
  problems: z.array(routeProblemSchema).min(1),
  /** Each stop on its trail, or as requested where it has none. */
  stops: z.array(latLonSchema),
  /** The lines of the legs that have a path. */
  segments: z.array(z.array(positionSchema)),
});
export type RouteFailure = z.infer<typeof routeFailureSchema>;
