import { expect, it } from 'vitest';

import {
  createProcess,
  killProcess,
  startRecording,
} from '../../../__tests__/support/recordingPhone';
import { startApp } from '../../startup/startApp';
import { getNotificationPathStore } from '../notificationResponses';

function getPendingPath(services) {
  return getNotificationPathStore(services).getState().pendingPath;
}

it('opens the Recorder when a notice of the hike launches the app', async () => {
  const services = killProcess((await startRecording()).services);
  services.notifications.tapNotification('privateLand');

  await startApp(services);

  await expect.poll(() => getPendingPath(services)).toBe('/recorder');
});

it('opens Safety for a notice of a share that has ended', async () => {
  const services = createProcess();
  await startApp(services);

  services.notifications.tapNotification('share-timed-out');

  expect(getPendingPath(services)).toBe('/safety');
});

it('opens no screen for a notice of a hike that has ended', async () => {
  const services = createProcess();
  await startApp(services);

  services.notifications.tapNotification('privateLand');

  expect(getPendingPath(services)).toBeNull();
});
