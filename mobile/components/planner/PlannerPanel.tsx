import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';
import { CompactTextScale } from '../ui/textScale';

/** On a shorter screen, the rows sit closer together to leave room for the map. */
const MIN_TALL_SCREEN_HEIGHT = 780;

interface PlannerPanelProps extends PropsWithChildren {
  /** Stays in view when large text makes the content scroll. */
  footer: ReactNode;
  isHidden: boolean;
  onHeightChange: (height: number) => void;
}

export function PlannerPanel({
  footer,
  isHidden,
  onHeightChange,
  children,
}: PlannerPanelProps): ReactElement {
  const styles = useStyles();
  const gap = useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHT ? SPACING.xs : SPACING.md;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The height is 0 while the panel or its screen is hidden.
    if (layout.height > 0) onHeightChange(layout.height);
  }

  return (
    <View
      testID="planner-panel"
      style={[styles.panel, isHidden && styles.hidden, { paddingBottom }]}
      onLayout={handleLayout}
    >
      <CompactTextScale>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { gap }]}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </CompactTextScale>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    maxHeight: '60%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  hidden: { display: 'none' },
  content: { paddingTop: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
