import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { Modal, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MAX_BODY_SCALE, MaxTextScaleContext } from './textScale';
import { ToastHost } from './ToastHost';

const IsInModalContext = createContext(false);

interface ModalWindowProps extends PropsWithChildren {
  accessibilityLabel: string;
  /** Called for Android's back button. */
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A transparent, edge-to-edge modal, open while it is mounted. On a phone it is a separate native
 * window, so it needs its own gesture root and toast host. It lifts the text scale limit of the
 * control that opened it.
 */
export function ModalWindow({
  accessibilityLabel,
  onClose,
  style,
  children,
}: ModalWindowProps): ReactElement {
  const isNested = useContext(IsInModalContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // While a child fades out, iOS ignores its parent's dismissal, and the parent blocks all touches.
      animationType={isNested ? 'none' : 'fade'}
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.window, style]}>
        <MaxTextScaleContext value={MAX_BODY_SCALE}>
          <IsInModalContext value>{children}</IsInModalContext>
          <ToastHost />
        </MaxTextScaleContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
