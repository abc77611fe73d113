import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { FONT_FAMILIES } from '@lodgepole/core/design/typography';
import { formatElevation } from '@lodgepole/core/units/length';
import { clamp } from 'es-toolkit';
import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { getGridElevationsM, type ProfileChart } from '../../lib/elevation/profileChart';
import { useUnits } from '../../lib/settings/settingsStore';
import { useTheme } from '../../lib/theme/theme';

const DOT_RADIUS = 6;
const DOT_INSET = DOT_RADIUS + 1;
const GRID_LABEL_SIZE = 11;

/** The labels of the grid lie in this margin, to the left of the plot's `width`. */
export const GRID_LABEL_WIDTH = 54;

interface PlotArea {
  chart: ProfileChart;
  width: number;
  height: number;
  hasGrid: boolean;
}

interface ProfilePlotProps extends PlotArea {
  /** The hiker's position. */
  marker: ProfilePoint | null;
  /** The scrubbed position. */
  cursor: ProfilePoint | null;
}

function toX({ chart, width }: PlotArea, distanceM: number): number {
  return (distanceM / chart.lengthM) * width;
}

function toY({ chart, height }: PlotArea, elevationM: number): number {
  return height - ((elevationM - chart.baseM) / chart.spanM) * (height - DOT_INSET);
}

export function ProfilePlot({ marker, cursor, ...area }: ProfilePlotProps): ReactElement {
  const { colors } = useTheme();
  const labelWidth = area.hasGrid ? GRID_LABEL_WIDTH : 0;
  return (
    <Svg width={labelWidth + area.width} height={area.height} aria-hidden>
      <G transform={`translate(${labelWidth} 0)`}>
        <Curve {...area} />
        {area.hasGrid && <Grid {...area} />}
        {marker && <Dot area={area} point={marker} color={colors.userLocation} />}
        {cursor && <Dot area={area} point={cursor} color={colors.text} />}
      </G>
    </Svg>
  );
}

/** Memoized, like `Grid`, so that scrubbing redraws only the dot. */
const Curve = memo(function Curve(area: PlotArea): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const vertices = area.chart.points
    .map(({ distanceM, elevationM }) =>
      [toX(area, distanceM).toFixed(1), toY(area, elevationM).toFixed(1)].join(','),
    )
    .join('L');
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.34} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <Path d={`M${vertices}V${area.height}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={`M${vertices}`}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
});

const Grid = memo(function Grid(area: PlotArea): ReactElement[] {
  const { colors } = useTheme();
  const units = useUnits();
  return getGridElevationsM(area.chart, units).map((elevationM) => {
    const y = toY(area, elevationM);
    const baselineY = Math.min(y + GRID_LABEL_SIZE / 3, area.height - 2);
    return (
      <G key={elevationM}>
        <Line x1={0} x2={area.width} y1={y} y2={y} stroke={colors.textMuted} strokeOpacity={0.2} />
        <Text
          x={-GRID_LABEL_WIDTH}
          y={baselineY}
          fontFamily={FONT_FAMILIES.medium}
          fontSize={GRID_LABEL_SIZE}
          fill={colors.textMuted}
        >
          {formatElevation(elevationM, units)}
        </Text>
      </G>
    );
  });
});

interface DotProps {
  area: PlotArea;
  point: ProfilePoint;
  color: string;
}

function Dot({ area, point, color }: DotProps): ReactElement {
  const { colors } = useTheme();
  const x = clamp(toX(area, point.distanceM), DOT_INSET, area.width - DOT_INSET);
  const y = Math.min(toY(area, point.elevationM), area.height - DOT_INSET);
  return (
    <G>
      <Line x1={x} x2={x} y1={y} y2={area.height} stroke={color} strokeDasharray="2 3" />
      <Circle cx={x} cy={y} r={DOT_RADIUS} fill={color} stroke={colors.surface} strokeWidth={2} />
    </G>
  );
}
