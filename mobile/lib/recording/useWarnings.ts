import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useServices } from '../services';
import { getPhoneStatusStore } from './phoneStatus';
import { getRecordingStore } from './recordingStore';
import { getStorageFailureStore } from './storageFailure';
import { listWarnings } from './warnings';
import type { WarningKind } from './warningText';

export function useWarnings(): WarningKind[] {
  const services = useServices();
  const [warnings, setWarnings] = useState(() => listWarnings(services));

  useEffect(() => {
    function refreshWarnings(): void {
      const current = listWarnings(services);
      setWarnings((previous) => (isEqual(previous, current) ? previous : current));
    }

    const unsubscribers = [
      services.clock.startInterval(refreshWarnings, MS_PER_SECOND),
      getRecordingStore(services).subscribe(refreshWarnings),
      getPhoneStatusStore(services).subscribe(refreshWarnings),
      getStorageFailureStore(services).subscribe(refreshWarnings),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services]);

  return warnings;
}
