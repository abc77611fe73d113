import { RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PaidFeature } from '@lodgepole/core/tiers/features';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';
import { CompactTextScale } from '../ui/textScale';
import { PaywallArtwork } from './PaywallArtwork';

interface PaywallLayoutProps extends PropsWithChildren {
  feature: PaidFeature | null;
  footer: ReactNode;
  onClose: () => void;
}

/** Map artwork that takes the spare height, a sheet of content, and a fixed footer. */
export function PaywallLayout({
  feature,
  footer,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <PaywallArtwork feature={feature ?? 'landOwnership'} onClose={onClose} />
        <View style={styles.sheet}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        <CompactTextScale>{footer}</CompactTextScale>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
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
