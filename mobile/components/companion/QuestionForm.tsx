import { MAX_QUESTION_LENGTH } from '@lodgepole/core/api/ai';
import { SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';

const SUGGESTIONS_BY_TOPIC = {
  trail: ['How hard is this trail?', 'What are the conditions?', 'Any alerts?'],
  surroundings: ['What’s nearby?', 'Whose land am I on?', 'Any alerts?'],
};

interface QuestionFormProps {
  topic: keyof typeof SUGGESTIONS_BY_TOPIC;
  onAsk: (question: string) => void;
}

export function QuestionForm({ topic, onAsk }: QuestionFormProps): ReactElement {
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const canSend = isOnline && draft.trim() !== '';

  function sendDraft(): void {
    if (!canSend) return;
    Keyboard.dismiss();
    onAsk(draft.trim());
    setDraft('');
  }

  return (
    <View style={styles.form}>
      <View style={styles.fieldRow}>
        <View style={styles.field}>
          <TextField
            label="Type a question"
            placeholder={topic === 'trail' ? 'Ask about this trail' : 'Ask about where you are'}
            value={draft}
            maxLength={MAX_QUESTION_LENGTH}
            returnKeyType="send"
            onChangeText={setDraft}
            onSubmitEditing={sendDraft}
          />
        </View>
        <Button label="Ask" variant="tinted" isDisabled={!canSend} onPress={sendDraft} />
      </View>
      <View style={styles.suggestions}>
        {SUGGESTIONS_BY_TOPIC[topic].map((question) => (
          <Chip
            key={question}
            label={question}
            isDisabled={!isOnline}
            onPress={() => onAsk(question)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
