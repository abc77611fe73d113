import { type ReactElement, useEffect, useState } from 'react';

import { startTestAlarm } from '../../lib/checkIn/checkInAlarm';
import { startTimeout } from '../../lib/clock/timeout';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';

const TEST_DURATION_MS = 5000;

export function TestAlarmButton(): ReactElement {
  const services = useServices();
  const [isTesting, setIsTesting] = useState(false);

  useEffect(() => {
    if (!isTesting) return undefined;
    const stopAlarm = startTestAlarm(services);
    const cancelTimeout = startTimeout(services.clock, TEST_DURATION_MS, () => setIsTesting(false));
    return () => {
      cancelTimeout();
      stopAlarm();
    };
  }, [isTesting, services]);

  return (
    <Button
      variant="secondary"
      icon={isTesting ? 'volume-mute-outline' : 'volume-high-outline'}
      label={isTesting ? 'Stop the test' : 'Test the alarm'}
      onPress={() => setIsTesting(!isTesting)}
    />
  );
}
