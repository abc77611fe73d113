import { z } from 'zod';

import { bboxSchema, latLonSchema, lineStringSchema } from '../geo/coordinates';

export const difficultySchema = z.enum(['easy', 'moderate', 'hard', 'expert']);
export type Difficulty = z.infer<typeof difficultySchema>;

export const routeTypeSchema = z.enum(['loop', 'out_and_back', 'point_to_point']);
export type RouteType = z.infer<typeof routeTypeSchema>;

export const profilePointSchema = z.object({ distanceM: z.number(), elevationM: z.number() });
export type ProfilePoint = z.infer<typeof profilePointSchema>;

export const trailSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The agency's number, such as `17E34`. */
  trailNumber: z.string().nullable(),
  /** The wilderness, park or forest that holds the trail. */
  areaName: z.string().nullable(),
  /** Two-letter postal code. */
  state: z.string().nullable(),
  /** Round trip for an out-and-back trail, like `gainM`. */
  lengthM: z.number(),
  /** Null where no elevation data covers the trail. */
  gainM: z.number().nullable(),
  /** Null means not rated. Where `gainM` is null, it is the minimum that the length implies. */
  difficulty: difficultySchema.nullable(),
  routeType: routeTypeSchema,
  centroid: latLonSchema,
  bbox: bboxSchema,
  ratingAvg: z.number().nullable(),
  ratingCount: z.number().int(),
  photoUrls: z.array(z.string()),
  /** Distance from the request's `lat` and `lon`, where it has them. */
  distanceM: z.number().optional(),
});
export type TrailSummary = z.infer<typeof trailSummarySchema>;

export const trailSchema = trailSummarySchema.extend({
  /** One way, from the trailhead end. Lists carry a simplified line. */
  geometry: lineStringSchema,
  /** Null where no approach is known: the figures then cover this trail alone. */
  trailhead: latLonSchema.nullable(),
  /** The trails of the approach that `geometry` and the figures include, in walking order. */
  viaNames: z.array(z.string()),
});
export type Trail = z.infer<typeof trailSchema>;

export const trailDetailSchema = trailSchema.extend({
  /** Spans `lengthM`, so it includes an out-and-back return. Empty where `gainM` is null. */
  elevationProfile: z.array(profilePointSchema),
});
export type TrailDetail = z.infer<typeof trailDetailSchema>;

export const trailListResponseSchema = z.object({
  trails: z.array(trailSchema),
  isTruncated: z.boolean(),
});
export type TrailListResponse = z.infer<typeof trailListResponseSchema>;
