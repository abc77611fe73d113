import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAndroidBack } from '../../lib/navigation/useAndroidBack';
import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';
import { SheetHandle } from '../ui/SheetHandle';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { CompactTextScale, useTextScale } from '../ui/textScale';

const MIN_SWIPE_DISTANCE = 32;

/** On a tall phone, the rest of the height goes to the map. */
const MAX_COLLAPSED_CONTENT_HEIGHT = 228;

/** One line on a 360-point screen. A longer title is set smaller, to leave room for the content. */
const MAX_LARGE_TITLE_LENGTH = 26;

/** What the screen that hosts a card provides. */
export interface MapCardHostProps {
  bottomInset: number;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

interface MapCardProps extends MapCardHostProps, PropsWithChildren {
  accessibilityLabel: string;
  heading: ReactElement;
  /** When it changes, the content scrolls back to its top. */
  contentKey: string;
  /** The source or the limits of the data. It stays in view below the content. */
  footnote?: string;
  isInitiallyExpanded?: boolean;
}

/** A card at the bottom of a map. It is not modal, so the hiker can go on tapping the map. */
export function MapCard({
  accessibilityLabel,
  heading,
  contentKey,
  footnote,
  isInitiallyExpanded = false,
  bottomInset,
  onClose,
  onHeightChange,
  children,
}: MapCardProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const maxCollapsedHeight = MAX_COLLAPSED_CONTENT_HEIGHT * useTextScale();
  useAndroidBack(true, onClose);

  const canResize = isExpanded || contentHeight - SPACING.md > viewportHeight;
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) < MIN_SWIPE_DISTANCE) return;
      if (translationY < 0) setIsExpanded(canResize);
      else if (isExpanded) setIsExpanded(false);
      else onClose();
    });

  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      style={[styles.card, isExpanded && styles.expandedCard, { paddingBottom: bottomInset }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // The expanded card leaves too little of the map to center the point in, and the height
        // is 0 while another screen hides this one.
        if (!isExpanded && layout.height > 0) onHeightChange(layout.height);
      }}
    >
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <SheetHandle />
          <View style={styles.header}>
            <View style={styles.heading}>
              <CompactTextScale>{heading}</CompactTextScale>
            </View>
            <IconButton
              icon="close"
              accessibilityLabel={`Close ${accessibilityLabel.toLowerCase()}`}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        key={contentKey}
        tabIndex={0}
        style={!isExpanded && { maxHeight: maxCollapsedHeight }}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {(footnote !== undefined || canResize) && (
        <View style={styles.footer}>
          <CompactTextScale>
            <Text variant="caption" color="textMuted" style={styles.footnote}>
              {footnote}
            </Text>
            {canResize && (
              <TextButton
                label={isExpanded ? 'Less' : 'More'}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </CompactTextScale>
        </View>
      )}
    </View>
  );
}

interface MapCardHeadingProps {
  /** The subject as the map draws it. */
  symbol: ReactElement;
  overline: string;
  title: string;
  subtitle?: string;
}

export function MapCardHeading({
  symbol,
  overline,
  title,
  subtitle,
}: MapCardHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.overlineRow}>
        {symbol}
        <Text variant="overline" color="textSecondary" style={styles.overline}>
          {overline}
        </Text>
      </View>
      <Text
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'sheetTitle'}
        role="heading"
        aria-live="polite"
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '56%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  expandedCard: { maxHeight: '84%' },
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  heading: { flex: 1, gap: 2 },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  overline: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  footer: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footnote: { flex: 1, paddingVertical: SPACING.xs },
}));
