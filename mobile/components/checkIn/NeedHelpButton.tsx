import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { restartCheckIn } from '../../lib/checkIn/checkInTimer';
import { useServices } from '../../lib/services';
import { useActiveShare } from '../../lib/share/shareStore';
import { raiseSos } from '../../lib/share/sos';
import { Button } from '../ui/Button';

/** Lets a hurt hiker silence the alarm and reach the SOS text, which "I'm OK" would cancel. */
export function NeedHelpButton(): ReactElement | null {
  const services = useServices();
  const sos = useActiveShare()?.sos;
  if (!sos?.isActive || sos.cause !== 'check_in') return null;

  function confirmSos(): void {
    void raiseSos(services);
    void restartCheckIn(services);
    router.navigate('/share');
  }

  return <Button label="I need help. Keep SOS on" variant="inverse" onPress={confirmSos} />;
}
