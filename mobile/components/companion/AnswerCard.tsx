import type { AskResponse, SourceKind } from '@lodgepole/core/api/ai';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AskMutation } from '../../lib/companion/useAsk';
import { createStyleHook } from '../../lib/theme/theme';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { AiFailureNotice } from './AiNotices';
import { AnswerDisclosure } from './AnswerDisclosure';
import { PendingAnswer } from './PendingAnswer';
import { SpokenHeading } from './SpokenHeading';

const SOURCE_ICONS: Record<SourceKind, IconName> = {
  trail: 'trail-sign-outline',
  places: 'location-outline',
  land: 'layers-outline',
  conditions: 'chatbubble-outline',
  alerts: 'warning-outline',
};

interface AnswerCardProps {
  mutation: AskMutation;
  onRetry: (question: string) => void;
}

export function AnswerCard({ mutation, onRetry }: AnswerCardProps): ReactElement | null {
  if (mutation.isIdle) return null;
  const { variables: question, data: answer, error } = mutation;
  return (
    <Card testID="answer-card">
      <SpokenHeading overline="You asked" title={question} spokenText={answer?.text} />
      {mutation.isPending && <PendingAnswer label="Looking it up" />}
      {error && <AiFailureNotice error={error} onRetry={() => onRetry(question)} />}
      {answer && <AnswerBody answer={answer} />}
    </Card>
  );
}

function AnswerBody({ answer }: { answer: AskResponse }): ReactElement {
  const styles = useStyles();
  if (answer.kind === 'warning') return <Notice tone="error" icon="warning" title={answer.text} />;
  return (
    <>
      <Text selectable>{answer.text}</Text>
      {answer.sources.length > 0 && (
        <View style={styles.sources}>
          <Text variant="overline" color="textSecondary">
            Based on
          </Text>
          {answer.sources.map(({ kind, label }) => (
            <View key={`${kind}:${label}`} style={styles.source}>
              <Icon name={SOURCE_ICONS[kind]} size={16} color="textSecondary" />
              <Text variant="footnote" weight="medium" style={styles.sourceLabel}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      <AnswerDisclosure isSample={answer.isSample} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sources: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sourceLabel: { flex: 1 },
}));
