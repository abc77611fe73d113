import { COLORS, type ColorScheme, DIFFICULTY_COLORS } from '@lodgepole/core/design/colors';
import {
  LAND_PALETTES,
  LAND_PATTERNS,
  type LandPatternName,
  PATTERN_SIZE,
} from '@lodgepole/core/land/appearance';
import type { SpriteName } from '@lodgepole/core/map/assets';
import { MAP_PALETTES } from '@lodgepole/core/map/palette';

export interface Icon {
  width: number;
  height: number;
  /** SVG elements. */
  body: string;
}

const { accent, onAccent: white, text: black } = COLORS.light;
const RECREATION_COLOR = '#6B5235';
const CAMP_COLOR = '#2F6B3F';
const SERVICE_COLOR = '#4A6C8C';

/** A white symbol on a rounded square, like a park sign. */
function drawBadge(color: string, symbol: string): Icon {
  return {
    width: 20,
    height: 20,
    body: `<rect x="1" y="1" width="18" height="18" rx="5" fill="${color}" stroke="${white}" stroke-width="1.2"/>
      <g fill="${white}" fill-rule="evenodd">${symbol}</g>`,
  };
}

function drawEndpoint(color: string, symbol: string): Icon {
  return {
    width: 22,
    height: 22,
    body: `<circle cx="11" cy="11.6" r="10.2" opacity="0.22"/>
      <circle cx="11" cy="11" r="8.4" fill="${color}" stroke="${white}" stroke-width="2.2"/>
      <g fill="${white}">${symbol}</g>`,
  };
}

/** The nested SVG clips the strokes that extend beyond the tile. */
function drawPattern(name: LandPatternName, scheme: ColorScheme): Icon {
  const { path, width, color, opacity } = LAND_PATTERNS[name];
  return {
    width: PATTERN_SIZE,
    height: PATTERN_SIZE,
    body: `<svg width="${PATTERN_SIZE}" height="${PATTERN_SIZE}">
      <path d="${path}" fill="none" stroke="${LAND_PALETTES[scheme][color]}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round"/></svg>`,
  };
}

export function drawIcons(scheme: ColorScheme): Record<SpriteName, Icon> {
  const { label, halo, minorLabel } = MAP_PALETTES[scheme];
  const passPath = 'M2.5 3Q8 7.5 13.5 3M2.5 11Q8 6.5 13.5 11';
  return {
    hatch: drawPattern('hatch', scheme),
    crosshatch: drawPattern('crosshatch', scheme),
    dots: drawPattern('dots', scheme),
    stripes: drawPattern('stripes', scheme),
    peak: {
      width: 16,
      height: 14,
      body: `<path d="M8 2.5 13.5 11.5H2.5Z" fill="${label}" stroke="${halo}" stroke-width="2.4" stroke-linejoin="round" paint-order="stroke"/>`,
    },
    pass: {
      width: 16,
      height: 14,
      body: `<g fill="none" stroke-linecap="round">
        <path d="${passPath}" stroke="${halo}" stroke-width="3.6"/>
        <path d="${passPath}" stroke="${label}" stroke-width="1.5"/></g>`,
    },
    town: {
      width: 10,
      height: 10,
      body: `<circle cx="5" cy="5" r="2.6" fill="${halo}" stroke="${minorLabel}" stroke-width="1.3"/>`,
    },
    shield: {
      width: 42,
      height: 17,
      body: `<rect x="1" y="1" width="40" height="15" rx="5" fill="${halo}" stroke="${minorLabel}"/>`,
    },
    trailhead: drawBadge(
      RECREATION_COLOR,
      `<circle cx="10.2" cy="4.9" r="1.4"/>
      <g fill="none" stroke="${white}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M9.7 7.6 9 11l2 1.8.4 3M9 11l-1.8 4.8M9.8 7.8l1.6 1.7 2 .4M7.3 7.4l-.5 2.4" stroke-width="1.5"/>
      <path d="m14 8-.5 8" stroke-width="0.8"/></g>`,
    ),
    parking: drawBadge(
      SERVICE_COLOR,
      '<path d="M7 5h3.8a3.2 3.2 0 0 1 0 6.4H9V15H7Zm2 1.8v2.8h1.7a1.4 1.4 0 0 0 0-2.8Z"/>',
    ),
    campsite: drawBadge(CAMP_COLOR, '<path d="M10 4.2 16.2 15H3.8Zm0 5.4-2.2 4.2h4.4Z"/>'),
    shelter: drawBadge(CAMP_COLOR, '<path d="m10 4.5 6.3 5.3h-2V15h-1.8V9.8h-5V15H5.7V9.8h-2Z"/>'),
    picnic_site: drawBadge(
      CAMP_COLOR,
      `<path d="M6 6.8h8M4 11h12M8.5 7 6 15m5.5-8 2.5 8" fill="none" stroke="${white}" stroke-width="1.5"/>`,
    ),
    toilets: drawBadge(
      SERVICE_COLOR,
      `<circle cx="6.8" cy="5.5" r="1.3"/><circle cx="13" cy="5.5" r="1.3"/>
      <path d="M5 7.4h3.6v4.4h-.8v4h-2v-4H5Zm6.9 0h2.2l1.4 5.4H14v3h-2v-3h-1.5Z"/>`,
    ),
    drinking_water: drawBadge(
      SERVICE_COLOR,
      '<path d="M10 4c2.4 3.2 3.9 5.4 3.9 7.6a3.9 3.9 0 0 1-7.8 0C6.1 9.4 7.6 7.2 10 4Z"/>',
    ),
    viewpoint: drawBadge(
      RECREATION_COLOR,
      `<path d="M3.5 10Q10 1.5 16.5 10 10 18.5 3.5 10ZM10 7.3a2.7 2.7 0 1 0 .01 0Z"/>
      <circle cx="10" cy="10" r="1.4"/>`,
    ),
    ranger_station: drawBadge(
      RECREATION_COLOR,
      '<path d="M9.5 3.5h4.3V6h-3.3v1.6l4.5 3.2v4.7h-3.8v-3H8.8v3H5v-4.7l4.5-3.2Z"/>',
    ),
    falls: drawBadge(
      SERVICE_COLOR,
      `<path d="M5.5 5Q7 5 7 7v4.5M8.5 5Q10 5 10 7v4.5M11.5 5Q13 5 13 7v4.5M5 14q1.7 1.8 3.3 0 1.7 1.8 3.4 0 1.6 1.8 3.3 0" fill="none" stroke="${white}" stroke-width="1.3" stroke-linecap="round"/>`,
    ),
    start: drawEndpoint(DIFFICULTY_COLORS.light.easy, '<path d="M8.8 7.3 15 11l-6.2 3.7Z"/>'),
    finish: drawEndpoint(black, '<path d="M7.8 6.5h7.4L13.4 9l1.8 2.5H9.2v4H7.8Z"/>'),
    pin: {
      width: 30,
      height: 38,
      body: `<ellipse cx="15" cy="35.5" rx="5" ry="2" opacity="0.25"/>
        <path d="M15 36C9 28 3 22 3 14a12 12 0 0 1 24 0c0 8-6 14-12 22Z" fill="${accent}" stroke="${white}" stroke-width="2" stroke-linejoin="round"/>
        <circle cx="15" cy="14" r="4.2" fill="${white}"/>`,
    },
  };
}
