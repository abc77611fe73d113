import type { Landscape } from '../landscape';
import { LANDMARKS, PASSES, TOWN_CENTER, TOWN_NAME } from '../layout/places';
import { LAKES } from '../layout/water';
import { type PointKm, toSamplePosition } from '../sampleArea';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER =
  'feature_id|feature_name|feature_class|state_name|state_numeric|county_name|prim_lat_dec|prim_long_dec';
/** Above every real feature_id. */
const FIRST_FEATURE_ID = 9_000_001;

type NamedFeature = [name: string, featureClass: string, point: PointKm];

/** A Domestic Names text file. As in GNIS, a stream's point is its mouth. */
export function encodeGnis({ peaks, streams }: Landscape): string {
  const features: NamedFeature[] = [
    [TOWN_NAME, 'Populated Place', TOWN_CENTER],
    ...peaks.map(({ name, point }): NamedFeature => [name, 'Summit', point]),
    ...LAKES.map(({ name, center }): NamedFeature => [name, 'Lake', center]),
    ...Object.entries(PASSES).map(([name, point]): NamedFeature => [name, 'Gap', point]),
    ...LANDMARKS.map(({ name, featureClass, point }): NamedFeature => [name, featureClass, point]),
    ...streams.flatMap(({ name, points }): NamedFeature[] => {
      const mouth = points.at(-1);
      return name && mouth ? [[name, 'Stream', mouth]] : [];
    }),
  ];
  const rows = features.map(([name, featureClass, point], index) => {
    const [lon, lat] = toSamplePosition(point);
    return [FIRST_FEATURE_ID + index, name, featureClass, 'Idaho', 16, 'Kestrel', lat, lon].join(
      '|',
    );
  });
  return `${BYTE_ORDER_MARK}${[HEADER, ...rows].join('\r\n')}\r\n`;
}
