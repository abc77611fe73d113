import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Hike } from '../../lib/hikes/hike';
import { deleteHike, renameHike, saveHike } from '../../lib/hikes/hikeActions';
import { describeDeletion } from '../../lib/hikes/hikeLabels';
import { useNameDraft } from '../../lib/naming/useNameDraft';
import { goBack } from '../../lib/navigation/goBack';
import { useServices } from '../../lib/services';
import { RecapCard } from '../companion/RecapCard';
import { HealthStatus } from '../health/HealthStatus';
import { NameField } from '../summary/NameField';
import { SummaryHeader } from '../summary/SummaryHeader';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenContent } from '../ui/Screen';
import { ExportHikeRow } from './ExportHikeRow';
import { HikeTrack } from './HikeTrack';

export function HikeSummary({ hike }: { hike: Hike }): ReactElement {
  const services = useServices();
  const nameDraft = useNameDraft(hike.name, (name) => renameHike(services, hike.id, name));
  const namedHike = { ...hike, name: nameDraft.name };
  const isSaved = hike.state === 'saved';
  const [wasOpenedUnsaved] = useState(!isSaved);
  const [wasOpenedSynced] = useState(hike.healthSynced);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleSave(): void {
    Keyboard.dismiss();
    void saveHike(services, hike.id, nameDraft.name);
  }

  function handleDelete(): void {
    setIsConfirmingDeletion(false);
    if (deleteHike(services, hike)) goBack();
  }

  return (
    <Screen>
      <SummaryHeader overline={format(hike.startedAtMs, 'EEE, MMM d, yyyy · h:mm a')} />
      <ScreenContent>
        <NameField label="Hike name" draft={nameDraft} />
        {isSaved && !wasOpenedSynced && <HealthStatus hike={hike} />}
        <HikeTrack hike={hike} />
        <RecapCard hike={namedHike} />
        <ListGroup>
          <ExportHikeRow hikeId={hike.id} name={nameDraft.name} />
          {isSaved && (
            <ListRow
              icon="trash-outline"
              tone="error"
              title="Delete"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </ListGroup>
        {wasOpenedSynced && <HealthStatus hike={hike} />}
      </ScreenContent>
      {!isSaved && (
        <ActionBar>
          <Button
            label="Discard"
            variant="destructive"
            onPress={() => setIsConfirmingDeletion(true)}
            style={styles.secondaryButton}
          />
          <Button label="Save hike" onPress={handleSave} style={styles.primaryButton} />
        </ActionBar>
      )}
      {isSaved && wasOpenedUnsaved && (
        <ActionBar>
          <Button
            label="Done"
            variant="inverse"
            onPress={() => router.dismissTo('/hikes')}
            style={styles.primaryButton}
          />
        </ActionBar>
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={isSaved ? 'Delete this hike?' : 'Discard this hike?'}
          message={describeDeletion(namedHike, services.health.storeName)}
          confirmLabel={isSaved ? 'Delete hike' : 'Discard hike'}
          cancelLabel="Keep hike"
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 8 },
});
