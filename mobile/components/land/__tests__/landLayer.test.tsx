import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';

import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { cacheEntitlement } from '../../../lib/billing/entitlementStore';
import { getCatalogVersionStore } from '../../../lib/catalog/catalogVersion';
import { getLandLayerStore } from '../../../lib/land/landLayerStore';
import { MapLayersSheet } from '../../layers/MapLayersSheet';
import { installProvider, provider, renderOnPro, TestMap } from './support/landFixtures';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/land/landProvider');

beforeEach(installProvider);

describe('the layer', () => {
  it('opens the Paywall on the free tier', async () => {
    await renderWithServices(<MapLayersSheet onClose={noop} />);

    await userEvent.press(screen.getByText('Land ownership'));

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/paywall',
      params: { feature: 'landOwnership' },
    });
  });

  it('keeps the chosen view after a restart', async () => {
    const services = await renderOnPro(<MapLayersSheet onClose={noop} />);
    await userEvent.press(screen.getByText('Public or private'));

    const store = getLandLayerStore(createTestServices(services));
    await store.hydration;

    expect(store.getState().colorBy).toBe('access');
  });

  it.each([
    ['pro', true],
    ['free', false],
  ])('after a change to the %s tier, is drawn: %s', async (tier, isExpected) => {
    const services = await renderOnPro(<TestMap />);
    await layOutMaps();

    await act(async () => {
      getCatalogVersionStore(services).setState({ version: { dataVersion: 'v1', credits: [] } });
      await cacheEntitlement(services, { tier, activeUntil: null });
    });

    const { sources } = services.mapView.store.getState().props.mapStyle;
    expect('land@server' in sources).toBe(isExpected);
  });

  it.each([
    ['No land data for this area', 13, async () => 'none'],
    ['No land data in gray areas', 13, async () => 'partial'],
    ['Loading land data…', 13, () => new Promise(noop)],
    ['Couldn’t load land data', 13, () => Promise.reject(new Error('no response'))],
    ['Zoom in to see land', 4, async () => 'full'],
  ])('shows the badge "%s"', async (expectedText, zoom, getCoverage) => {
    provider.getCoverage.mockImplementation(getCoverage);

    await renderOnPro(<TestMap zoom={zoom} />);
    await layOutMaps();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
