export const FONT_FAMILIES = {
  heading: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { heading, regular, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: heading, fontSize: 56, lineHeight: 60 },
  heroTitle: { fontFamily: heading, fontSize: 42, lineHeight: 44 },
  pageTitle: { fontFamily: heading, fontSize: 36, lineHeight: 38 },
  sheetTitle: { fontFamily: heading, fontSize: 28, lineHeight: 31 },
  metric: { fontFamily: heading, fontSize: 26, lineHeight: 28 },
  cardTitle: { fontFamily: heading, fontSize: 22, lineHeight: 24 },
  sectionTitle: { fontFamily: heading, fontSize: 20, lineHeight: 24 },
  metricUnit: { fontFamily: heading, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
