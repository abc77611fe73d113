import { z } from 'zod';

import { trailIdSchema } from './trails';

export const MAX_STARS = 5;

export const ratingRequestSchema = z.object({
  trailId: trailIdSchema,
  stars: z.int().min(1).max(MAX_STARS),
});

export const ratingSchema = ratingRequestSchema.extend({ createdAt: z.iso.datetime() });
export type Rating = z.infer<typeof ratingSchema>;
