import type { AreaStyle } from '@lodgepole/core/alerts/appearance';
import { RADIUS } from '@lodgepole/core/design/layout';
import { mixColors } from '@lodgepole/core/design/mixColors';
import { MAP_PALETTES } from '@lodgepole/core/map/palette';
import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/theme';
import { Swatch } from '../land/Swatch';

/** Air quality is drawn as a solid round marker, and everything else as a translucent area. */
export function AreaSwatch({ color, fillOpacity, textColor }: AreaStyle): ReactElement {
  const { ground } = MAP_PALETTES[useTheme().scheme];
  const fill = textColor
    ? { backgroundColor: color, borderRadius: RADIUS.pill }
    : { backgroundColor: mixColors(ground, color, fillOpacity) };
  return <Swatch style={[fill, { borderColor: color }]} />;
}
