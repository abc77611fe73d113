import { z } from 'zod';

import { bboxSchema } from '../geo/coordinates';
import { getBboxAreaKm2, MAX_REGION_AREA_KM2 } from '../regions/regionArea';

/** The body of `POST /regions` and `POST /regions/estimate`. */
export const regionRequestSchema = z.object({
  bbox: bboxSchema
    .refine((bbox) => getBboxAreaKm2(bbox) > 0, { error: 'expected a bbox area above 0' })
    .refine((bbox) => getBboxAreaKm2(bbox) <= MAX_REGION_AREA_KM2, {
      error: `bbox area exceeds MAX_REGION_AREA_KM2 (${MAX_REGION_AREA_KM2})`,
    }),
});

const coverageSchema = z.enum(['full', 'partial', 'none']);
export type Coverage = z.infer<typeof coverageSchema>;

export const regionEstimateSchema = z.object({
  /** Of the files that the calling install may fetch. */
  sizeBytes: z.number().int(),
  /** Null where the area has no named place. */
  suggestedName: z.string().nullable(),
  /** How much of the area has roads, water and land cover. */
  basemapCoverage: coverageSchema,
  /** How much of the area has hillshade and contours. */
  terrainCoverage: coverageSchema,
});
export type RegionEstimate = z.infer<typeof regionEstimateSchema>;

/** Each is an SQLite database, and all but `catalog` are MBTiles. `land` needs Pro. */
export const packFileNameSchema = z.enum(['basemap', 'terrain', 'catalog', 'land']);
export type PackFileName = z.infer<typeof packFileNameSchema>;

export const packFileSchema = z.object({
  name: packFileNameSchema,
  sizeBytes: z.number().int(),
  /** Lower-case hexadecimal. The file's ETag is this value in double quotes. */
  md5: z.string().regex(/^[0-9a-f]{32}$/),
});
export type PackFile = z.infer<typeof packFileSchema>;

export const regionPackSchema = z.object({
  /** The files of an id never change. An evicted pack answers 404, and its rebuild has a new id. */
  id: z.uuid(),
  status: z.enum(['queued', 'building', 'ready', 'failed']),
  /** Of the build, from 0 to 1. */
  progress: z.number(),
  dataVersion: z.string(),
  formatVersion: z.number().int(),
  /** The requested bbox, extended to whole tiles. */
  bounds: bboxSchema,
  /** The sum over `files`. */
  sizeBytes: z.number().int(),
  /** Those that the calling install may fetch. Empty until `status` is `ready`. */
  files: z.array(packFileSchema),
});
export type RegionPack = z.infer<typeof regionPackSchema>;
