import { z } from 'zod';

import { bboxSchema, positionSchema } from '../geo/coordinates';
import { bboxParameterSchema } from './queryParameters';

const ownerClassSchema = z.enum([
  'forest_service',
  'blm',
  'national_park',
  'wildlife_refuge',
  'other_federal',
  'military',
  'tribal',
  'state',
  'local',
  'nonprofit',
  'private',
  'unknown',
]);
export type OwnerClass = z.infer<typeof ownerClassSchema>;

/** From the least to the most restrictive. */
export const landAccessSchema = z.enum(['public', 'unknown', 'restricted', 'closed', 'private']);
export type LandAccess = z.infer<typeof landAccessSchema>;

/** `no_record`: the area's datasets have no parcel here. `no_data`: no dataset covers the area. */
const landStatusSchema = z.enum(['parcel', 'no_record', 'no_data']);
export type LandStatus = z.infer<typeof landStatusSchema>;

const landParcelSchema = z.object({
  /** Unique within one dataVersion. */
  id: z.string(),
  /** The unit. Always null where the owner is private or unknown. */
  name: z.string().nullable(),
  /** An agency code, such as `USFS` or `PVT`. */
  owner: z.string(),
  ownerClass: ownerClassSchema,
  /** An agency code. */
  manager: z.string().nullable(),
  /** The city, county, district or non-profit that a generic `manager` code stands for. */
  managerName: z.string().nullable(),
  access: landAccessSchema,
  /** The source states no access, so `access` follows from the owner. */
  isAccessInferred: z.boolean(),
  /** `access` comes from an overlapping record that is more restrictive than the parcel's own. */
  isAccessDisputed: z.boolean(),
  areaM2: z.number(),
  bbox: bboxSchema,
  source: z.object({ credit: z.string(), publishedAt: z.string() }),
});
export type LandParcel = z.infer<typeof landParcelSchema>;

/** An overlay that says nothing about ownership or access. */
const landDesignationSchema = z.object({
  kind: z.enum(['wilderness', 'proclamation', 'easement', 'other']),
  /** Always null for an easement. */
  name: z.string().nullable(),
  /** An agency code. */
  manager: z.string().nullable(),
});
export type LandDesignation = z.infer<typeof landDesignationSchema>;

/** Closed rings, each `[x0, y0, x1, y1, …]` in microdegrees from the cell's south-west corner. */
const ringsSchema = z.array(z.array(z.number()));

/** A rectangle with the full geometry of all land in it. Cells do not overlap. */
const landCellSchema = z.object({
  id: z.number().int(),
  bbox: bboxSchema,
  /** They fill the part of the cell that has land data. `parcel` is null where no record exists. */
  pieces: z.array(z.object({ parcel: landParcelSchema.nullable(), rings: ringsSchema })),
  designations: z.array(z.object({ designation: landDesignationSchema, rings: ringsSchema })),
});
export type LandCell = z.infer<typeof landCellSchema>;

export const landCellsResponseSchema = z.object({ cells: z.array(landCellSchema) });

export const landPointResponseSchema = z.object({
  status: landStatusSchema,
  parcel: landParcelSchema.nullable(),
  designations: z.array(landDesignationSchema),
  /** Null without land data, and beyond `MAX_BOUNDARY_DISTANCE_M`. */
  boundaryDistanceM: z.number().nullable(),
  /** The parcel's boundary in full detail. When truncated, it is the part nearest to the point. */
  outline: z
    .object({
      geometry: z.object({
        type: z.literal('MultiLineString'),
        coordinates: z.array(z.array(positionSchema)),
      }),
      isTruncated: z.boolean(),
    })
    .nullable(),
});
export type LandPointResponse = z.infer<typeof landPointResponseSchema>;

export const landListResponseSchema = z.object({
  /** Largest first, each clipped to the requested bbox. */
  parcels: z.array(
    landParcelSchema
      .pick({ id: true, name: true, owner: true, ownerClass: true, access: true })
      .extend({
        geometry: z.object({
          type: z.literal('MultiPolygon'),
          coordinates: z.array(z.array(z.array(positionSchema))),
        }),
      }),
  ),
  isTruncated: z.boolean(),
  /** How much of the bbox has land data. */
  coverage: z.enum(['full', 'partial', 'none']),
});
export type LandListResponse = z.infer<typeof landListResponseSchema>;

export type LandCoverage = LandListResponse['coverage'];
export const landCoverageResponseSchema = landListResponseSchema.pick({ coverage: true });

const landStretchSchema = z.object({
  /** Distances along the line, as `sliceLine` takes them. */
  startM: z.number(),
  endM: z.number(),
  status: landStatusSchema,
  parcel: landParcelSchema.nullable(),
  warning: z.enum(['private', 'closed', 'no_record']).nullable(),
});
export type LandStretch = z.infer<typeof landStretchSchema>;

export const landStretchesResponseSchema = z.object({ stretches: z.array(landStretchSchema) });

function createBboxQuerySchema(
  maxSpanDeg: number,
): z.ZodObject<{ bbox: typeof bboxParameterSchema }> {
  return z.object({
    bbox: bboxParameterSchema.refine(
      ([west, south, east, north]) => Math.max(east - west, north - south) <= maxSpanDeg,
      { error: `expected a width and height of at most ${maxSpanDeg} degrees` },
    ),
  });
}

/** About 200 km. Wider views are served by tiles. */
const MAX_LIST_SPAN_DEG = 2;

/** Holds the widest search of a point lookup, at the latitude of northern Alaska. */
const MAX_CELLS_SPAN_DEG = 0.5;

export const landListQuerySchema = createBboxQuerySchema(MAX_LIST_SPAN_DEG);
export const landCellsQuerySchema = createBboxQuerySchema(MAX_CELLS_SPAN_DEG);
