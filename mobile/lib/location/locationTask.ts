import { sortBy } from 'es-toolkit';

import { startRecordingEngine } from '../recording/recordingEngine';
import type { Services } from '../services';
import { runFixConsumers } from './fixConsumers';

/** Each entry point calls this at module scope: the OS can deliver fixes with no screen mounted. */
export function registerLocationTask(services: Services): void {
  services.location.registerTask(async (fixes) => {
    const sortedFixes = sortBy(fixes, ['timeMs']);
    startRecordingEngine(services, sortedFixes[0]?.timeMs);
    await runFixConsumers(services, sortedFixes);
  });
}
