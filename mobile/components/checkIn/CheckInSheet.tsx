import { MAX_INTERVAL_MIN, MIN_INTERVAL_MIN } from '@lodgepole/core/checkIn/checkIn';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { requestOrOpenSettings, usePermission } from '../../lib/permissions/usePermission';
import { useIsRecording } from '../../lib/recording/recordingStore';
import { WARNING_TEXTS } from '../../lib/recording/warningText';
import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { useActiveShare } from '../../lib/share/shareStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { TestAlarmButton } from './TestAlarmButton';

const INTERVAL_STEP_MIN = 5;

export function CheckInSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const { permission } = services.notifications;
  const permissionState = usePermission(permission).state;
  const [isEnabled] = useSetting('isCheckInEnabled');
  return (
    <Sheet
      overline={isEnabled ? 'On while you record' : 'Turned off'}
      title="Safety check-in"
      onClose={onClose}
      footer={
        <>
          <TestAlarmButton />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        If you stop moving, a loud alarm asks if you’re OK. Pause to rest or camp.
      </Text>
      <IntervalStepper />
      <OutcomeNotice onClose={onClose} />
      {permissionState !== null && permissionState !== 'granted' && (
        <Notice
          tone="warning"
          title={WARNING_TEXTS.notificationsDenied.title}
          message={WARNING_TEXTS.notificationsDenied.body}
          action={{
            label: 'Allow',
            onPress: () => void requestOrOpenSettings(services, permission),
          }}
        />
      )}
    </Sheet>
  );
}

function OutcomeNotice({ onClose }: { onClose: () => void }): ReactElement {
  const share = useActiveShare();
  const isRecording = useIsRecording();

  function openLiveShare(): void {
    onClose();
    router.navigate('/share');
  }

  return share ? (
    <Notice
      tone="accent"
      title="While you share, no answer raises SOS"
      message={`With no signal, it is sent when signal returns. ${SOS_DISCLAIMER}`}
    />
  ) : (
    <Notice
      tone="accent"
      title="Without live share, nobody else is told"
      message="The alarm does not call emergency services."
      action={isRecording ? { label: 'Set up', onPress: openLiveShare } : undefined}
    />
  );
}

function IntervalStepper(): ReactElement {
  const [intervalMin, setIntervalMin] = useSetting('checkInIntervalMin');
  return (
    <Stepper
      caption="Ask if I stop for"
      valueText={`${intervalMin} min`}
      decrementLabel="Ask sooner"
      incrementLabel="Ask later"
      canDecrement={intervalMin > MIN_INTERVAL_MIN}
      canIncrement={intervalMin < MAX_INTERVAL_MIN}
      onStep={(direction) => setIntervalMin(intervalMin + direction * INTERVAL_STEP_MIN)}
    />
  );
}
