import { showNotice } from '../notifications/notices';
import type { Services } from '../services';

/** Most urgent first. A kind is also the ID of its notification. */
export const WARNING_TEXTS = {
  storageFull: {
    title: 'Your hike isn’t being saved',
    body: 'Your phone’s storage seems to be full. Free up space now, and keep Lodgepole open.',
  },
  locationDenied: {
    title: 'Location access is off',
    body: 'Nothing is recorded until you allow it.',
  },
  locationOff: {
    title: 'Your phone’s location is off',
    body: 'Nothing is recorded until you turn it on.',
  },
  locationApproximate: {
    title: 'Your location is approximate',
    body: 'Turn on precise location to record your track.',
  },
  walkedOn: {
    title: 'Moving again?',
    body: 'Recording and check-in are still paused. Resume to turn them back on.',
  },
  noFix: {
    title: 'No GPS signal',
    body: 'Your track has a gap until your phone can see more of the sky.',
  },
  offRoute: {
    title: 'You’re off the route',
    body: 'Check the map to find your way back to it.',
  },
  fastTravel: {
    title: 'Moving too fast for a hike',
    body: 'This stretch isn’t counted.',
  },
  lowBattery: {
    title: 'Your battery is low',
    body: 'Recording and check-in stop if your phone dies. Airplane mode saves power.',
  },
  backgroundDenied: {
    title: 'Your track will have gaps',
    body: 'Allow location all the time to record with the screen off.',
  },
  notificationsDenied: {
    title: 'Notifications are off',
    body: 'You may miss a check-in while the screen is off.',
  },
} as const;

export type WarningKind = keyof typeof WARNING_TEXTS;

export const WARNING_KINDS = Object.keys(WARNING_TEXTS) as WarningKind[];

export function notifyWarning(services: Services, kind: WarningKind): Promise<void> {
  return showNotice(services, { id: kind, ...WARNING_TEXTS[kind] });
}

/** True for a warning under which the track does not grow until the hiker acts. */
export function isRecordingBlocked(kind: WarningKind): boolean {
  return ['storageFull', 'locationDenied', 'locationOff', 'locationApproximate'].includes(kind);
}

/** True for a warning that can last a whole hike that is recorded nonetheless. */
export function isDismissible(kind: WarningKind): boolean {
  return ['lowBattery', 'backgroundDenied', 'notificationsDenied'].includes(kind);
}
