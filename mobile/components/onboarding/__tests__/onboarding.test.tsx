import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { getSettingsStore } from '../../../lib/settings/settingsStore';
import { DisclaimerScreen } from '../DisclaimerScreen';
import { FitnessPermissionsScreen } from '../FitnessPermissionsScreen';
import { IntroScreen } from '../IntroScreen';
import { LocationPermissionScreen } from '../LocationPermissionScreen';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const PAGE_WIDTH = 390;

beforeEach(() => void jest.mocked(router.navigate).mockClear());

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function swipeToPage(pageIndex: number) {
  fireEvent.scroll(screen.getByTestId('intro-pager'), {
    nativeEvent: { contentOffset: { x: pageIndex * PAGE_WIDTH } },
  });
}

describe('IntroScreen', () => {
  it('moves the page indicator with a swipe', async () => {
    await renderWithServices(<IntroScreen />);

    swipeToPage(1);

    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('continues from the last card to the disclaimer', async () => {
    await renderWithServices(<IntroScreen />);
    swipeToPage(2);

    await pressButton('Continue');

    expect(router.navigate).toHaveBeenCalledWith('/onboarding/disclaimer');
  });
});

describe('DisclaimerScreen', () => {
  it.each([
    /not a navigation or safety device/,
    /AI output can be wrong/,
    /eat or handle anything/,
  ])('states %s', async (text) => {
    await renderWithServices(<DisclaimerScreen />);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('LocationPermissionScreen', () => {
  it('continues once location is granted', async () => {
    await renderWithServices(<LocationPermissionScreen />);

    await pressButton('Continue');

    expect(router.navigate).toHaveBeenCalledWith('/onboarding/fitness');
  });

  it.each(['denied', 'undetermined'] as const)(
    'links to settings when the request ends as %s',
    async (state) => {
      const services = createTestServices();
      services.location.foregroundPermission.request = async () => state;
      await renderWithServices(<LocationPermissionScreen />, services);
      await pressButton('Continue');

      await pressButton('Open settings');

      expect(services.system.store.getState().openedUrls).toEqual(['app-settings:']);
    },
  );

  it('removes the warning when the hiker returns from settings with location granted', async () => {
    const services = createTestServices();
    services.location.foregroundPermission.setState('denied');
    await renderWithServices(<LocationPermissionScreen />, services);
    await screen.findByText('Location is off');

    services.location.foregroundPermission.setState('granted');
    services.system.enterForeground();

    await waitFor(() => expect(screen.queryByText('Location is off')).not.toBeOnTheScreen());
  });
});

describe('FitnessPermissionsScreen', () => {
  it('completes onboarding with neither permission', async () => {
    const services = await renderWithServices(<FitnessPermissionsScreen />);

    await pressButton('Open the map');

    expect(getSettingsStore(services).getState().hasCompletedOnboarding).toBe(true);
  });

  it.each([
    ['Set up Motion', 'pedometer'],
    ['Set up Apple Health', 'health'],
  ] as const)('"%s" requests the %s permission', async (buttonName, serviceName) => {
    const services = await renderWithServices(<FitnessPermissionsScreen />);

    await pressButton(buttonName);

    expect(await services[serviceName].permission.getState()).toBe('granted');
  });

  it.each([
    ['pedometer', 'Off. Steps are estimated from distance.'],
    ['health', 'Off. Hikes still save in Lodgepole.'],
  ] as const)('explains a denied %s permission', async (serviceName, expectedText) => {
    const services = createTestServices();
    services[serviceName].permission.setState('denied');

    await renderWithServices(<FitnessPermissionsScreen />, services);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('omits health on a phone without a health store', async () => {
    const services = createTestServices();
    services.health.store.setState({ isAvailable: false });

    await renderWithServices(<FitnessPermissionsScreen />, services);

    await waitFor(() => expect(screen.queryByText('Apple Health')).not.toBeOnTheScreen());
  });
});
