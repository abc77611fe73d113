import { z } from 'zod';

import { bboxSchema, latLonSchema } from '../geo/coordinates';
import { placeKindSchema } from '../places/placeKinds';
import { latLonQuerySchema } from './queryParameters';
import { trailSummarySchema } from './trails';

export const MAX_SEARCH_LENGTH = 100;

export const placeSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  kind: placeKindSchema,
  /** Two-letter postal code. */
  state: z.string().nullable(),
  elevationM: z.number().nullable(),
  /** The extent of a park, forest or other protected area. */
  bbox: bboxSchema.nullish(),
  /** Distance from the request's `lat` and `lon`, where it has them. */
  distanceM: z.number().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchQuerySchema = latLonQuerySchema
  .partial()
  .extend({
    q: z.string().max(MAX_SEARCH_LENGTH),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'lat and lon must be given together',
  });

export const searchResponseSchema = z.object({
  trails: z.array(trailSummarySchema),
  places: z.array(placeSchema),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
