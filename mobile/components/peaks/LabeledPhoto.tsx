import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ScreenPoint } from '@lodgepole/core/map/camera';
import { formatDistance, formatElevation } from '@lodgepole/core/units/length';
import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';

import {
  PEAK_LABEL_SIZE,
  type PhotoViewport,
  placePeakLabels,
  type ProjectedPeak,
} from '../../lib/companion/peakLabels';
import { getPhotoDataUri } from '../../lib/companion/usePhotoPicker';
import type { PickedPhoto } from '../../lib/platform/camera';
import { useUnits } from '../../lib/settings/settingsStore';
import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Text } from '../ui/Text';

interface LabeledPhotoProps {
  photo: PickedPhoto;
  viewport: PhotoViewport;
  summits: ProjectedPeak[];
  /** Receives the movement since its previous call. */
  onDrag: (change: ScreenPoint) => void;
}

export function LabeledPhoto({
  photo,
  viewport,
  summits,
  onDrag,
}: LabeledPhotoProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const units = useUnits();
  const source = useMemo(() => ({ uri: getPhotoDataUri(photo) }), [photo]);
  const { width, height } = viewport;
  const labels = placePeakLabels(summits, viewport);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => onDrag({ x: changeX, y: changeY }));

  return (
    <GestureDetector gesture={dragGesture}>
      <View testID="labeled-photo" collapsable={false} style={[styles.frame, { width, height }]}>
        <Image
          source={source}
          accessibilityLabel="Your photo of the skyline"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          {labels.map(({ peak, x, y, top }) => (
            <G key={peak.id}>
              <Line
                x1={x}
                y1={y}
                x2={x}
                y2={top + PEAK_LABEL_SIZE.height / 2}
                stroke={colors.mapControl}
                strokeWidth={1.5}
              />
              <Circle
                cx={x}
                cy={y}
                r={4}
                fill={colors.accent}
                stroke={colors.onAccent}
                strokeWidth={2}
              />
            </G>
          ))}
        </Svg>
        {/* Labels have a fixed size. The list below repeats them in scalable, accessible text. */}
        {labels.map(({ peak, left, top }) => (
          <View key={peak.id} testID="peak-label" aria-hidden style={[styles.label, { left, top }]}>
            <Text variant="metricUnit" color="onAccent" numberOfLines={1} allowFontScaling={false}>
              {peak.name}
            </Text>
            <Text
              variant="caption"
              color="onAccent"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.figures}
            >
              {formatElevation(peak.elevationM, units)} · {formatDistance(peak.distanceM, units)}
            </Text>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { marginTop: SPACING.sm, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  label: {
    ...PEAK_LABEL_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.mapControl,
  },
  figures: { fontSize: 11, lineHeight: 14 },
}));
