import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { screen, userEvent } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { buildSnapshot } from '../../../__tests__/support/alertFixtures';
import { buildTrail } from '../../../__tests__/support/catalogFixtures';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { fetchSnapshot } from '../../../lib/alerts/fetchSnapshot';
import { useHasFeature } from '../../../lib/billing/useTier';
import { MapLayersSheet } from '../../layers/MapLayersSheet';
import { AlertScreen } from '../AlertScreen';
import { AlertsSection } from '../AlertsSection';
import { RouteAlerts } from '../RouteAlerts';
import { TrailAlerts } from '../TrailAlerts';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/alerts/fetchSnapshot');
jest.mock('../../../lib/billing/useTier');

async function renderWithLocation(element: ReactElement) {
  const services = createTestServices();
  services.location.foregroundPermission.setState('granted');
  await services.location.emitFixes([{ lat: 39, lon: -120, timeMs: 0, altM: null, accuracyM: 5 }]);
  return renderWithServices(element, services);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useHasFeature).mockReturnValue(true);
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'nws-1' });
  jest.mocked(fetchSnapshot).mockResolvedValue(buildSnapshot());
});

describe('the Alerts section', () => {
  it('opens an alert', async () => {
    await renderWithLocation(<AlertsSection />);

    await userEvent.press(await screen.findByText('Red Flag Warning'));

    expect(router.push).toHaveBeenCalledWith('/alerts/nws-1');
  });

  it('reads "No alerts" when every feed is current and empty', async () => {
    jest.mocked(fetchSnapshot).mockResolvedValue(buildSnapshot({ alerts: [] }));

    await renderWithLocation(<AlertsSection />);

    expect(await screen.findByText('No alerts near you')).toBeOnTheScreen();
  });

  it('reads "Couldn’t check" instead of "No alerts" when the feeds are stale', async () => {
    jest
      .mocked(fetchSnapshot)
      .mockResolvedValue(buildSnapshot({ alerts: [], serverTime: '2027-07-18T16:00:00.000Z' }));

    await renderWithLocation(<AlertsSection />);

    expect(await screen.findByText('Couldn’t check for alerts')).toBeOnTheScreen();
    expect(screen.queryByText(/No alerts/)).toBeNull();
  });

  it('asks for the location without permission', async () => {
    await renderWithServices(<AlertsSection />);

    expect(await screen.findByText('Alerts near you need your location')).toBeOnTheScreen();
  });

  it('makes no request on the free tier', async () => {
    jest.mocked(useHasFeature).mockReturnValue(false);

    await renderWithLocation(<AlertsSection />);

    expect(fetchSnapshot).not.toHaveBeenCalled();
  });
});

describe('the alert screen', () => {
  it.each(['No campfires.', 'Gusts up to 45 mph.', 'NWS · Issued 2 h ago'])(
    'shows "%s"',
    async (text) => {
      await renderWithLocation(<AlertScreen />);

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('says that an unlisted alert is no longer current', async () => {
    jest.mocked(fetchSnapshot).mockResolvedValue(buildSnapshot({ alerts: [] }));

    await renderWithServices(<AlertScreen />);

    expect(await screen.findByText('This alert is no longer current')).toBeOnTheScreen();
  });
});

it('warns of an alert on a trail', async () => {
  await renderWithServices(<TrailAlerts trail={buildTrail()} />);

  expect(await screen.findByText(/^On this trail/)).toBeOnTheScreen();
});

it('warns of an alert on a saved route', async () => {
  const positions = [
    [-120.15, 39],
    [-120, 39],
  ];

  await renderWithServices(<RouteAlerts positions={positions} />);

  expect(await screen.findByText(/^On this route/)).toBeOnTheScreen();
});

it('shows the legend of a layer that is turned on', async () => {
  await renderWithServices(<MapLayersSheet onClose={jest.fn()} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Wildfires' }));

  expect(screen.getByText('Active fire')).toBeOnTheScreen();
});
