import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS } from '@lodgepole/core/design/layout';
import type { ScreenPoint } from '@lodgepole/core/map/camera';
import {
  moveRect,
  type RectCorner,
  resizeRect,
  type ScreenRect,
} from '@lodgepole/core/regions/selectionRect';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';

const CORNERS: RectCorner[] = [
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
];

interface DragHandleProps extends PropsWithChildren {
  testID: string;
  point: ScreenPoint;
  onBegin: () => void;
  onDrag: (offset: ScreenPoint) => void;
}

function DragHandle({ testID, point, onBegin, onDrag, children }: DragHandleProps): ReactElement {
  const styles = useStyles();
  // The area and the size follow each frame of a drag, so it runs on the JavaScript thread.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(onBegin)
    .onUpdate(({ translationX, translationY }) => onDrag({ x: translationX, y: translationY }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        collapsable={false}
        style={[styles.handleTarget, { left: point.x, top: point.y }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

interface SelectionRectangleProps {
  rect: ScreenRect;
  limits: ScreenRect;
  isInvalid: boolean;
  onChange: (rect: ScreenRect) => void;
}

/** Lies over a map. Only its handles take touches, so the map pans and zooms below it. */
export function SelectionRectangle({
  rect,
  limits,
  isInvalid,
  onChange,
}: SelectionRectangleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [dragStartRect, setDragStartRect] = useState(rect);
  const { left, top, right, bottom } = rect;
  const height = bottom - top;
  const color = isInvalid ? colors.errorText : colors.accent;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[styles.scrim, { left: 0, right: 0, top: 0, height: top }]} />
      <View style={[styles.scrim, { left: 0, right: 0, top: bottom, bottom: 0 }]} />
      <View style={[styles.scrim, { left: 0, width: left, top, height }]} />
      <View style={[styles.scrim, { left: right, right: 0, top, height }]} />
      <View
        style={[
          styles.outline,
          isInvalid && styles.invalidOutline,
          { left, top, width: right - left, height, borderColor: color },
        ]}
      />
      <DragHandle
        testID="selection-move"
        point={{ x: (left + right) / 2, y: top }}
        onBegin={() => setDragStartRect(rect)}
        onDrag={(offset) => onChange(moveRect(dragStartRect, offset, limits))}
      >
        <View style={styles.moveHandle}>
          <Icon name="move" size={18} color="onAccent" />
        </View>
      </DragHandle>
      {CORNERS.map((corner) => (
        <DragHandle
          key={`${corner.yEdge}-${corner.xEdge}`}
          testID={`selection-${corner.yEdge}-${corner.xEdge}`}
          point={{ x: rect[corner.xEdge], y: rect[corner.yEdge] }}
          onBegin={() => setDragStartRect(rect)}
          onDrag={(offset) => onChange(resizeRect(dragStartRect, corner, offset, limits))}
        >
          <View style={[styles.cornerHandle, { borderColor: color }]} />
        </DragHandle>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  scrim: {
    position: 'absolute',
    pointerEvents: 'none',
    opacity: 0.65,
    backgroundColor: colors.scrim,
  },
  outline: { position: 'absolute', pointerEvents: 'none', borderWidth: 3 },
  invalidOutline: { borderStyle: 'dashed' },
  handleTarget: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: -MIN_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerHandle: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    backgroundColor: colors.onAccent,
  },
  moveHandle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
