import { describe, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';

import { buildTrail } from '../../../__tests__/support/catalogFixtures';
import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { requestPermission } from '../../../lib/permissions/usePermission';
import { loadTrail } from '../../../lib/trails/trailRepository';
import { TrailDetailScreen } from '../TrailDetailScreen';
import { TrailMapScreen } from '../TrailMapScreen';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/trails/trailRepository');
jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'summit' });

async function renderScreen(element = <TrailDetailScreen />) {
  const services = createTestServices();
  await requestPermission(services.location.foregroundPermission);
  return renderWithServices(element, services);
}

async function renderTrail(overrides = {}, element = <TrailDetailScreen />) {
  jest.mocked(loadTrail).mockResolvedValue(buildTrail(overrides));
  const services = await renderScreen(element);
  await screen.findByText('Summit Trail');
  return services;
}

function incrementProfile() {
  return fireEventAsync(screen.getByLabelText('Elevation profile'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('the figures', () => {
  it.each([
    [{ routeType: 'out_and_back' }, 'Round trip: 6.2 mi'],
    [{ routeType: 'point_to_point' }, 'One way: 6.2 mi'],
    [{ lengthM: 352_000 }, 'Typical time: 90 h'],
    [{ gainM: null, elevationProfile: [] }, 'Elevation gain: Unknown'],
  ])('of a trail with %j include "%s"', async (overrides, label) => {
    await renderTrail(overrides);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('name the approach that they include', async () => {
    await renderTrail({ viaNames: ['Creek Trail'] });

    expect(screen.getByText(/^Via Creek Trail/)).toBeOnTheScreen();
  });

  it('carry a warning where there is no trailhead', async () => {
    await renderTrail({ trailhead: null });

    expect(screen.getByText('Figures cover this trail alone')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  it('open the maps app at the trailhead', async () => {
    const services = await renderTrail();

    await userEvent.press(screen.getByText('Directions to the trailhead'));

    expect(services.system.store.getState().openedUrls).toEqual([
      expect.stringContaining('39.000000,-120.000000'),
    ]);
  });

  it('are not offered without a trailhead', async () => {
    await renderTrail({ trailhead: null });

    expect(screen.queryByText('Directions to the trailhead')).toBeNull();
  });
});

describe('a screen reader step on the profile', () => {
  it('reads out distance, elevation and grade', async () => {
    await renderTrail();

    await incrementProfile();

    expect(screen.getByLabelText('Elevation profile')).toHaveAccessibilityValue({
      text: 'At 0.3 mi · 6,890 ft · 20% uphill',
    });
  });

  it('marks the position on the full map', async () => {
    const services = await renderTrail({}, <TrailMapScreen />);
    await layOutMaps();

    await incrementProfile();

    const { overlays } = services.mapView.store.getState().props;
    expect(overlays.at(-1).data.geometry.coordinates).toEqual([-120, expect.closeTo(39.0045, 5)]);
  });
});

describe('without a trail', () => {
  it('shows a skeleton while it loads', async () => {
    jest.mocked(loadTrail).mockReturnValue(new Promise(noop));

    await renderScreen();

    expect(screen.getByLabelText('Loading trail')).toBeOnTheScreen();
  });

  it('says when the catalog does not have it', async () => {
    jest.mocked(loadTrail).mockResolvedValue(null);

    await renderScreen();

    expect(await screen.findByText('Trail not found')).toBeOnTheScreen();
  });

  it('loads it on Try again after a failure', async () => {
    jest
      .mocked(loadTrail)
      .mockRejectedValueOnce(new Error('timeout'))
      .mockResolvedValue(buildTrail());
    await renderScreen();

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Summit Trail')).toBeOnTheScreen();
  });
});
