import { RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';

const MIN_ARTWORK_HEIGHT = 84;

interface PaywallLayoutProps extends PropsWithChildren {
  footer: ReactNode;
  onClose: () => void;
}

/** Map artwork that takes the spare height, a sheet of content, and a fixed footer. */
export function PaywallLayout({ footer, onClose, children }: PaywallLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View
          style={[
            styles.artwork,
            { minHeight: insets.top + MIN_ARTWORK_HEIGHT, paddingTop: insets.top + SPACING.sm },
          ]}
        >
          <IconButton icon="close" variant="map" accessibilityLabel="Close" onPress={onClose} />
        </View>
        <View style={styles.sheet}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    alignItems: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.surfaceMuted,
  },
  sheet: {
    marginTop: -RADIUS.card,
    paddingTop: RADIUS.card,
    paddingHorizontal: SCREEN_MARGIN,
    gap: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
}));
