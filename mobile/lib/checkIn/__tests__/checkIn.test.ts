import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { noop } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import {
  fillDisk,
  killProcess,
  listDeliveredIds,
  startRecording,
} from '../../../__tests__/support/recordingPhone';
import { finishHike } from '../../recording/finishHike';
import { pauseHike } from '../../recording/pause';
import { getSettingsStore } from '../../settings/settingsStore';
import { startApp } from '../../startup/startApp';
import { getCheckInPhaseStore, startTestAlarm } from '../checkInAlarm';
import { restartCheckIn } from '../checkInTimer';

function getPhase(services: FakeServices) {
  return getCheckInPhaseStore(services).getState().phase;
}

function listPendingDelaysMin({ clock, notifications }: FakeServices) {
  return notifications.store
    .getState()
    .pending.map(({ deliverAtMs = 0 }) => (deliverAtMs - clock.getNowMs()) / MS_PER_MINUTE);
}

async function startPrompt() {
  const recording = await startRecording();
  await recording.hiker.standStill(20 * 60);
  return recording;
}

it('schedules OS notifications for 20 and 22 minutes ahead by default', async () => {
  const { services } = await startRecording();

  expect(listPendingDelaysMin(services)).toEqual([20, 22]);
});

it.each([
  [19, 'waiting'],
  [20, 'prompting'],
  [22, 'unanswered'],
])('after %d minutes with no fixes is %s', async (durationMin, phase) => {
  const { services } = await startRecording();

  services.clock.advanceTime(durationMin * MS_PER_MINUTE);

  expect(getPhase(services)).toBe(phase);
});

it('sounds the alarm and notifies after 20 minutes of standing still', async () => {
  const { services } = await startPrompt();

  expect(services.audio.store.getState().isAlarmPlaying).toBe(true);
  expect(listDeliveredIds(services)).toEqual(['check-in-prompt']);
});

it('does not prompt a hiker who keeps walking, even on a full disk', async () => {
  vi.spyOn(console, 'warn').mockImplementation(noop);
  const { services, hiker } = await startRecording();
  fillDisk(services);

  await hiker.walk(1800);

  expect(getPhase(services)).toBe('waiting');
});

it("is silenced and rescheduled by I'm OK", async () => {
  const { services } = await startPrompt();

  await restartCheckIn(services);

  expect(services.audio.store.getState().isAlarmPlaying).toBe(false);
  expect(listDeliveredIds(services)).toEqual([]);
  expect(listPendingDelaysMin(services)).toEqual([20, 22]);
});

it('is answered by real movement', async () => {
  const { services, hiker } = await startPrompt();

  await hiker.walk(80);

  expect(getPhase(services)).toBe('waiting');
});

it.each([
  ['Pause', pauseHike],
  ['Stop', finishHike],
])('is cancelled by %s', async (_name, runCommand) => {
  const { services } = await startPrompt();

  await runCommand(services);

  expect(services.audio.store.getState().isAlarmPlaying).toBe(false);
  expect(services.notifications.store.getState()).toEqual({ pending: [], delivered: [] });
});

it.each([
  [{ checkInIntervalMin: 45 }, [45, 47]],
  [{ isCheckInEnabled: false }, []],
])('follows the setting %o at once', async (change, expectedDelaysMin) => {
  const { services } = await startRecording();

  getSettingsStore(services).setState(change);

  await expect.poll(() => listPendingDelaysMin(services)).toEqual(expectedDelaysMin);
});

it('keeps its deadline over a restart', async () => {
  const { services } = await startRecording();
  getSettingsStore(services).setState({ checkInIntervalMin: 10 });
  const reopened = killProcess(services, 6 * MS_PER_MINUTE);

  await startApp(reopened);

  await expect.poll(() => listPendingDelaysMin(reopened)).toEqual([4, 6]);
});

it.each([
  ['confirm', 'waiting'],
  ['open', 'prompting'],
] as const)('after a cold start by the notification action %s is %s', async (action, phase) => {
  const { services } = await startRecording();
  const reopened = killProcess(services, 21 * MS_PER_MINUTE);

  reopened.notifications.tapNotification('check-in-prompt', action);
  await startApp(reopened);

  expect(getPhase(reopened)).toBe(phase);
});

it('keeps a real alarm on when a test alarm ends', async () => {
  const { services } = await startRecording();
  const stopTestAlarm = startTestAlarm(services);
  services.clock.advanceTime(20 * MS_PER_MINUTE);

  stopTestAlarm();

  expect(services.audio.store.getState().isAlarmPlaying).toBe(true);
});
