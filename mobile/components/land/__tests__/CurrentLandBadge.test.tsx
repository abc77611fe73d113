import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { toPoint } from '@lodgepole/core/land/__tests__/testCells';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import { startRecording } from '../../../__tests__/support/recordingPhone';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { cacheEntitlement } from '../../../lib/billing/entitlementStore';
import { CurrentLandBadge } from '../CurrentLandBadge';
import { installProvider, renderOnPro, TestMap } from './support/landFixtures';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/land/landProvider');

function buildFix(eastM: number) {
  return { ...toPoint(eastM), accuracyM: 10, altM: null, timeMs: Date.now() };
}

beforeEach(installProvider);

describe('the current land', () => {
  it.each([
    [500, 'You’re on Forest Service land'],
    [940, 'Private land 200 ft away'],
    [1250, 'You’re on private land'],
    [2000, 'No public record: may be private'],
    [3005, 'Near a boundary'],
    [4500, 'Access unknown'],
  ])('at %i m east reads "%s"', async (eastM, expectedText) => {
    await renderOnPro(
      <CurrentLandBadge fix={{ ...toPoint(eastM), accuracyM: 10 }} onPress={noop} />,
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('gives the age of an old fix', async () => {
    await renderOnPro(
      <CurrentLandBadge fix={{ ...toPoint(500), accuracyM: 10, timeMs: 0 }} onPress={noop} />,
    );

    expect(await screen.findByText(/^Last GPS fix/)).toBeOnTheScreen();
  });
});

describe('the current land badge on a map', () => {
  const BADGE_TEXT = 'You’re on Forest Service land';

  async function renderMapWithHiker(services: FakeServices) {
    await cacheEntitlement(services, { tier: 'pro', activeUntil: null });
    await renderWithServices(<TestMap userLocation={buildFix(500)} />, services);
    await layOutMaps();
    await screen.findByText(BADGE_TEXT);
  }

  async function panAwayFromHiker({ mapView }: FakeServices) {
    const camera = { center: toPoint(15_000), zoom: 13, bearingDeg: 0 };
    await act(async () => mapView.store.getState().props?.onCameraIdle(camera));
  }

  it('hides when the hiker is out of view', async () => {
    const services = createTestServices();
    await renderMapWithHiker(services);

    await panAwayFromHiker(services);

    expect(screen.queryByText(BADGE_TEXT)).toBeNull();
  });

  it('stays during a hike when the hiker is out of view', async () => {
    const { services } = await startRecording();
    await renderMapWithHiker(services);

    await panAwayFromHiker(services);

    expect(screen.getByText(BADGE_TEXT)).toBeOnTheScreen();
  });

  it('says that the warnings are off when the tier lapses during a hike', async () => {
    const { services } = await startRecording();
    await renderOnPro(<CurrentLandBadge fix={buildFix(500)} onPress={noop} />, services);
    await act(() => services.location.emitFixes([buildFix(500)]));

    await act(() => cacheEntitlement(services, { tier: 'free', activeUntil: null }));

    expect(screen.getByText('Private land warnings are off')).toBeOnTheScreen();
  });
});
