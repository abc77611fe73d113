import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { killProcess } from '../../../__tests__/support/recordingPhone';
import { SHARE_LINK } from '../../../__tests__/support/shareServer';
import {
  emitMinuteFixes,
  restartInBackground,
  startSharing,
} from '../../../__tests__/support/sharingPhone';
import { answerCheckIn } from '../../checkIn/checkInTimer';
import { startRecordingEngine } from '../../recording/recordingEngine';
import { startHike } from '../../recording/startHike';
import { textSos } from '../messages';
import { getActiveShare } from '../shareStore';
import { cancelSos, raiseSos } from '../sos';

const WAIT_OPTIONS = { timeout: 10_000 };

afterEach(() => vi.restoreAllMocks());

describe('SOS', () => {
  it('goes first with 500 queued fixes, and the one rejected fix holds back no other', async () => {
    const { server, services } = await startSharing();
    server.setOutcome(() => 'drop');
    const times = await emitMinuteFixes(services, 500);
    const [rejectedTime, ...expectedTimes] = times;
    server.setOutcome(({ body }) =>
      body.fixes?.some(({ t }) => t === rejectedTime) ? 'invalid_request' : 'accept',
    );

    await raiseSos(services);

    expect(server.acceptedRequests[0]).toMatchObject({ action: 'sos', body: { isActive: true } });
    expect(server.listBodies('fix').flatMap(({ fixes }) => fixes.map(({ t }) => t))).toEqual(
      expectedTimes,
    );
  });

  it('does not wait for a stalled upload', async () => {
    const { server, services, hiker } = await startSharing();
    server.setOutcome(() => 'stall');
    void hiker.standStill(60);
    await vi.waitUntil(() => server.stalledRequests.length > 0, WAIT_OPTIONS);
    server.setOutcome(() => 'accept');

    await raiseSos(services);

    expect(getActiveShare(services)?.sos).toMatchObject({ isActive: true, isAcknowledged: true });
  });

  it('stays unacknowledged with no signal', async () => {
    const { server, services } = await startSharing();
    server.setOutcome(() => 'drop');

    await raiseSos(services);

    expect(getActiveShare(services)?.sos).toMatchObject({ isActive: true, isAcknowledged: false });
  });

  it('is retried after 3 s, with the time that it waited', async () => {
    const { server, services, hiker } = await startSharing();
    server.setOutcome(() => 'drop');
    await raiseSos(services);
    server.setOutcome(() => 'accept');

    await hiker.standStill(3);

    expect(server.listBodies('sos')).toEqual([
      { isActive: true, sequence: 1, cause: 'button', delayS: 3 },
    ]);
  });

  it('goes first after a restart', async () => {
    const { server, services } = await startSharing();
    server.setOutcome(() => 'drop');
    await raiseSos(services);
    server.setOutcome(() => 'accept');

    await restartInBackground(services);

    expect(server.acceptedRequests[0]).toMatchObject({ action: 'sos', body: { isActive: true } });
  });

  it('is sent, with the position, when the phone can store nothing', async () => {
    const { server, services } = await startSharing();
    vi.spyOn(console, 'warn').mockReturnValue();
    services.database.executeScript('PRAGMA query_only = ON');

    await raiseSos(services);

    expect(server.acceptedRequests).toMatchObject([
      { action: 'sos' },
      { body: { fixes: [{ accuracyM: 5 }] } },
    ]);
  });

  it('shortens the fix interval to 15 s', async () => {
    const { server, services, hiker } = await startSharing();
    await raiseSos(services);
    server.acceptedRequests.length = 0;

    await hiker.standStill(60);

    expect(server.listBodies('fix').map(({ fixes }) => fixes.length)).toEqual([1, 1, 1, 1]);
  });

  it('is never sent once it has been canceled offline', async () => {
    const { server, services, hiker } = await startSharing();
    server.setOutcome(() => 'drop');
    await raiseSos(services);
    await cancelSos(services);
    server.setOutcome(() => 'accept');

    await hiker.standStill(60);

    expect(server.listBodies('sos')).toMatchObject([{ isActive: false, sequence: 2 }]);
  });

  it('offers a text with the coordinates, the link and the SOS wording', async () => {
    const { services } = await startSharing();
    const fix = { timeMs: 0, lat: 38.9, lon: -120.08, altM: null, accuracyM: 5 };

    await textSos(services, getActiveShare(services), fix);

    expect(services.sms.store.getState().sentMessages[0].body).toContain(
      `38.90000, -120.08000\n${SHARE_LINK}\n${SOS_DISCLAIMER}`,
    );
  });
});

describe('an unanswered check-in', () => {
  async function standStillWhileRecording(durationMin: number) {
    const sharing = await startSharing();
    await startHike(sharing.services);
    await emitMinuteFixes(sharing.services, durationMin);
    return sharing;
  }

  it('raises nothing during the countdown', async () => {
    const { server } = await standStillWhileRecording(21);

    expect(server.listBodies('sos')).toEqual([]);
  });

  it('raises SOS when the countdown ends', async () => {
    const { server } = await standStillWhileRecording(22);

    expect(server.listBodies('sos')).toMatchObject([{ isActive: true, cause: 'check_in' }]);
  });

  it('raises nothing at launch when the countdown ended while the app was killed', async () => {
    const { services } = await standStillWhileRecording(5);
    const relaunched = killProcess(services, 20 * MS_PER_MINUTE);

    startRecordingEngine(relaunched);

    expect(getActiveShare(relaunched)?.sos).toBeNull();
  });

  it('raises SOS when the restarted countdown ends, even over a second kill', async () => {
    const { services } = await standStillWhileRecording(5);
    const firstRelaunch = killProcess(services, 20 * MS_PER_MINUTE);
    startRecordingEngine(firstRelaunch);
    const secondRelaunch = killProcess(firstRelaunch, 2 * MS_PER_MINUTE);

    startRecordingEngine(secondRelaunch);

    expect(getActiveShare(secondRelaunch)?.sos).toMatchObject({
      isActive: true,
      cause: 'check_in',
    });
  });

  it('does not raise a canceled SOS again', async () => {
    const { services } = await standStillWhileRecording(22);
    await cancelSos(services);

    await emitMinuteFixes(services, 1);

    expect(getActiveShare(services)?.sos?.isActive).toBe(false);
  });

  it('has its SOS canceled by "I\'m OK"', async () => {
    const { server, services } = await standStillWhileRecording(22);

    await answerCheckIn(services);

    expect(server.listBodies('sos').at(-1)).toMatchObject({ isActive: false, sequence: 2 });
  });

  it('leaves the hiker\'s own SOS on after "I\'m OK"', async () => {
    const { services } = await standStillWhileRecording(5);
    await raiseSos(services);
    await emitMinuteFixes(services, 20);

    await answerCheckIn(services);

    expect(getActiveShare(services)?.sos?.isActive).toBe(true);
  });
});
