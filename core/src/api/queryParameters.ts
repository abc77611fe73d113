import { z } from 'zod';

import { bboxSchema, latitudeSchema, longitudeSchema } from '../geo/coordinates';

/** A decimal number in a URL. Unlike `z.coerce.number()`, it rejects an empty value. */
export const numberParameterSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e[-+]?\d+)?$/, { error: 'expected a decimal number' })
  .transform(Number);

export const latLonQuerySchema = z.object({
  lat: numberParameterSchema.pipe(latitudeSchema),
  lon: numberParameterSchema.pipe(longitudeSchema),
});

/** A bbox written as `w,s,e,n`. */
export const bboxParameterSchema = z
  .string()
  .max(200)
  .transform((text) => text.split(',').map((part) => part.trim()))
  .pipe(z.array(numberParameterSchema).length(4, { error: 'expected four numbers: w,s,e,n' }))
  .pipe(bboxSchema);

export const bboxQuerySchema = z.object({ bbox: bboxParameterSchema });
