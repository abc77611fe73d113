import { MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { MapPadding } from '@lodgepole/core/map/camera';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';

/** The shares of the screen's height that show the map before and after scrolling. */
const MAX_MAP_FRACTION = 0.36;
const MIN_MAP_FRACTION = 0.27;

interface TrailDetailLayoutProps extends PropsWithChildren {
  renderMap: (padding: Partial<MapPadding>) => ReactElement;
}

/** A page that scrolls over part of a map. The rest stays in view, for the scrubbed position. */
export function TrailDetailLayout({ renderMap, children }: TrailDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [isScrolled, setIsScrolled] = useState(false);
  const maxMapHeight = Math.round(frame.height * MAX_MAP_FRACTION);
  const minMapHeight = Math.round(frame.height * MIN_MAP_FRACTION);
  const overlap = maxMapHeight - minMapHeight;
  return (
    <View style={styles.layout}>
      <View style={[styles.map, { height: maxMapHeight + RADIUS.card }]}>
        {renderMap({
          top: insets.top + SPACING.sm + MIN_TOUCH_TARGET,
          bottom: RADIUS.card + (isScrolled ? overlap : 0),
        })}
      </View>
      <ScrollView
        // Lets a hardware keyboard scroll a page that has no control.
        tabIndex={0}
        // Otherwise it captures the first tap in its sections' sheets while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        bounces={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.sm)}
        style={[styles.roundedTop, { marginTop: minMapHeight }]}
        contentContainerStyle={[styles.scrollContent, { paddingTop: overlap }]}
      >
        <View style={[styles.roundedTop, styles.page]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  layout: { flex: 1, backgroundColor: colors.surface },
  map: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  roundedTop: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  scrollContent: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
    backgroundColor: colors.surface,
  },
}));
