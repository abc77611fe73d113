import { describe, expect, it, jest } from '@jest/globals';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import {
  createProcess,
  killProcess,
  RIDGE_COURSE,
  startRecording,
} from '../../../__tests__/support/recordingPhone';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { finishHike } from '../../../lib/recording/finishHike';
import { getRecordingStore, isHikeInProgress } from '../../../lib/recording/recordingStore';
import { startHike } from '../../../lib/recording/startHike';
import { useStartHike } from '../../../lib/recording/useStartHike';
import { CheckInPromptHost } from '../../checkIn/CheckInPromptHost';
import { SafetyScreen } from '../../safety/SafetyScreen';
import { Button } from '../../ui/Button';
import { HikeRecovery } from '../HikeRecovery';
import { RecorderScreen } from '../RecorderScreen';
import { RecordingBar } from '../RecordingBar';

jest.mock('expo-router', () => ({
  ...jest.requireActual<object>('../../../__tests__/support/routerMock'),
  usePathname: () => '/recorder',
}));

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

function RecorderWithStartButton() {
  const requestStart = useStartHike();
  return (
    <>
      <Button label="Start hike here" onPress={() => requestStart(RIDGE_COURSE)} />
      <RecorderScreen />
    </>
  );
}

describe('Recorder', () => {
  it('shows the distance and climb that are left on the course', async () => {
    const { services, hiker } = await startRecording(RIDGE_COURSE);
    await hiker.walk(165);

    await renderWithServices(<RecorderScreen />, services);

    expect(screen.getByText('3.0 mi to the finish')).toBeOnTheScreen();
    expect(screen.getByText('1,586 ft of climbing left')).toBeOnTheScreen();
  });

  it.each([
    [20, false],
    [60, true],
  ])('after a walk of %d m, the camera has moved: %s', async (distanceM, hasMoved) => {
    const { services, hiker } = await startRecording();
    await hiker.emitCurrentFix();
    await renderWithServices(<RecorderScreen />, services);
    await layOutMaps();
    const initialCamera = services.mapView.store.getState().camera;

    await act(() => hiker.walk(distanceM));

    expect(services.mapView.store.getState().camera !== initialCamera).toBe(hasMoved);
  });

  it('shows "Check-in paused" after Pause', async () => {
    await renderWithServices(<RecorderScreen />, (await startRecording()).services);

    await pressButton('Pause');

    expect(screen.getByText('Check-in paused')).toBeOnTheScreen();
  });

  it('keeps recording when Stop is not confirmed', async () => {
    const services = await renderWithServices(
      <RecorderScreen />,
      (await startRecording()).services,
    );

    await pressButton('Stop');
    await pressButton('Keep hiking');

    expect(isHikeInProgress(services)).toBe(true);
  });

  it('links to the settings when location is denied', async () => {
    const services = createProcess();
    services.location.foregroundPermission.setState('denied');
    await renderWithServices(<RecorderScreen />, services);

    await pressButton('Open settings');

    expect(services.system.store.getState().openedUrls).toEqual(['app-settings:']);
  });

  it('follows the chosen course once location is allowed', async () => {
    const services = createProcess();
    services.location.foregroundPermission.setState('denied');
    await renderWithServices(<RecorderWithStartButton />, services);
    await pressButton('Start hike here');
    services.location.foregroundPermission.setState('granted');
    await act(async () => services.system.enterForeground());

    await pressButton('Start hike');

    expect(getRecordingStore(services).getState().course).toBe(RIDGE_COURSE);
  });

  it('opens live share from the check-in sheet', async () => {
    await renderWithServices(<RecorderScreen />, (await startRecording()).services);
    await pressButton(/If you stop for/);

    await pressButton('Set up');

    expect(router.navigate).toHaveBeenLastCalledWith('/share');
  });

  it('opens from the bar above the tabs', async () => {
    await renderWithServices(<RecordingBar />, (await startRecording()).services);

    await pressButton(/Recording/);

    expect(router.navigate).toHaveBeenLastCalledWith('/recorder');
  });
});

describe('Recovery', () => {
  it('opens the summary of an interrupted hike on Finish', async () => {
    const { services, hikeId } = await startRecording();
    await renderWithServices(<HikeRecovery />, killProcess(services));

    await pressButton('Finish');

    expect(router.replace).toHaveBeenLastCalledWith(`/hikes/${hikeId}`);
  });

  it('leaves an earlier unsaved summary closed during a hike', async () => {
    const { services, hikeId } = await startRecording();
    await finishHike(services);
    await startHike(services);

    await renderWithServices(<HikeRecovery />, killProcess(services));

    expect(router.navigate).not.toHaveBeenCalledWith(`/hikes/${hikeId}`);
  });

  it('reopens an unsaved summary', async () => {
    const { services, hikeId } = await startRecording();
    await finishHike(services);

    await renderWithServices(<HikeRecovery />, killProcess(services));

    expect(router.navigate).toHaveBeenLastCalledWith(`/hikes/${hikeId}`);
  });
});

describe('Check-in prompt', () => {
  it.each([
    [20, '2:00'],
    [22, 'Nobody else has been told.'],
  ])('after %d minutes shows "%s"', async (durationMin, text) => {
    const services = await renderWithServices(
      <CheckInPromptHost />,
      (await startRecording()).services,
    );

    await act(async () => services.clock.advanceTime(durationMin * MS_PER_MINUTE));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('Safety', () => {
  it('copies the coordinates', async () => {
    const { services, hiker } = await startRecording();
    await hiker.emitCurrentFix();
    await renderWithServices(<SafetyScreen />, services);

    await pressButton('Copy coordinates');

    expect(services.system.store.getState().clipboardText).toBe('38.92000, -120.07000');
  });

  it('keeps the coordinates after a fix at (0, 0)', async () => {
    const { services, hiker } = await startRecording();
    await hiker.emitCurrentFix();
    await renderWithServices(<SafetyScreen />, services);

    await act(() => hiker.setPosition({ lat: 0, lon: 0 }));
    await pressButton('Copy coordinates');

    expect(services.system.store.getState().clipboardText).toBe('38.92000, -120.07000');
  });

  it('asks for notifications and offers a test alarm when check-in is turned on', async () => {
    const services = await renderWithServices(<SafetyScreen />);
    await fireEventAsync.press(screen.getByRole('switch'));

    await fireEventAsync.press(screen.getByRole('switch'));
    await pressButton('Test the alarm');

    expect(await services.notifications.permission.getState()).toBe('granted');
    expect(services.audio.store.getState().isAlarmPlaying).toBe(true);
  });
});
