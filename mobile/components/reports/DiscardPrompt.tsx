import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces the footer of the report sheet, so that the draft stays in view during the question. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps): ReactElement {
  return (
    <>
      <Notice tone="warning" title="Discard this report?" message="It hasn’t been sent." />
      <View style={styles.buttons}>
        <Button label="Discard" variant="destructive" onPress={onDiscard} style={styles.button} />
        <Button label="Keep editing" variant="inverse" onPress={onCancel} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
