import type { LandAccess, LandParcel } from '../api/land';
import type { ColorScheme } from '../design/colors';
import { mixColors } from '../design/mixColors';
import { OWNER_CLASSES } from './ownerClasses';

/** The hiker's choices for the land layer. */
export interface LandStyle {
  colorBy: 'owner' | 'access';
  fillOpacity: number;
}

/** Only land that is open to the public is green, whoever owns it. */
export const ACCESS_COLORS: Record<LandAccess, string> = {
  public: '#5DBB63',
  restricted: '#F5B82E',
  unknown: '#8FA3C4',
  closed: '#E5533D',
  private: OWNER_CLASSES.private.color,
};

/**
 * The ground is `unloadedGround` until a tile draws `coverage` over it. Land without a record
 * therefore has no color, and still differs from land whose tile is late, failed or empty.
 */
export const LAND_PALETTES = {
  light: {
    unloadedGround: '#D3D6D6',
    coverage: '#FFFFF6',
    shadow: '#44443F',
    highlight: '#FFFDF4',
    contrast: '#10140F',
    designation: '#5A4A78',
    prohibited: '#A4261C',
    caution: '#D98E04',
  },
  dark: {
    unloadedGround: '#3E4143',
    coverage: '#0E0F0D',
    shadow: '#000000',
    highlight: '#73736E',
    contrast: '#F7F8F6',
    designation: '#C9B8EA',
    prohibited: '#FF8F80',
    caution: '#E7BD62',
  },
} as const satisfies Record<ColorScheme, Record<string, string>>;

/** Below 1, so that the overview's water shows where there is no detailed basemap. */
export const COVERAGE_OPACITY = 0.68;

/** The side of a pattern's square tile, in points. */
export const PATTERN_SIZE = 8;

const RISING_LINES = 'M-1 9L9 -1M-1 1L1 -1M7 9L9 7';
const FALLING_LINES = 'M-1 -1L9 9M-1 7L1 9M7 -1L9 1';

/** SVG paths, stroked with round caps. The map's sprites and the legend both draw them. */
export const LAND_PATTERNS = {
  hatch: { path: RISING_LINES, width: 0.9, color: 'contrast', opacity: 0.36 },
  crosshatch: { path: RISING_LINES + FALLING_LINES, width: 0.7, color: 'prohibited', opacity: 0.5 },
  dots: { path: 'M2 2h.01M6 6h.01', width: 1.6, color: 'contrast', opacity: 0.42 },
  stripes: { path: 'M0 1.5h8M0 5.5h8', width: 1, color: 'contrast', opacity: 0.1 },
} as const;

export type LandPatternName = keyof typeof LAND_PATTERNS;

/** Access never depends on color alone: only open land is without a pattern. */
export const PATTERN_BY_ACCESS = {
  public: null,
  restricted: 'hatch',
  unknown: 'dots',
  closed: 'crosshatch',
  private: 'crosshatch',
} as const satisfies Record<LandAccess, LandPatternName | null>;

export const NO_DATA_PATTERN: LandPatternName = 'stripes';

/** A public owner's color never marks land that another source calls private. */
export function getParcelColor(
  { access, ownerClass }: Pick<LandParcel, 'access' | 'ownerClass'>,
  colorBy: LandStyle['colorBy'],
): string {
  return colorBy === 'access' || access === 'private'
    ? ACCESS_COLORS[access]
    : OWNER_CLASSES[ownerClass].color;
}

export function getOutlineColor(color: string, scheme: ColorScheme): string {
  return scheme === 'light' ? mixColors(color, LAND_PALETTES.light.contrast, 0.38) : color;
}

export function getLabelColor(color: string, scheme: ColorScheme): string {
  return mixColors(color, LAND_PALETTES[scheme].contrast, scheme === 'light' ? 0.62 : 0.45);
}

export function getNoRecordColor(scheme: ColorScheme): string {
  const { unloadedGround, coverage } = LAND_PALETTES[scheme];
  return mixColors(unloadedGround, coverage, COVERAGE_OPACITY);
}
