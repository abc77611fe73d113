import type { ColorScheme } from '../design/colors';

/** Each is a directory of glyph ranges. The names have no spaces because they are parts of URLs. */
export const MAP_FONTS = {
  regular: 'NotoSans-Regular',
  semibold: 'NotoSans-SemiBold',
  italic: 'NotoSans-Italic',
} as const;

export type SpriteName =
  | 'peak'
  | 'pass'
  | 'town'
  | 'trailhead'
  | 'parking'
  | 'campsite'
  | 'toilets'
  | 'water'
  | 'shield'
  | 'start'
  | 'finish'
  | 'pin';

/** The sprite sheet holds each icon once per color scheme. */
export function getSpriteId(name: SpriteName, scheme: ColorScheme): string {
  return `${name}-${scheme}`;
}
