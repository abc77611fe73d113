import type { OwnerClass } from '@lodgepole/core/api/land';
import type { ColorScheme } from '@lodgepole/core/design/colors';
import { OWNER_CLASSES } from '@lodgepole/core/land/ownerClasses';
import { MAP_FONTS } from '@lodgepole/core/map/assets';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { MAP_PALETTES } from '@lodgepole/core/map/palette';

import {
  toFeatureCollection,
  toPointFeature,
  toPolygonFeature,
} from '../sample-data/formats/features';
import { LAND_UNITS } from '../sample-data/layout/land';
import type { PointKm } from '../sample-data/sampleArea';

const OWNERS: { owner: string; ownerClass: OwnerClass; labelPoint: PointKm }[] = [
  { owner: 'USFS', ownerClass: 'forest_service', labelPoint: [12.5, 6.4] },
  { owner: 'PVT', ownerClass: 'private', labelPoint: [10.4, 4.15] },
  { owner: 'SPR', ownerClass: 'state', labelPoint: [13.6, 8.6] },
];

/** Ownership in the land layer's colors, with large labels in place of a legend. */
export function buildLandOverlay(scheme: ColorScheme): MapOverlay {
  const features = OWNERS.flatMap(({ owner, ownerClass, labelPoint }) => {
    const { color, label } = OWNER_CLASSES[ownerClass];
    const units = LAND_UNITS.filter((unit) => unit.owner === owner && unit.category === 'Fee');
    return [
      ...units.map(({ rings }) => toPolygonFeature(rings, { color })),
      toPointFeature(labelPoint, { label }),
    ];
  });
  const palette = MAP_PALETTES[scheme];
  return {
    id: 'owners',
    data: toFeatureCollection(features),
    layers: [
      {
        id: 'owner-fill',
        type: 'fill',
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': scheme === 'light' ? 0.5 : 0.36 },
      },
      {
        id: 'owner-outline',
        type: 'line',
        paint: { 'line-color': palette.label, 'line-opacity': 0.45, 'line-width': 1 },
      },
      {
        id: 'owner-label',
        type: 'symbol',
        layout: {
          'text-field': ['get', 'label'],
          'text-font': [MAP_FONTS.semibold],
          'text-size': 13,
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.1,
          'text-max-width': 6,
        },
        paint: {
          'text-color': palette.label,
          'text-halo-color': palette.halo,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}
