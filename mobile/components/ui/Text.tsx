import type { Colors } from '@lodgepole/core/design/colors';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '@lodgepole/core/design/typography';
import { type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { MAX_BODY_SCALE, MaxTextScaleContext } from './textScale';

/** Headings start large, so they grow less than body text, as in both platforms' own apps. */
export const MAX_HEADING_SCALE = 1.4;

const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  // Two or three words still fit on a line of a 360-point screen.
  display: 1.2,
  heroTitle: 1.1,
  pageTitle: MAX_HEADING_SCALE,
  sheetTitle: MAX_HEADING_SCALE,
  metric: MAX_HEADING_SCALE,
  metricUnit: MAX_HEADING_SCALE,
  overline: MAX_HEADING_SCALE,
  // These stay larger than body text at `MAX_BODY_SCALE`.
  cardTitle: 1.7,
  sectionTitle: 1.7,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  weight?: 'medium' | 'semibold' | 'bold';
  align?: 'center' | 'right';
  /** Gives digits one width, so that a changing figure does not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxScale = Math.min(MAX_SCALES[variant] ?? MAX_BODY_SCALE, useContext(MaxTextScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
