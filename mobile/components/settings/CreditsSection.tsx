import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogVersion } from '../../lib/catalog/catalogVersion';
import { BUNDLED_CREDIT_GROUPS, type CreditGroup, groupCredits } from '../../lib/settings/credits';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function CreditsSection(): ReactElement {
  const version = useCatalogVersion();
  const groups = [...groupCredits(version?.credits ?? []), ...BUNDLED_CREDIT_GROUPS];
  return (
    <Section title="Data credits">
      {version === null && (
        <Notice
          tone="neutral"
          icon="cloud-outline"
          title="Waiting for a connection"
          message="Trail and map credits load with the map."
        />
      )}
      <ListGroup>
        {groups.map((group) => (
          <CreditGroupRow key={group.title} {...group} />
        ))}
      </ListGroup>
    </Section>
  );
}

function CreditGroupRow({ title, credits }: CreditGroup): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="overline" color="accentText">
        {title}
      </Text>
      {credits.map(({ credit, license }) => (
        <View key={credit} accessible>
          <Text variant="bodySmall" weight="medium">
            {credit}
          </Text>
          <Text variant="caption" color="textMuted">
            {license}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm, paddingVertical: SPACING.md } });
