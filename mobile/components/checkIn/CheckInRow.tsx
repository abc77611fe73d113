import { type ReactElement, useState } from 'react';

import { requestAlarmPermission } from '../../lib/checkIn/requestAlarmPermission';
import { useIsRecording, useRecording } from '../../lib/recording/recordingStore';
import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';
import { CheckInSheet } from './CheckInSheet';

/** The check-in switch. A tap on the row opens the interval and the test alarm. */
export function CheckInRow(): ReactElement {
  const services = useServices();
  const [isEnabled, setIsEnabled] = useSetting('isCheckInEnabled');
  const [intervalMin] = useSetting('checkInIntervalMin');
  const isRecording = useIsRecording();
  const isPaused = useRecording(({ pause }) => pause !== null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getSubtitle(): string {
    if (!isEnabled) return 'Off';
    if (isPaused) return 'Check-in paused';
    return isRecording
      ? `If you stop for ${intervalMin} min`
      : `${intervalMin} min, while recording`;
  }

  function handleToggle(isOn: boolean): void {
    setIsEnabled(isOn);
    if (!isOn) return;
    setIsSheetOpen(true);
    void requestAlarmPermission(services);
  }

  return (
    <>
      <ListRow
        icon={isEnabled && !isPaused ? 'shield-checkmark-outline' : 'shield-outline'}
        tone={isEnabled && !isPaused ? 'accent' : 'neutral'}
        title="Safety check-in"
        subtitle={getSubtitle()}
        onPress={() => setIsSheetOpen(true)}
        accessory={<Icon name="chevron-forward" size={16} color="textMuted" />}
        control={
          <Toggle accessibilityLabel="Safety check-in" isOn={isEnabled} onChange={handleToggle} />
        }
      />
      {isSheetOpen && <CheckInSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
