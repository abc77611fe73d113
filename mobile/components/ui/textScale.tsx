import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { PixelRatio } from 'react-native';

export const MAX_BODY_SCALE = 2;

/** The largest scale at which the default layouts fit a 360×640 screen. */
const MAX_COMPACT_SCALE = 1.3;

export const MaxTextScaleContext = createContext(MAX_BODY_SCALE);

/** Limits the text scale of fixed controls, which would otherwise cover the map or page. */
export function CompactTextScale({ children }: PropsWithChildren): ReactElement {
  return <MaxTextScaleContext value={MAX_COMPACT_SCALE}>{children}</MaxTextScaleContext>;
}

/** The scale of body text: the phone's setting, up to the limit in `MaxTextScaleContext`. */
export function useTextScale(): number {
  return Math.min(PixelRatio.getFontScale(), useContext(MaxTextScaleContext));
}

/** True when text needs the width that decorative icons and thumbnails take. */
export function useIsTextLarge(): boolean {
  return useTextScale() > MAX_COMPACT_SCALE;
}
