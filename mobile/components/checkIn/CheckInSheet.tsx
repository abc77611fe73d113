import { MAX_INTERVAL_MIN, MIN_INTERVAL_MIN } from '@lodgepole/core/checkIn/checkIn';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { requestOrOpenSettings, usePermission } from '../../lib/permissions/usePermission';
import { WARNING_TEXTS } from '../../lib/recording/warningText';
import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { createStyleHook } from '../../lib/theme/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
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
        If you stop moving, a loud alarm asks if you’re OK. Pause the recording to rest or camp.
      </Text>
      <IntervalStepper />
      <Notice
        tone="neutral"
        title="Without live share, nobody else is told"
        message="An unanswered alarm keeps sounding on this phone. It does not call emergency services."
      />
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

function IntervalStepper(): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [intervalMin, setIntervalMin] = useSetting('checkInIntervalMin');

  function changeInterval(changeMin: number): void {
    haptics.playEffect('selection');
    setIntervalMin(intervalMin + changeMin);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        accessibilityLabel="Ask sooner"
        isDisabled={intervalMin <= MIN_INTERVAL_MIN}
        onPress={() => changeInterval(-INTERVAL_STEP_MIN)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <Text variant="footnote" color="textMuted" align="center">
          Ask if I stop for
        </Text>
        <Text variant="pageTitle" align="center" isTabular>
          {intervalMin} min
        </Text>
      </View>
      <IconButton
        icon="add"
        accessibilityLabel="Ask later"
        isDisabled={intervalMin >= MAX_INTERVAL_MIN}
        onPress={() => changeInterval(INTERVAL_STEP_MIN)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  value: { flex: 1 },
}));
