import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLon = z.infer<typeof latLonSchema>;

/** A GeoJSON position: `[lon, lat]`. */
export const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type Position = z.infer<typeof positionSchema>;

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(positionSchema).min(2),
});
export type LineString = z.infer<typeof lineStringSchema>;

/** `[west, south, east, north]` in degrees. */
export const bboxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west <= east && south <= north, {
    error: 'expected west <= east and south <= north',
  });
export type Bbox = z.infer<typeof bboxSchema>;

export function toPosition({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

export function toOptionalLatLon({ lat, lon }: Partial<LatLon>): LatLon | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}
