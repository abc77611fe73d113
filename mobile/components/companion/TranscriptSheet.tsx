import { SPACING } from '@lodgepole/core/design/layout';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type TranscriptEntry, updateNarration } from '../../lib/companion/narrationStore';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { AnswerDisclosure } from './AnswerDisclosure';
import { SpokenHeading } from './SpokenHeading';

interface TranscriptSheetProps {
  transcript: TranscriptEntry[];
  onClose: () => void;
}

export function TranscriptSheet({ transcript, onClose }: TranscriptSheetProps): ReactElement {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearTranscript(): void {
    updateNarration(services, { transcript: [] });
    onClose();
  }

  return (
    <Sheet
      overline="Narration"
      title="Transcript"
      onClose={onClose}
      footer={
        <Button
          label="Clear transcript"
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ListGroup>
        {transcript.map((entry) => (
          <TranscriptItem key={entry.subjectId} entry={entry} />
        ))}
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Clear the transcript?"
          message="You’ll hear about these places again the next time you pass them."
          confirmLabel="Clear"
          onConfirm={clearTranscript}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}

export function TranscriptItem({ entry }: { entry: TranscriptEntry }): ReactElement {
  return (
    <View testID="transcript-item" style={styles.item}>
      <SpokenHeading
        overline={format(entry.spokenAtMs, 'MMM d · h:mm a')}
        title={entry.title}
        spokenText={entry.text}
      />
      <Text variant="bodySmall" color="textSecondary">
        {entry.text}
      </Text>
      <AnswerDisclosure isSample={entry.isSample} />
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.sm, paddingVertical: SPACING.md } });
