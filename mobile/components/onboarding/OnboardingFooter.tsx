import { SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function OnboardingFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, paddingTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
