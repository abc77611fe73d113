import { type ReactElement, useState } from 'react';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { requestOrOpenSettings } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { textCoordinates } from '../../lib/share/messages';
import type { ShareOptions } from '../../lib/share/shareActions';
import { useShareState } from '../../lib/share/shareStore';
import { type StartFailure, useStartShare } from '../../lib/share/useStartShare';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ContactList } from './ContactList';
import { ReturnTimePicker } from './ReturnTimePicker';

const FAILURE_TEXTS: Record<StartFailure, { title: string; message: string }> = {
  connection: {
    title: 'Starting needs a connection',
    message: 'A text with your coordinates may still get through.',
  },
  location: { title: 'Location is off', message: 'Turn it on to share where you are.' },
  tier: { title: 'Your plan isn’t active', message: 'Check your subscription in Settings.' },
  server: { title: 'Couldn’t start sharing', message: 'Try again in a few minutes.' },
  storage: { title: 'Couldn’t start sharing', message: 'Your phone may be out of storage.' },
};

export function StartShareSheet({ onClose }: { onClose: () => void }): ReactElement {
  const contacts = useShareState((state) => state.contacts);
  const [contactIds, setContactIds] = useState(contacts.map(({ id }) => id));
  const [expectedReturnAtMs, setExpectedReturnAtMs] = useState<number | null>(null);
  const { startSharing, isPending, failure: startFailure } = useStartShare(onClose);
  const isOnline = useIsOnline();
  const failure = isOnline ? startFailure : 'connection';
  const options = { contactIds, expectedReturnAtMs };
  return (
    <Sheet
      overline="Live share"
      title="Who gets your link?"
      onClose={onClose}
      footer={
        <>
          {failure && <FailureActions failure={failure} options={options} />}
          {isOnline && (
            <Button
              label="Start and text the link"
              icon="chatbubble-outline"
              isPending={isPending}
              onPress={() => void startSharing(options)}
            />
          )}
        </>
      }
    >
      <ContactList selection={{ contactIds, onChange: setContactIds }} />
      <ReturnTimePicker timeMs={expectedReturnAtMs} onChange={setExpectedReturnAtMs} />
    </Sheet>
  );
}

interface FailureActionsProps {
  failure: StartFailure;
  options: ShareOptions;
}

function FailureActions({ failure, options }: FailureActionsProps): ReactElement {
  const services = useServices();
  const fix = useUserLocation();
  if (failure === 'location') {
    const action = {
      label: 'Settings',
      onPress: () => void requestOrOpenSettings(services, services.location.foregroundPermission),
    };
    return <Notice tone="warning" {...FAILURE_TEXTS.location} action={action} />;
  }
  return (
    <>
      <Notice tone="warning" {...FAILURE_TEXTS[failure]} />
      <Button
        label="Text my coordinates"
        icon="location-outline"
        variant="inverse"
        onPress={() => void textCoordinates(services, options, fix)}
      />
    </>
  );
}
