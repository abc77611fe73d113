export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SCREEN_MARGIN = SPACING.lg;

export const RADIUS = { small: 8, control: 12, button: 16, card: 20, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const DURATION_MS = { fast: 120, normal: 200, slow: 280 } as const;

/** Only elements that float over the map have a shadow. */
export const FLOATING_SHADOW = '0px 8px 18px rgba(0, 0, 0, 0.2)';
