import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Dictation } from '../../lib/companion/useDictation';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A thumb drifts while the hiker walks and talks. */
const PRESS_RETENTION_OFFSET = 120;

/** The label stays on one line between the toolbar's other buttons. */
const MAX_LABEL_SCALE = 1.15;

interface HoldToAskButtonProps {
  dictation: Dictation;
  onHoldStart: () => void;
}

export function HoldToAskButton({ dictation, onHoldStart }: HoldToAskButtonProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const isListening = dictation.status === 'listening';
  const isDisabled = !isOnline && !isListening;

  function handlePressIn(): void {
    onHoldStart();
    dictation.startListening();
  }

  // Not a Touchable, which would dim the label for the whole hold.
  return (
    <Pressable
      role="button"
      aria-label="Hold to ask"
      accessibilityHint="Double-tap and hold, speak, then let go"
      disabled={isDisabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={dictation.stopListening}
      onPress={() => haptics.playEffect('selection')}
      style={[
        styles.button,
        isListening && styles.listeningButton,
        isDisabled && styles.disabledButton,
      ]}
    >
      <Icon
        name={isListening ? 'radio-button-on' : 'mic'}
        color={isListening ? 'surface' : 'onAccent'}
      />
      <Text
        weight="semibold"
        color={isListening ? 'surface' : 'onAccent'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {isListening ? 'Let go to ask' : 'Hold to ask'}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accent,
  },
  listeningButton: { backgroundColor: colors.text },
  disabledButton: { opacity: 0.5 },
  label: { flexShrink: 1, userSelect: 'none' },
}));
