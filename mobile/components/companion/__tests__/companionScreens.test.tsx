import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';

import {
  MUSHROOM_RESULT,
  PHOTO,
  UNAVAILABLE_RESPONSE,
  unlockAiTier,
} from '../../../__tests__/support/aiFixtures';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { cacheEntitlement } from '../../../lib/billing/entitlementStore';
import { PeaksScreen } from '../../peaks/PeaksScreen';
import { TripPlanScreen } from '../../tripPlan/TripPlanScreen';
import { CompanionScreen } from '../CompanionScreen';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));

const request = jest.spyOn(axios, 'request');
let services: FakeServices;

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function takeIdentifyPhoto() {
  await renderWithServices(<CompanionScreen />, services);
  await pressButton('Identify');
  await pressButton('Take a photo');
}

beforeEach(async () => {
  request.mockReset().mockResolvedValue(UNAVAILABLE_RESPONSE);
  services = createTestServices();
  services.camera.queuedPhotos.push(PHOTO);
  await unlockAiTier(services);
});

describe('Companion', () => {
  it('is locked on the free tier', async () => {
    await renderWithServices(<CompanionScreen />);

    expect(screen.getByRole('button', { name: 'Unlock with Pro + AI' })).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    services.network.setOnline(false);

    await renderWithServices(<CompanionScreen />, services);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hold to ask' })).toBeDisabled();
  });

  it('shows the warning when the response has none', async () => {
    request.mockResolvedValue({ status: 200, data: { ...MUSHROOM_RESULT, warning: '' } });

    await takeIdentifyPhoto();

    expect(await screen.findByText('Never eat or handle based on this app.')).toBeOnTheScreen();
  });

  it('keeps the finds after the tier lapses', async () => {
    request.mockResolvedValue({ status: 200, data: MUSHROOM_RESULT });
    await takeIdentifyPhoto();
    await screen.findByTestId('find-row');

    await act(() => cacheEntitlement(services, { tier: 'free', activeUntil: null }));

    expect(await screen.findByRole('button', { name: 'Unlock with Pro + AI' })).toBeOnTheScreen();
    expect(screen.getByTestId('find-row')).toBeOnTheScreen();
  });

  it('explains a denied camera', async () => {
    services.camera.permission.setState('denied');

    await takeIdentifyPhoto();

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('explains a denied microphone', async () => {
    services.dictation.permission.setState('denied');
    await renderWithServices(<CompanionScreen />, services);

    await fireEventAsync(screen.getByRole('button', { name: 'Hold to ask' }), 'pressIn');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  it('says that a refused answer is unavailable', async () => {
    await renderWithServices(<CompanionScreen />, services);

    await pressButton('Any alerts?');

    expect(await screen.findByText('The answer is unavailable')).toBeOnTheScreen();
  });

  it('says that the answer is unavailable after a timeout while online', async () => {
    request.mockRejectedValue(new Error('timeout exceeded'));
    await renderWithServices(<CompanionScreen />, services);

    await pressButton('Any alerts?');

    expect(await screen.findByText('The answer is unavailable')).toBeOnTheScreen();
  });
});

describe('Peaks', () => {
  it('uses the direction that the hiker gives when there is no compass', async () => {
    const peak = {
      id: '1',
      name: 'Half Dome',
      bearingDeg: 80,
      verticalAngleDeg: 6,
      distanceM: 4000,
      elevationM: 2694,
    };
    request.mockResolvedValue({ status: 200, data: { peaks: [peak], elevationCoverage: 'full' } });
    services.compass.store.setState({ hasCompass: false });
    services.location.foregroundPermission.setState('granted');
    await services.location.emitFixes([
      { lat: 37.73, lon: -119.57, timeMs: 0, altM: null, accuracyM: 5 },
    ]);
    await renderWithServices(<PeaksScreen />, services);

    await pressButton('Take a photo');
    await pressButton('East');

    expect(await screen.findByText('Half Dome')).toBeOnTheScreen();
  });
});

describe('Trip plan', () => {
  it('asks for a region before planning', async () => {
    await renderWithServices(<TripPlanScreen />, services);

    await pressButton('Plan my trip');

    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });
});
