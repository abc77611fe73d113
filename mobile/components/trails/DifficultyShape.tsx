import type { Difficulty } from '@lodgepole/core/api/trails';
import { DIFFICULTY_COLORS } from '@lodgepole/core/design/colors';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../lib/theme/theme';

const SHAPE_HEIGHT = 12;
const CIRCLE_PATH = 'M0 6a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z';
const DIAMOND_PATH = 'M0 6l6 -6l6 6l-6 6Z';

/** The symbols of US trail signs, so that difficulty does not depend on color. */
const SHAPES = {
  easy: { width: 10, path: CIRCLE_PATH },
  moderate: { width: 10, path: 'M0 1h10v10h-10Z' },
  hard: { width: 12, path: DIAMOND_PATH },
  expert: { width: 24, path: `${DIAMOND_PATH}M12 6l6 -6l6 6l-6 6Z` },
  unrated: { width: 10, path: `${CIRCLE_PATH}M2 6a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z` },
};

export function DifficultyShape({ difficulty }: { difficulty: Difficulty | null }): ReactElement {
  const { scheme } = useTheme();
  const level = difficulty ?? 'unrated';
  return (
    <Svg width={SHAPES[level].width} height={SHAPE_HEIGHT} aria-hidden>
      <Path d={SHAPES[level].path} fill={DIFFICULTY_COLORS[scheme][level]} fillRule="evenodd" />
    </Svg>
  );
}
