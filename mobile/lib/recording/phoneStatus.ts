import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { createStore } from 'zustand';

import { syncLocationUpdates } from '../location/locationUpdates';
import { dismissNotice } from '../notifications/notices';
import type { Permission } from '../platform/permission';
import type { Services } from '../services';
import { isHikeInProgress } from './recordingStore';
import { refreshHistorySteps } from './steps';
import { notifyWarning } from './warningText';

/** The platforms announce neither permission changes nor the location switch. */
const POLL_INTERVAL_MS = 10 * MS_PER_SECOND;

const LOW_BATTERY_LEVEL = 0.2;

/** These can begin while the phone is in a pocket, so they also raise a notification. */
const NOTIFIED_PROBLEMS = ['locationOff', 'lowBattery'] as const;

const NO_PROBLEMS = {
  locationDenied: false,
  locationOff: false,
  locationApproximate: false,
  backgroundDenied: false,
  notificationsDenied: false,
  lowBattery: false,
};

export type PhoneProblems = typeof NO_PROBLEMS;

export const getPhoneStatusStore = memoizeWeakly((_services: Services) =>
  createStore(() => ({ problems: NO_PROBLEMS, canCountSteps: false, checkedAtMs: 0 })),
);

async function isGranted(permission: Permission): Promise<boolean> {
  return (await permission.getState()) === 'granted';
}

async function readProblems({
  battery,
  location,
  notifications,
}: Services): Promise<PhoneProblems> {
  const { isEnabled, isPrecise } = await location.getStatus();
  const hasLocation = await isGranted(location.foregroundPermission);
  const power = await battery.getStatus();
  return {
    // iOS reports every app's permission as denied while the location switch is off.
    locationDenied: isEnabled && !hasLocation,
    locationOff: !isEnabled,
    locationApproximate: hasLocation && !isPrecise,
    backgroundDenied: hasLocation && !(await isGranted(location.backgroundPermission)),
    notificationsDenied: !(await isGranted(notifications.permission)),
    lowBattery: power !== null && !power.isCharging && power.level <= LOW_BATTERY_LEVEL,
  };
}

export function isLocationBlocked(problems: PhoneProblems): boolean {
  return problems.locationDenied || problems.locationOff || problems.locationApproximate;
}

/** Reads the settings and the battery that the hike in progress depends on. */
export async function refreshPhoneStatus(services: Services): Promise<void> {
  if (!isHikeInProgress(services)) return;
  const store = getPhoneStatusStore(services);
  store.setState({ checkedAtMs: services.clock.getNowMs() });
  const problems = await readProblems(services);
  const canCountSteps = await isGranted(services.pedometer.permission);
  const previousProblems = store.getState().problems;
  store.setState({ problems, canCountSteps });

  if (isLocationBlocked(previousProblems) && !isLocationBlocked(problems))
    await syncLocationUpdates(services);
  for (const kind of NOTIFIED_PROBLEMS) {
    if (problems[kind] === previousProblems[kind]) continue;
    await (problems[kind] ? notifyWarning(services, kind) : dismissNotice(services, kind));
  }
  await refreshHistorySteps(services);
}

export async function pollPhoneStatus(services: Services): Promise<void> {
  const ageMs = services.clock.getNowMs() - getPhoneStatusStore(services).getState().checkedAtMs;
  if (ageMs >= POLL_INTERVAL_MS) await refreshPhoneStatus(services);
}
