import { MS_PER_DAY } from '@lodgepole/core/units/time';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { describe, expect, it, vi } from 'vitest';

import { createServerBilling } from '../../../adapters/billing';
import { CHECKOUT_TIMEOUT_MS, purchaseTier, restorePurchase } from '../checkout';
import {
  cacheEntitlement,
  getCurrentTier,
  isFeatureUnlocked,
  refreshEntitlement,
} from '../entitlementStore';

const FREE = { tier: 'free', activeUntil: null };
const PRO = { tier: 'pro', activeUntil: null };

async function createProServices(entitlement = PRO) {
  const services = createTestServices();
  await cacheEntitlement(services, entitlement);
  return services;
}

function deferNextCall(billing, methodName) {
  return new Promise((onCall) =>
    vi
      .spyOn(billing, methodName)
      .mockImplementationOnce(() => new Promise((resolve) => onCall({ resolve }))),
  );
}

describe('cached entitlement', () => {
  it.each([
    [7, 'pro'],
    [8, 'free'],
  ])('after %d days offline gives tier %s', async (dayCount, expectedTier) => {
    const services = await createProServices();

    services.clock.advanceTime(dayCount * MS_PER_DAY);

    expect(getCurrentTier(services)).toBe(expectedTier);
  });

  it('ends at activeUntil', async () => {
    const services = await createProServices({ tier: 'pro', activeUntil: '2027-07-18T00:00:00Z' });

    services.clock.advanceTime(MS_PER_DAY);

    expect(getCurrentTier(services)).toBe('free');
  });

  it('survives a restart', async () => {
    const restartedServices = createTestServices(await createProServices());

    expect(await isFeatureUnlocked(restartedServices, 'landOwnership')).toBe(true);
  });

  it('stays when billing is unreachable', async () => {
    const services = await createProServices();

    await refreshEntitlement(services);

    expect(getCurrentTier(services)).toBe('pro');
  });

  it('is not replaced by a refresh that started before the purchase', async () => {
    const services = createTestServices();
    const call = deferNextCall(services.billing, 'getEntitlement');
    const refresh = refreshEntitlement(services);
    const request = await call;
    await cacheEntitlement(services, PRO);

    request.resolve(FREE);
    await refresh;

    expect(getCurrentTier(services)).toBe('pro');
  });
});

describe('checkout', () => {
  it('leaves the tier unchanged when the store refuses', async () => {
    const services = await createProServices();
    services.billing.store.setState({ outcome: 'refusal' });

    const outcome = await purchaseTier(services, 'pro_ai');

    expect([outcome, getCurrentTier(services)]).toEqual(['refused', 'pro']);
  });

  it('times out when the store does not answer', async () => {
    const services = createTestServices();
    services.billing.store.setState({ outcome: 'timeout' });
    const outcome = purchaseTier(services, 'pro');

    services.clock.advanceTime(CHECKOUT_TIMEOUT_MS);

    expect(await outcome).toBe('timeout');
  });

  it('applies a purchase that completes after the timeout', async () => {
    const services = createTestServices();
    const call = deferNextCall(services.billing, 'purchase');
    void purchaseTier(services, 'pro');
    services.clock.advanceTime(CHECKOUT_TIMEOUT_MS);

    (await call).resolve({ status: 'purchased', entitlement: PRO });

    await expect.poll(() => getCurrentTier(services)).toBe('pro');
  });

  it('reports that a free install has nothing to restore', async () => {
    const services = createTestServices();
    vi.spyOn(services.billing, 'restore').mockResolvedValue(FREE);

    expect(await restorePurchase(services)).toBe('nothingToRestore');
  });

  it('never grants a tier through the production billing service', async () => {
    const fakes = createTestServices();
    const services = { ...fakes, billing: createServerBilling(fakes) };

    const outcome = await purchaseTier(services, 'pro');

    expect([outcome, getCurrentTier(services)]).toEqual(['unavailable', 'free']);
  });
});
