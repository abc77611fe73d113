import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';

import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { CHECKOUT_TIMEOUT_MS } from '../../../lib/billing/checkout';
import { PaywallScreen } from '../PaywallScreen';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));

async function purchasePro(result: unknown) {
  const services = await renderWithServices(<PaywallScreen />);
  jest.spyOn(services.billing, 'purchase').mockResolvedValue(result);
  await userEvent.press(screen.getByRole('button', { name: 'Get Pro' }));
  return services;
}

beforeEach(() => {
  jest.mocked(useLocalSearchParams).mockReturnValue({ feature: 'landOwnership' });
});

it('names the feature that opened it', async () => {
  await renderWithServices(<PaywallScreen />);

  expect(screen.getByText('See whose land you’re on')).toBeOnTheScreen();
});

it('suggests Pro + AI for an AI feature', async () => {
  jest.mocked(useLocalSearchParams).mockReturnValue({ feature: 'companion' });

  await renderWithServices(<PaywallScreen />);

  expect(screen.getByRole('button', { name: 'Get Pro + AI' })).toBeOnTheScreen();
});

it.each([
  ['Waiting for the store…', new Promise(noop)],
  ['The purchase didn’t go through', { status: 'refused' }],
  ['Purchases are unavailable', { status: 'unavailable' }],
  [
    'You have Lodgepole Pro',
    { status: 'purchased', entitlement: { tier: 'pro', activeUntil: null } },
  ],
])('shows "%s" for that outcome of a purchase', async (expectedText, result) => {
  await purchasePro(result);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('reports a timeout when the store does not answer', async () => {
  const { clock } = await purchasePro(new Promise(noop));

  await act(async () => clock.advanceTime(CHECKOUT_TIMEOUT_MS));

  expect(await screen.findByText('The store took too long')).toBeOnTheScreen();
});
