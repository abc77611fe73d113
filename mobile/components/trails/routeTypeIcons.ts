import type { RouteType } from '@lodgepole/core/api/trails';

import type { IconName } from '../ui/Icon';

export const ROUTE_TYPE_ICONS: Record<RouteType, IconName> = {
  loop: 'sync-outline',
  out_and_back: 'swap-horizontal-outline',
  point_to_point: 'arrow-forward-outline',
};
