import { latLonSchema } from '@lodgepole/core/geo/coordinates';
import { z } from 'zod';

// `npm run dev` sets both variables.
export const API_BASE_URL = z.string().parse(process.env.EXPO_PUBLIC_API_BASE_URL);
export const START_POSITION = latLonSchema.parse(
  JSON.parse(z.string().parse(process.env.EXPO_PUBLIC_START_POSITION)),
);
