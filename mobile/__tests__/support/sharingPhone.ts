import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { noop, range } from 'es-toolkit';

import { saveContact } from '../../lib/share/contacts';
import { startShare } from '../../lib/share/shareActions';
import { createProcess, createRidgeHiker, killProcess } from './recordingPhone';
import { startShareServer } from './shareServer';

/** As on Android with the screen off: only the location task runs. */
function suspendTimers(services: FakeServices) {
  services.clock.startInterval = () => noop;
  return services;
}

/** A share with one contact and no recording. Its first fix is uploaded, and that record cleared. */
export async function startSharing(expectedReturnAtMs: number | null = null) {
  const server = await startShareServer();
  const services = suspendTimers(createProcess({ apiBaseUrl: server.url }));
  const hiker = await createRidgeHiker(services);
  saveContact(services, { id: 'maya', name: 'Maya', phone: '(530) 555-0142' });
  await startShare(services, { contactIds: ['maya'], expectedReturnAtMs });
  await hiker.emitCurrentFix();
  const startRequests = server.acceptedRequests.splice(0);
  return { server, services, hiker, startRequests };
}

/** Kills the app. The OS then starts it with no screen, to deliver one fix. */
export async function restartInBackground(oldServices: FakeServices) {
  const services = suspendTimers(killProcess(oldServices, MS_PER_SECOND));
  await services.location.startUpdates();
  await (await createRidgeHiker(services)).emitCurrentFix();
  return services;
}

/** Delivers `fixCount` fixes, one minute apart, in one batch. Returns their times, newest first. */
export async function emitMinuteFixes({ clock, location }: FakeServices, fixCount: number) {
  const fixes = range(fixCount).map(() => {
    clock.advanceTime(60 * MS_PER_SECOND);
    return { timeMs: clock.getNowMs(), lat: 38.9, lon: -120.08, altM: null, accuracyM: 5 };
  });
  await location.emitFixes(fixes);
  return fixes.map(({ timeMs }) => new Date(timeMs).toISOString()).reverse();
}
