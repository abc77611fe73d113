import { LAND_UNITS } from '../layout/land';
import { toFeatureCollection, toPolygonFeature } from './features';

/** GeoJSON with PAD-US field names. Only a Fee record names its owner. */
export function encodePadus(): string {
  const features = LAND_UNITS.map((unit) =>
    toPolygonFeature(unit.rings, {
      Category: unit.category,
      Own_Type: unit.category === 'Fee' ? unit.ownerType : 'DESG',
      Own_Name: unit.category === 'Fee' ? unit.owner : 'DESG',
      Mang_Type: unit.ownerType,
      Mang_Name: unit.owner,
      Des_Tp: unit.designationType,
      Unit_Nm: unit.name,
      State_Nm: 'ID',
      Pub_Access: unit.access,
    }),
  );
  return JSON.stringify(toFeatureCollection(features));
}
