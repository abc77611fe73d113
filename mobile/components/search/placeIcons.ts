import type { PlaceKind } from '@lodgepole/core/places/placeKinds';

import type { IconName } from '../ui/Icon';

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  town: 'business-outline',
  park: 'leaf-outline',
  forest: 'leaf-outline',
  wilderness: 'leaf-outline',
  refuge: 'paw-outline',
  recreation_area: 'bonfire-outline',
  peak: 'triangle-outline',
  pass: 'triangle-outline',
  range: 'triangle-outline',
  ridge: 'triangle-outline',
  cliff: 'prism-outline',
  rock: 'prism-outline',
  arch: 'prism-outline',
  crater: 'disc-outline',
  glacier: 'snow-outline',
  valley: 'image-outline',
  meadow: 'flower-outline',
  wetland: 'water-outline',
  lake: 'water-outline',
  falls: 'rainy-outline',
  stream: 'water-outline',
  spring: 'water-outline',
  bay: 'boat-outline',
  beach: 'sunny-outline',
  cape: 'flag-outline',
  island: 'boat-outline',
  landmark: 'location-outline',
};
