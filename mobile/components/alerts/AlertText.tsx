import type { Alert } from '@lodgepole/core/api/alerts';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { splitParagraphs } from '../../lib/alerts/alertWording';
import { createStyleHook } from '../../lib/theme/theme';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { HAZARD_ICONS, SEVERITY_TONES } from './alertAppearance';

export function GuidanceSection({ alert }: { alert: Alert }): ReactElement {
  const styles = useStyles();
  const [summary = '', ...steps] = alert.guidance.split('\n');
  return (
    <>
      <Notice
        tone={SEVERITY_TONES[alert.severity]}
        icon={HAZARD_ICONS[alert.hazard]}
        title={summary}
      />
      <Section title="What to do">
        <View role="list" style={styles.steps}>
          {steps.map((step) => (
            <View key={step} role="listitem" style={styles.step}>
              <Text weight="bold" color="accentText" aria-hidden>
                •
              </Text>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
        </View>
      </Section>
    </>
  );
}

export function OfficialTextSection({ alert }: { alert: Alert }): ReactElement | null {
  const styles = useStyles();
  if (alert.text === '') return null;
  return (
    <Section title={alert.feed === 'nws' ? 'Official text' : 'Official report'}>
      <View style={styles.officialText}>
        {splitParagraphs(alert.text).map(({ label, body }, index) => (
          <View key={index}>
            {label !== undefined && (
              <Text variant="overline" color="textMuted">
                {label}
              </Text>
            )}
            <Text variant="bodySmall" selectable>
              {body}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  steps: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepText: { flex: 1 },
  officialText: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
