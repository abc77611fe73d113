import {
  DURATION_MS,
  FLOATING_SHADOW,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '@lodgepole/core/design/layout';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { PageHeader } from './PageHeader';
import { SheetHandle } from './SheetHandle';
import { CompactTextScale } from './textScale';

const ENTRY_OFFSET = 160;
const CLOSE_DRAG_DISTANCE = 80;

/** Covers the Map's own sheet, whose edge would otherwise show through a clear backdrop. */
const MIN_LOW_SHEET_HEIGHT = 304;

interface SheetProps extends PropsWithChildren {
  title: string;
  overline?: string;
  onClose: () => void;
  /** Leaves the top of the screen in view and undimmed, for a sheet whose controls change the map. */
  hasClearBackdrop?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  overline,
  onClose,
  hasClearBackdrop = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: DURATION_MS.normal }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onChange(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, { duration: DURATION_MS.normal }));
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <ModalWindow
      accessibilityLabel={title}
      onClose={onClose}
      style={!hasClearBackdrop && styles.scrim}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            hasClearBackdrop && [
              styles.lowSheet,
              { minHeight: MIN_LOW_SHEET_HEIGHT + insets.bottom },
            ],
            { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <SheetHandle />
              <PageHeader
                variant="sheetTitle"
                title={title}
                overline={overline}
                control={<IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
              />
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && (
            <View style={styles.footer}>
              <CompactTextScale>{footer}</CompactTextScale>
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  lowSheet: { maxHeight: '68%', boxShadow: FLOATING_SHADOW },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.md },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg, gap: SPACING.sm },
}));
