import { clamp } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag scrubs if it first moves this far sideways, and scrolls the page if it does vertically. */
const DRAG_THRESHOLD = 8;

/** Screen reader users cross the whole range in 20 swipes. */
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps extends PropsWithChildren {
  accessibilityLabel: string;
  valueText: string;
  width: number;
  /** From 0 at the left edge to 1 at the right edge. */
  fraction: number;
  onChange: (fraction: number) => void;
}

/** Makes its children a horizontal slider that answers drags, taps and screen reader actions. */
export function Scrubber({
  accessibilityLabel,
  valueText,
  width,
  fraction,
  onChange,
  children,
}: ScrubberProps): ReactElement {
  function handleTouch({ x }: { x: number }): void {
    if (width > 0) onChange(clamp(x / width, 0, 1));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onChange(clamp(fraction + step, 0, 1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
