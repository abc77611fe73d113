import type { TrailSummary } from '@lodgepole/core/api/trails';
import { DIFFICULTY_COLORS } from '@lodgepole/core/design/colors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { formatDifficulty } from '../../lib/trails/trailLabels';
import { Text } from '../ui/Text';
import { DifficultyShape } from './DifficultyShape';

export function DifficultyLabel({ trail }: { trail: TrailSummary }): ReactElement {
  const { scheme } = useTheme();
  const color = DIFFICULTY_COLORS[scheme][trail.difficulty ?? 'unrated'];
  return (
    <View style={styles.label}>
      <DifficultyShape difficulty={trail.difficulty} />
      <Text variant="footnote" weight="semibold" style={[styles.text, { color }]}>
        {formatDifficulty(trail)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
