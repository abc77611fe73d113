import type { Difficulty } from '../api/trails';

export type ColorScheme = 'light' | 'dark';

export interface Colors {
  background: string;
  surface: string;
  surfaceMuted: string;
  surfacePressed: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  border: string;
  borderStrong: string;
  accent: string;
  accentText: string;
  accentTint: string;
  /** Text and icons on `accent`, `alarm` and `mapControl`. */
  onAccent: string;
  successText: string;
  successFill: string;
  warningText: string;
  warningFill: string;
  errorText: string;
  errorFill: string;
  alarm: string;
  mapControl: string;
  mapControlBorder: string;
  /** Backing of small text that sits on the map, such as the scale bar. */
  mapCaption: string;
  userLocation: string;
  scrim: string;
}

const SHARED_COLORS = {
  accent: '#AD5A33',
  onAccent: '#FFFFFF',
  alarm: '#8E1F16',
  mapControl: 'rgba(17, 24, 39, 0.94)',
  mapControlBorder: 'rgba(255, 255, 255, 0.14)',
  userLocation: '#1A86FF',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    ...SHARED_COLORS,
    background: '#F7F8F6',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F2EF',
    surfacePressed: '#E8EBE8',
    text: '#111412',
    textSecondary: '#4F5752',
    textMuted: '#636C66',
    border: '#DEE2DF',
    borderStrong: '#C8CEC9',
    accentText: '#984F2F',
    accentTint: '#F5E9E2',
    successText: '#14622F',
    successFill: '#E3F3E7',
    warningText: '#785400',
    warningFill: '#FFF4D6',
    errorText: '#A4261C',
    errorFill: '#FDE9E7',
    mapCaption: 'rgba(255, 255, 255, 0.86)',
    scrim: 'rgba(12, 14, 13, 0.45)',
  },
  dark: {
    ...SHARED_COLORS,
    background: '#0C0E0D',
    surface: '#141715',
    surfaceMuted: '#202521',
    surfacePressed: '#292F2A',
    text: '#F7F8F6',
    textSecondary: '#C4CAC5',
    textMuted: '#A4ADA6',
    border: '#343A35',
    borderStrong: '#4B534D',
    accentText: '#E4A17F',
    accentTint: '#382219',
    successText: '#8FD6A5',
    successFill: '#14291A',
    warningText: '#E7BD62',
    warningFill: '#2E260F',
    errorText: '#E49A94',
    errorFill: '#351816',
    mapCaption: 'rgba(20, 23, 21, 0.86)',
    scrim: 'rgba(0, 0, 0, 0.62)',
  },
};

export const DIFFICULTY_COLORS: Record<ColorScheme, Record<Difficulty | 'unrated', string>> = {
  light: {
    easy: '#177A42',
    moderate: '#1769D1',
    hard: '#C2331F',
    expert: '#5B2A86',
    unrated: '#7A6244',
  },
  dark: {
    easy: '#4ADE80',
    moderate: '#60A5FA',
    hard: '#FB8068',
    expert: '#C79BFF',
    unrated: '#A8906A',
  },
};
