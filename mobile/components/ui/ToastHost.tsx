import {
  DURATION_MS,
  FLOATING_SHADOW,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '@lodgepole/core/design/layout';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { getToastStore } from '../../lib/toast/toastStore';
import { useIsTopToastHost } from '../../lib/toast/useIsTopToastHost';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = { success: 2500, error: 6000 };

/** The root layout and each modal mount one, and the topmost shows the toast. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = getToastStore(useServices());
  const isTopHost = useIsTopToastHost();
  const toast = useStore(store, (state) => (isTopHost ? state.toast : null));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Animated.View
        key={toast.message}
        role="status"
        entering={FadeInUp.duration(DURATION_MS.normal)}
        style={[styles.toast, isError && styles.errorToast]}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onAccent" />
        <Text variant="bodySmall" weight="medium" color="onAccent" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    backgroundColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
  errorToast: { backgroundColor: colors.alarm },
  message: { flexShrink: 1 },
}));
