import { z } from 'zod';

import { bboxSchema, latLonSchema, lineStringSchema } from '../geo/coordinates';
import { bboxQuerySchema, latLonQuerySchema, numberParameterSchema } from './queryParameters';
import { conditionReportSchema } from './reports';

const MAX_TRAIL_LIMIT = 200;
const DEFAULT_NEARBY_LIMIT = 30;
const MAX_TRAIL_ID_LENGTH = 100;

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
  /** Round trip for an out-and-back trail, like `gainM`. A surveyed length can exceed the line's. */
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
  /** The `thumbnailUrl` of each photo. */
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

const trailPhotoSchema = z.object({
  /** Relative to the API's base URL, like `thumbnailUrl`. */
  url: z.string(),
  thumbnailUrl: z.string(),
  credit: z.string(),
  license: z.string(),
});
export type TrailPhoto = z.infer<typeof trailPhotoSchema>;

export const trailDetailSchema = trailSchema.extend({
  /** Spans `lengthM`, so it includes an out-and-back return. Empty where `gainM` is null. */
  elevationProfile: z.array(profilePointSchema),
  photos: z.array(trailPhotoSchema),
  /** Newest first. */
  reports: z.array(conditionReportSchema),
  /** The server's time, so that a wrong phone clock does not age `reports`. Saved copies lack it. */
  servedAt: z.iso.datetime().optional(),
});
export type TrailDetail = z.infer<typeof trailDetailSchema>;

export const trailListResponseSchema = z.object({
  trails: z.array(trailSchema),
  isTruncated: z.boolean(),
});
export type TrailListResponse = z.infer<typeof trailListResponseSchema>;

export const trailIdSchema = z
  .string()
  .max(MAX_TRAIL_ID_LENGTH)
  .regex(/^[\w-]+$/, { error: 'expected letters, digits, underscores and hyphens' });

/** Values written as `easy,moderate`. */
const listParameterSchema = z
  .string()
  .max(100)
  .transform((text) => text.split(','));

const metersParameterSchema = numberParameterSchema.pipe(z.number().nonnegative());
const limitParameterSchema = numberParameterSchema.pipe(z.int().min(1).max(MAX_TRAIL_LIMIT));

/** A trail whose `difficulty` or `gainM` is null matches no filter on that field. */
const trailFiltersSchema = z
  .object({
    difficulty: listParameterSchema.pipe(z.array(difficultySchema)),
    routeType: listParameterSchema.pipe(z.array(routeTypeSchema)),
    minLengthM: metersParameterSchema,
    maxLengthM: metersParameterSchema,
    minGainM: metersParameterSchema,
    maxGainM: metersParameterSchema,
  })
  .partial();
export type TrailFilters = z.infer<typeof trailFiltersSchema>;

/** `distance` and `length` ascend. `rating` descends, with unrated trails last. */
export const trailSortSchema = z.enum(['distance', 'length', 'rating']);
export type TrailSort = z.infer<typeof trailSortSchema>;

/** Selects the `limit` nearest trails that match the filters, and orders them by `sort`. */
export const nearbyTrailsQuerySchema = latLonQuerySchema.extend({
  ...trailFiltersSchema.shape,
  sort: trailSortSchema.default('distance'),
  limit: limitParameterSchema.default(DEFAULT_NEARBY_LIMIT),
});
export type NearbyTrailsQuery = z.infer<typeof nearbyTrailsQuerySchema>;

export const trailsInBboxQuerySchema = bboxQuerySchema.extend({
  ...trailFiltersSchema.shape,
  limit: limitParameterSchema.default(MAX_TRAIL_LIMIT),
});
export type TrailsInBboxQuery = z.infer<typeof trailsInBboxQuerySchema>;
