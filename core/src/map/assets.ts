import type { ColorScheme } from '../design/colors';
import type { LandPatternName } from '../land/appearance';
import type { PoiKind } from './tileSources';

/** Each is a directory of glyph ranges. The names have no spaces because they are parts of URLs. */
export const MAP_FONTS = {
  regular: 'NotoSans-Medium',
  semibold: 'NotoSans-SemiBold',
  italic: 'NotoSans-MediumItalic',
} as const;

/** The `kind` property of a feature in `overview.geojson`. */
export type OverviewKind =
  | 'ocean'
  | 'foreign'
  | 'us'
  | 'lake'
  | 'river'
  | 'state_border'
  | 'country_border'
  | 'state'
  | 'city';

export type SpriteName =
  | PoiKind
  | LandPatternName
  | 'peak'
  | 'pass'
  | 'falls'
  | 'town'
  | 'shield'
  | 'start'
  | 'finish'
  | 'pin';

/** The sprite sheet holds each icon once per color scheme. */
export function getSpriteId(name: SpriteName, scheme: ColorScheme): string {
  return `${name}-${scheme}`;
}
