import { NEVER_EAT_WARNING } from '@lodgepole/core/ai/warnings';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getIdentificationLabels } from '../../lib/companion/identificationLabels';
import {
  deleteIdentification,
  getIdentificationPhotoUri,
  type Identification,
  useIdentifications,
} from '../../lib/companion/identifications';
import { useServices } from '../../lib/services';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { StorageFailure } from '../ui/StorageFailure';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { FindSheet } from './FindSheet';

const PAGE_SIZE = 10;
const THUMBNAIL_SIZE = 56;

/** Past identifications. */
export function FindsSection({ onDelete }: { onDelete?: (id: string) => void }): ReactElement {
  const services = useServices();
  const { data: identifications, isError, refetch } = useIdentifications();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [openedFind, setOpenedFind] = useState<Identification | null>(null);

  function handleDelete(id: string): void {
    setOpenedFind(null);
    onDelete?.(id);
    void deleteIdentification(services, id);
  }

  return (
    <Section title="Your finds">
      {isError && <StorageFailure subject="your finds" onRetry={() => void refetch()} />}
      {identifications && (
        <ListGroup>
          {identifications.length === 0 && (
            <ListRow
              icon="leaf-outline"
              tone="success"
              title="No finds yet"
              subtitle="Tap Identify to name a plant, mushroom, bird or animal from a photo."
            />
          )}
          {identifications.slice(0, visibleCount).map((identification) => (
            <FindRow
              key={identification.id}
              identification={identification}
              onPress={() => setOpenedFind(identification)}
            />
          ))}
          {identifications.length > visibleCount && (
            <TextButton
              label="Show more"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </ListGroup>
      )}
      {identifications && identifications.length > 0 && (
        <Text variant="footnote" weight="medium" color="errorText">
          {`These names can be wrong. ${NEVER_EAT_WARNING}`}
        </Text>
      )}
      {openedFind && (
        <FindSheet
          identification={openedFind}
          onDelete={() => handleDelete(openedFind.id)}
          onClose={() => setOpenedFind(null)}
        />
      )}
    </Section>
  );
}

interface FindRowProps {
  identification: Identification;
  onPress: () => void;
}

function FindRow({ identification, onPress }: FindRowProps): ReactElement {
  const { id, createdAtMs, result } = identification;
  const { category, title } = getIdentificationLabels(result);
  return (
    <Touchable testID="find-row" onPress={onPress} style={styles.row}>
      <Image
        source={getIdentificationPhotoUri(useServices(), id)}
        accessibilityLabel="Your photo"
        cachePolicy="memory"
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="footnote" color="textMuted">
          {category} · {format(createdAtMs, 'MMM d, yyyy')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  text: { flex: 1 },
});
