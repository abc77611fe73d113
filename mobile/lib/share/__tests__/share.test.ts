import { MS_PER_HOUR, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { describe, expect, it, vi } from 'vitest';

import { createProcess, RIDGE_COURSE } from '../../../__tests__/support/recordingPhone';
import { SHARE_LINK } from '../../../__tests__/support/shareServer';
import {
  emitMinuteFixes,
  restartInBackground,
  startSharing,
} from '../../../__tests__/support/sharingPhone';
import { ConnectionError } from '../../api/apiClient';
import { resetInstall } from '../../installId/resetInstall';
import { finishHike } from '../../recording/finishHike';
import { pauseHike } from '../../recording/pause';
import { startHike } from '../../recording/startHike';
import { listNewestFixes } from '../fixQueue';
import { textShareLink } from '../messages';
import { setReturnTime, startShare, stopShare } from '../shareActions';
import { getActiveShare, getShareStore } from '../shareStore';

describe('start', () => {
  it('needs a connection', async () => {
    const services = createProcess();

    await expect(
      startShare(services, { contactIds: [], expectedReturnAtMs: null }),
    ).rejects.toThrow(ConnectionError);
    expect(getActiveShare(services)).toBeNull();
  });

  it('sends the server no name or number of a contact', async () => {
    const { startRequests } = await startSharing();

    expect(JSON.stringify(startRequests)).not.toMatch(/maya|5550142/i);
  });

  it('texts the link to the chosen contacts', async () => {
    const { services } = await startSharing();

    await textShareLink(services);

    expect(services.sms.store.getState().sentMessages).toEqual([
      { phones: ['+15305550142'], body: expect.stringContaining(SHARE_LINK) },
    ]);
  });

  it('remembers that the link is unsent when the composer is canceled', async () => {
    const { services } = await startSharing();
    services.sms.store.setState({ outcome: 'canceled' });

    await textShareLink(services);

    expect(getActiveShare(services)?.isLinkSent).toBe(false);
  });

  it('copies the message on a phone that cannot text', async () => {
    const { services } = await startSharing();
    services.sms.store.setState({ outcome: 'unavailable' });
    vi.spyOn(console, 'warn').mockReturnValueOnce();

    await textShareLink(services);

    expect(services.system.store.getState().clipboardText).toContain(SHARE_LINK);
  });
});

describe('uploads', () => {
  it('sends one fix every 60 s, with no recording and no timers', async () => {
    const { server, hiker } = await startSharing();

    await hiker.standStill(180);

    expect(server.listBodies('fix').map(({ fixes }) => fixes.length)).toEqual([1, 1, 1]);
  });

  it('sends queued fixes newest first when the network returns', async () => {
    const { server, services } = await startSharing();
    server.setOutcome(() => 'drop');
    services.network.setOnline(false);
    const expectedTimes = await emitMinuteFixes(services, 150);
    server.setOutcome(() => 'accept');

    services.network.setOnline(true);

    await expect
      .poll(() => server.listBodies('fix').flatMap(({ fixes }) => fixes.map(({ t }) => t)), {
        timeout: 20_000,
      })
      .toEqual(expectedTimes);
  });

  it('sends the queue after a restart with no screen', async () => {
    const { server, services } = await startSharing();
    server.setOutcome(() => 'drop');
    await emitMinuteFixes(services, 3);
    server.setOutcome(() => 'accept');

    await restartInBackground(services);

    expect(server.listBodies('fix')[0].fixes).toHaveLength(3);
  });

  it.each(['internal_error', 'invalid_request'] as const)(
    'keeps the queue while every upload gets %s',
    async (code) => {
      const { server, services } = await startSharing();
      server.setOutcome(() => code);
      vi.spyOn(console, 'warn').mockReturnValueOnce();

      await emitMinuteFixes(services, 3);

      expect(listNewestFixes(services, 10)).toHaveLength(3);
    },
  );

  it('goes on after the clock is set back an hour', async () => {
    const { server, services } = await startSharing();
    services.clock.advanceTime(-MS_PER_HOUR);

    const [expectedTime] = await emitMinuteFixes(services, 1);

    expect(server.listBodies('fix')).toMatchObject([{ fixes: [{ t: expectedTime }] }]);
  });

  it('goes on as the owning install after the install ID and the entitlement are reset', async () => {
    const { server, services, hiker, startRequests } = await startSharing();
    await resetInstall(services);

    await hiker.standStill(60);

    expect(server.acceptedRequests).toMatchObject([
      { action: 'fix', installId: startRequests[0].installId },
    ]);
  });

  it('keeps location updates on when a recording finishes', async () => {
    const { services } = await startSharing();
    await startHike(services);

    await finishHike(services);

    expect(services.location.store.getState().areUpdatesStarted).toBe(true);
  });

  it('closes a share that the server has ended', async () => {
    const { server, services, hiker } = await startSharing();
    server.setOutcome(() => 'gone');

    await hiker.standStill(60);

    expect(getShareStore(services).getState()).toMatchObject({
      share: null,
      timedOutShare: { link: SHARE_LINK },
    });
  });
});

describe('status', () => {
  it('reports the battery', async () => {
    const { server, services, hiker } = await startSharing();
    services.battery.setStatus({ level: 0.15 });

    await hiker.standStill(60);

    expect(server.listBodies('fix')[0].status.battery).toEqual({ level: 0.15, isCharging: false });
  });

  it('reports a pause without waiting for the interval', async () => {
    const { server, services, hiker } = await startSharing();
    await startHike(services);
    await pauseHike(services);

    await hiker.standStill(1);

    expect(server.listBodies('fix')).toMatchObject([{ status: { isPaused: true } }]);
  });

  it('sends the followed trail once', async () => {
    const { server, services, hiker } = await startSharing();
    await startHike(services, RIDGE_COURSE);

    await hiker.walk(200);

    expect(server.listBodies('course')).toEqual([
      { course: { name: 'Ridge Trail', positions: RIDGE_COURSE.positions } },
    ]);
  });

  it('sends a new return time at once', async () => {
    const { server, services } = await startSharing();
    const expectedReturnAt = '2027-07-18T01:00:00.000Z';

    await setReturnTime(services, getActiveShare(services).id, Date.parse(expectedReturnAt));

    expect(server.listBodies('fix')).toMatchObject([{ status: { expectedReturnAt } }]);
  });

  it('schedules a reminder 15 minutes before the return time', async () => {
    const returnAtMs = Date.parse('2027-07-18T01:00:00Z');

    const { services } = await startSharing(returnAtMs);

    expect(services.notifications.store.getState().pending).toMatchObject([
      { deliverAtMs: returnAtMs - 15 * MS_PER_MINUTE },
    ]);
  });
});

describe('stop', () => {
  it('turns location updates off with no connection', async () => {
    const { server, services } = await startSharing();
    server.setOutcome(() => 'drop');

    await stopShare(services);

    expect(services.location.store.getState().areUpdatesStarted).toBe(false);
  });

  it('is sent after a restart, without the fixes that were queued', async () => {
    const { server, services } = await startSharing();
    server.setOutcome(() => 'drop');
    await emitMinuteFixes(services, 3);
    await stopShare(services);
    server.setOutcome(() => 'accept');

    const restarted = await restartInBackground(services);

    expect(server.acceptedRequests).toMatchObject([{ action: 'end' }]);
    expect(getShareStore(restarted).getState().pendingStops).toEqual([]);
  });
});
