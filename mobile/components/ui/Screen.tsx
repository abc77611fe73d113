import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';

/** A page that stays clear of the status bar and the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenContentProps extends Pick<ScrollViewProps, 'children' | 'keyboardDismissMode'> {
  ref?: Ref<ScrollView>;
}

/** The scrolling part of a `Screen`, with the page margin and a gap between its children. */
export function ScreenContent({
  ref,
  keyboardDismissMode,
  children,
}: ScreenContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardDismissMode={keyboardDismissMode}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + insets.bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SCREEN_MARGIN, gap: SPACING.lg },
}));
