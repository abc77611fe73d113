import type { Landscape } from '../landscape';
import { toFeatureCollection, toLineFeature } from './features';

const FIRST_TRAIL_NUMBER = 601;

/** GeoJSON with the Forest Service's field names and upper-case trail names. */
export function encodeUsfsTrails({ trails }: Landscape): string {
  const features = trails.map(({ name, points }, index) =>
    toLineFeature(points, {
      TRAIL_NAME: name.toUpperCase(),
      TRAIL_NO: String(FIRST_TRAIL_NUMBER + index),
      TRAIL_CLAS: '3',
      TRAIL_SURF: 'NAT - NATIVE MATERIAL',
      ALLOWED_TE: '21',
    }),
  );
  return JSON.stringify(toFeatureCollection(features));
}
