import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createProcess,
  createRidgeHiker,
  startRecording,
} from '../../../__tests__/support/recordingPhone';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { type ActiveShare, getActiveShare, saveShareState } from '../../../lib/share/shareStore';
import { CheckInPromptHost } from '../../checkIn/CheckInPromptHost';
import { LiveShareScreen } from '../LiveShareScreen';
import { ShareBar, SosBar } from '../ShareBar';
import { StartShareSheet } from '../StartShareSheet';

jest.mock('expo-router', () => ({
  ...jest.requireActual<object>('../../../__tests__/support/routerMock'),
  usePathname: () => '/hikes',
}));

const SENT_SOS = {
  isActive: true,
  cause: 'button',
  sequence: 1,
  changedAtMs: 0,
  isAcknowledged: true,
} as const;

afterEach(() => void jest.useRealTimers());

/** A stored share on the free tier, as after a lapse. Its server cannot be reached. */
function storeShare(
  overrides: Partial<ActiveShare> = {},
  services: FakeServices = createProcess(),
) {
  const share: ActiveShare = {
    id: 'share',
    installId: 'install',
    link: 'https://lodgepole.test/watcher/token',
    contactIds: ['maya'],
    isLinkSent: true,
    expectedReturnAtMs: null,
    acknowledgedReturnAtMs: null,
    lastUploadAtMs: services.clock.getNowMs() - 12 * MS_PER_MINUTE,
    statusSequence: 0,
    lastQueuedFix: null,
    sos: null,
    ...overrides,
  };
  saveShareState(services, {
    share,
    contacts: [{ id: 'maya', name: 'Maya', phone: '+15305550142' }],
  });
  return services;
}

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

describe('before a share', () => {
  it('opens the Paywall on the free tier', async () => {
    await renderWithServices(<LiveShareScreen />);

    await pressButton('Share my location');

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/paywall',
      params: { feature: 'liveShare' },
    });
  });

  it('switches on a contact that was just added', async () => {
    await renderWithServices(<StartShareSheet onClose={jest.fn()} />);

    await pressButton(/Add a contact/);
    await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Maya');
    await fireEventAsync.changeText(screen.getByLabelText('Phone number'), '530 555 0142');
    await pressButton('Save contact');

    expect(screen.getByRole('switch', { name: 'Text Maya' })).toBeChecked();
  });

  it('offers a text with the coordinates when there is no connection', async () => {
    const services = createProcess();
    await (await createRidgeHiker(services)).setPosition({ lat: 38.9, lon: -120.08 });
    await renderWithServices(<StartShareSheet onClose={jest.fn()} />, services);
    await pressButton('Start and text the link');

    await pressButton('Text my coordinates');

    expect(screen.getByText('Starting needs a connection')).toBeOnTheScreen();
    expect(services.sms.store.getState().sentMessages[0].body).toContain('38.90000, -120.08000');
  });
});

describe('during a share', () => {
  it('shows the last upload time and the SOS wording', async () => {
    await renderWithServices(<LiveShareScreen />, storeShare());

    expect(screen.getByText('No signal · Last sent 12 min ago')).toBeOnTheScreen();
    expect(screen.getByText(SOS_DISCLAIMER)).toBeOnTheScreen();
  });

  it.each([
    [1900, false],
    [2000, true],
  ])('after a hold of %d ms, SOS is raised: %s', async (durationMs, isRaised) => {
    const services = await renderWithServices(<LiveShareScreen />, storeShare());
    const button = screen.getByRole('button', { name: 'SOS. Hold for 2 seconds' });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    await fireEventAsync(button, 'pressIn');
    await act(() => jest.advanceTimersByTimeAsync(durationMs));

    expect(getActiveShare(services)?.sos?.isActive ?? false).toBe(isRaised);
  });

  it('raises no SOS after an early release', async () => {
    const services = await renderWithServices(<LiveShareScreen />, storeShare());
    const button = screen.getByRole('button', { name: 'SOS. Hold for 2 seconds' });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    await fireEventAsync(button, 'pressIn');
    await fireEventAsync(button, 'pressOut');
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(getActiveShare(services)?.sos).toBeNull();
  });

  it('lets a screen reader raise SOS without a hold', async () => {
    await renderWithServices(<LiveShareScreen />, storeShare());

    await fireEventAsync(screen.getByRole('button', { name: /^SOS/ }), 'accessibilityAction');
    await pressButton('Send SOS');

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it('says that contacts may not have the link open once SOS is sent', async () => {
    await renderWithServices(<LiveShareScreen />, storeShare({ sos: SENT_SOS }));

    expect(screen.getByText('SOS sent')).toBeOnTheScreen();
    expect(screen.getByText('Your contacts may not have the link open.')).toBeOnTheScreen();
  });

  it('shows an active SOS above the tabs', async () => {
    await renderWithServices(<SosBar />, storeShare({ sos: SENT_SOS }));

    expect(screen.getByText('SOS sent')).toBeOnTheScreen();
  });

  it('says that a stop is still queued', async () => {
    await renderWithServices(<LiveShareScreen />, storeShare());

    await pressButton('Stop');
    await pressButton('Stop sharing');

    expect(screen.getByText('Stopped, but your link doesn’t show it yet')).toBeOnTheScreen();
  });

  it('says that a new return time is still queued', async () => {
    await renderWithServices(<LiveShareScreen />, storeShare());

    await pressButton(/Set a return time/);
    await pressButton('Save');

    expect(screen.getByText('Your link doesn’t show this change yet')).toBeOnTheScreen();
  });

  it("opens the card from the Recorder's bar", async () => {
    await renderWithServices(<ShareBar />, storeShare());

    await pressButton(/Live share/);

    expect(router.navigate).toHaveBeenCalledWith('/share');
  });

  it("makes a missed check-in's SOS the hiker's own when they need help", async () => {
    const { services } = await startRecording();
    storeShare({}, services);
    services.clock.advanceTime(22 * MS_PER_MINUTE);
    await renderWithServices(<CheckInPromptHost />, services);

    await pressButton('I need help. Keep SOS on');

    expect(screen.queryByText('Are you OK?')).not.toBeOnTheScreen();
    expect(getActiveShare(services)?.sos).toMatchObject({ isActive: true, cause: 'button' });
  });

  it('tells a check-in with no signal that SOS will be sent when signal returns', async () => {
    const { services } = await startRecording();
    storeShare({}, services);
    services.clock.advanceTime(20 * MS_PER_MINUTE);

    await renderWithServices(<CheckInPromptHost />, services);

    expect(screen.getByText(/SOS will be sent when signal returns/)).toBeOnTheScreen();
  });
});
