import { z } from 'zod';

const creditSchema = z.object({
  /** What the source contributes, so that the map names only the sources in view. */
  kind: z.enum(['trails', 'places', 'land', 'elevation', 'basemap', 'photos', 'alerts']),
  credit: z.string(),
  license: z.string(),
  publishedAt: z.string(),
});
export type Credit = z.infer<typeof creditSchema>;

export const versionResponseSchema = z.object({
  /** Sorts by import time. */
  dataVersion: z.string(),
  trailCount: z.number().int(),
  credits: z.array(creditSchema),
});
export type VersionResponse = z.infer<typeof versionResponseSchema>;
