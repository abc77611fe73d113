import { buildMapStyle, type MapStyle } from '@lodgepole/core/map/style/mapStyle';
import { useMemo } from 'react';

import { useTheme } from '../theme/theme';

export function useMapStyle(): MapStyle | null {
  const { scheme } = useTheme();
  return useMemo(() => buildMapStyle({ scheme }), [scheme]);
}
