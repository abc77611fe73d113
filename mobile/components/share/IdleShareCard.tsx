import { SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasFeature } from '../../lib/billing/useTier';
import { useServices } from '../../lib/services';
import { type ActiveShare, updateShareState, useShareState } from '../../lib/share/shareStore';
import { useTextSos } from '../../lib/share/useTextSos';
import { TierLock } from '../billing/TierLock';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { ContactList } from './ContactList';
import { SosDisclaimer } from './SosDisclaimer';

export function IdleShareCard({ onStart }: { onStart: () => void }): ReactElement {
  const isUnlocked = useHasFeature('liveShare');
  const hasContacts = useShareState(({ contacts }) => contacts.length > 0);
  const isStopPending = useShareState(({ pendingStops }) => pendingStops.length > 0);
  const timedOutShare = useShareState((state) => state.timedOutShare);
  const [isEditingContacts, setIsEditingContacts] = useState(false);
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="people-outline" />
        <Text variant="cardTitle" role="heading" style={styles.title}>
          Live share
        </Text>
        {(isUnlocked || hasContacts) && (
          <TextButton label="Contacts" onPress={() => setIsEditingContacts(true)} />
        )}
        {!isUnlocked && <TierLock feature="liveShare" />}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        Text a link that shows where you are, when you’re due back and any SOS. Your contacts need
        no app.
      </Text>
      {isStopPending && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="Stopped, but your link doesn’t show it yet"
          message="Open Lodgepole once you have signal, so that nobody thinks you’re overdue."
        />
      )}
      {timedOutShare && <TimeoutNotices share={timedOutShare} />}
      <Button label="Share my location" icon="navigate-outline" onPress={onStart} />
      <SosDisclaimer color="textMuted" />
      {isEditingContacts && (
        <Sheet overline="Live share" title="Contacts" onClose={() => setIsEditingContacts(false)}>
          <ContactList />
        </Sheet>
      )}
    </Card>
  );
}

function TimeoutNotices({ share }: { share: ActiveShare }): ReactElement {
  const services = useServices();
  const textSos = useTextSos(share);
  return (
    <>
      {share.sos?.isActive && (
        <Notice
          tone="error"
          title="Your SOS isn’t reaching anyone"
          message="Text your contacts, or share again and hold SOS."
          action={{ label: 'Text contacts', onPress: textSos }}
        />
      )}
      <Notice
        tone="warning"
        title="Your last share has ended"
        message="A share ends after 7 days without signal."
        action={{
          label: 'Dismiss',
          onPress: () => updateShareState(services, { timedOutShare: null }),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  title: { flexGrow: 1 },
});
