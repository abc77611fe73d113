import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { speakText, stopSpeech, useIsSpeaking } from '../../lib/companion/voice';
import { useServices } from '../../lib/services';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface SpokenHeadingProps {
  overline: string;
  title: string;
  /** What the button reads aloud. Without it, there is no button. */
  spokenText?: string;
}

export function SpokenHeading({ overline, title, spokenText }: SpokenHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
        <Text variant="cardTitle">{title}</Text>
      </View>
      {spokenText !== undefined && <SpeakButton text={spokenText} />}
    </View>
  );
}

function SpeakButton({ text }: { text: string }): ReactElement {
  const services = useServices();
  return useIsSpeaking(text) ? (
    <IconButton
      icon="stop"
      accessibilityLabel="Stop reading"
      onPress={() => stopSpeech(services)}
    />
  ) : (
    <IconButton
      icon="volume-high-outline"
      accessibilityLabel="Read aloud"
      onPress={() => void speakText(services, text)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
