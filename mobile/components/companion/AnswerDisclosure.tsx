import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Says who wrote an answer: the model, or the dev server's stand-in. */
export function AnswerDisclosure({ isSample }: { isSample: boolean }): ReactElement {
  const color = isSample ? 'warningText' : 'textMuted';
  return (
    <View style={styles.row}>
      <Icon name={isSample ? 'flask-outline' : 'sparkles-outline'} size={14} color={color} />
      <Text variant="caption" weight="medium" color={color} style={styles.text}>
        {isSample ? 'Sample answer' : 'AI can be wrong'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
