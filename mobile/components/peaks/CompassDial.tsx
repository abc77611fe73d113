import { FONT_FAMILIES } from '@lodgepole/core/design/typography';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../lib/theme/theme';

const DIAL_SIZE = 232;
const TICK_ANGLES_DEG = range(0, 360, 5);
const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];

/** Moves a letter to `bearingDeg` on the rotated card, and keeps it upright on the screen. */
function getLetterTransform(bearingDeg: number, headingDeg: number): string {
  return `rotate(${bearingDeg}) translate(0 -70) rotate(${headingDeg - bearingDeg})`;
}

/** A compass card that turns under a fixed pointer. The pointer is hidden without a heading. */
export function CompassDial({ headingDeg }: { headingDeg: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-116 -116 232 232">
      <Circle r={102} fill={colors.surface} stroke={colors.border} />
      {headingDeg !== null && (
        <>
          <Path d="M0 0 L-51 -88.3 A102 102 0 0 1 51 -88.3 Z" fill={colors.accentTint} />
          <Path d="M0 -103 L-8 -115 H8 Z" fill={colors.accentText} />
        </>
      )}
      <G transform={`rotate(${-(headingDeg ?? 0)})`}>
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-96}
            y2={angleDeg % 45 === 0 ? -84 : -91}
            stroke={colors.textMuted}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        {CARDINAL_LETTERS.map((letter, index) => (
          <SvgText
            key={letter}
            y={8}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.heading}
            fontSize={22}
            fill={index === 0 ? colors.accentText : colors.text}
            transform={getLetterTransform(index * 90, headingDeg ?? 0)}
          >
            {letter}
          </SvgText>
        ))}
      </G>
      <Circle r={30} fill={colors.accent} />
      <Path d="M-18 10 L-5 -13 L3 1 L8 -6 L18 10 Z" fill={colors.onAccent} />
    </Svg>
  );
}
