import { NEVER_EAT_WARNING, WARNING_BY_KIND } from '@lodgepole/core/ai/warnings';
import type { IdentifyResponse } from '@lodgepole/core/api/ai';
import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getIdentificationLabels } from '../../lib/companion/identificationLabels';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';
import { AnswerDisclosure } from './AnswerDisclosure';

export function IdentificationResult({ result }: { result: IdentifyResponse }): ReactElement {
  const { category, title, isUnsure, confidencePercent } = getIdentificationLabels(result);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.result}>
      <View style={isTextLarge ? styles.stackedHeading : styles.heading}>
        <View style={!isTextLarge && styles.names}>
          <Text variant="overline" color={isUnsure ? 'warningText' : 'accentText'}>
            {category}
          </Text>
          <Text variant="sheetTitle" role="heading">
            {title}
          </Text>
          {result.scientificName !== null && (
            <Text variant="bodySmall" color="textSecondary">
              {result.scientificName}
            </Text>
          )}
        </View>
        {confidencePercent !== null && (
          <View accessible>
            <Text
              variant="metric"
              align={isTextLarge ? undefined : 'right'}
              color={isUnsure ? 'warningText' : 'text'}
            >
              {confidencePercent}%
            </Text>
            <Text variant="caption" color="textMuted">
              Confidence
            </Text>
          </View>
        )}
      </View>
      {/* The warning follows from `kind`, so that no response can omit or soften it. */}
      <Notice
        tone="error"
        icon="warning"
        title={NEVER_EAT_WARNING}
        message={WARNING_BY_KIND[result.kind]}
      />
      {isUnsure && (
        <Text variant="footnote" color="textSecondary">
          A sharper photo in good light, with one subject, may help.
        </Text>
      )}
      <AnswerDisclosure isSample={result.isSample} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedHeading: { alignItems: 'flex-start', gap: SPACING.sm },
  names: { flex: 1 },
});
