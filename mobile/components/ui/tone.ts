import type { Colors } from '@lodgepole/core/design/colors';

export const TONE_COLORS = {
  accent: { foreground: 'accentText', fill: 'accentTint' },
  neutral: { foreground: 'textSecondary', fill: 'surfaceMuted' },
  success: { foreground: 'successText', fill: 'successFill' },
  warning: { foreground: 'warningText', fill: 'warningFill' },
  error: { foreground: 'errorText', fill: 'errorFill' },
} as const satisfies Record<string, { foreground: keyof Colors; fill: keyof Colors }>;

export type Tone = keyof typeof TONE_COLORS;
