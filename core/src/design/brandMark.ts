/** The side of the square in which PINE_PATH is drawn. The tree fills its height. */
const PINE_SIZE = 100;

/** A lodgepole pine: a narrow crown of staggered boughs on a long, bare trunk. */
export const PINE_PATH = [
  'M50 0',
  'Q52.5 11 59.5 18.5 L55 18.5',
  'Q58.5 28 66 34 L58 34',
  'Q62.5 44 71.5 50 L60 50',
  'Q65 60.5 75.5 66 Q63 69 52.8 66',
  'L53.8 100 H46.2 L47.1 72',
  'Q36 75 23.5 72 Q34.5 66.5 39.5 56',
  'L27 56 Q36.5 50 41.3 40',
  'L32 40 Q40 34 44.2 24.5',
  'L38.5 24.5 Q47 14.5 50 0Z',
].join(' ');

/** The SVG viewBox that centers the tree at `heightFraction` of the picture's height. */
export function getPineViewBox(heightFraction: number): string {
  const size = PINE_SIZE / heightFraction;
  const origin = (PINE_SIZE - size) / 2;
  return `${origin} ${origin} ${size} ${size}`;
}
