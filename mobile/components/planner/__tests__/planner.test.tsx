import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { ApiError } from '@lodgepole/core/api/errors';
import { changeDraft } from '@lodgepole/core/routes/draft';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { buildTrail } from '../../../__tests__/support/catalogFixtures';
import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { buildRouteResponse, ROUTE_REQUEST } from '../../../__tests__/support/routingFixtures';
import { requestApi } from '../../../lib/api/apiClient';
import { cacheEntitlement } from '../../../lib/billing/entitlementStore';
import { buildTrailGpxPath } from '../../../lib/gpx/gpxPaths';
import { getDraftStore, updateDraft } from '../../../lib/planner/draftStore';
import { buildUnsavedRoute } from '../../../lib/planner/saveDraft';
import { SendToWatchRow } from '../../watch/SendToWatchRow';
import { PlanRouteRow } from '../PlannerRows';
import { NewRouteScreen } from '../PlannerScreens';
import { RoutePlanner } from '../RoutePlanner';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/api/apiClient');

const WATCH_ROW = <SendToWatchRow buildPath={() => buildTrailGpxPath(buildTrail())} />;

const postRoute = jest.fn<() => Promise<unknown>>();

beforeEach(() => {
  postRoute.mockReset().mockResolvedValue(buildRouteResponse());
  jest
    .mocked(requestApi)
    .mockImplementation((_services, { path }) =>
      path === '/routes' ? postRoute() : new Promise(noop),
    );
});

async function renderWithDraft(element: ReactElement = <NewRouteScreen />) {
  const services = createTestServices();
  await cacheEntitlement(services, { tier: 'pro', activeUntil: null });
  await getDraftStore(services).hydration;
  updateDraft(services, null, (draft) => changeDraft(draft, ROUTE_REQUEST));
  return renderWithServices(element, services);
}

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

describe('the planner', () => {
  it('adds a stop on a map press', async () => {
    const { mapView } = await renderWithDraft();
    const layout = { height: 300 };
    await fireEventAsync(screen.getByTestId('planner-panel'), 'layout', {
      nativeEvent: { layout },
    });
    await layOutMaps();

    await act(async () => mapView.store.getState().props?.onPress({ x: 50, y: 200 }));

    expect(await screen.findByText('3 of 25 stops')).toBeOnTheScreen();
  });

  it('ignores a response that arrives after a newer one', async () => {
    let resolveFirstRequest: (response: unknown) => void = noop;
    postRoute.mockReturnValueOnce(new Promise((resolve) => (resolveFirstRequest = resolve)));
    await renderWithDraft();
    await pressButton('Out and back');
    await screen.findByLabelText('Distance: 2.0 mi');

    await act(async () => resolveFirstRequest(buildRouteResponse({ distanceM: 1609 })));

    expect(screen.getByLabelText('Distance: 2.0 mi')).toBeOnTheScreen();
  });

  it('disables Save while the figures are those of earlier stops', async () => {
    await renderWithDraft();
    await screen.findByLabelText('Distance: 2.0 mi');
    postRoute.mockReturnValue(new Promise(noop));

    await pressButton('Reverse');

    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  it('names a leg with no connection', async () => {
    const problems = [{ kind: 'leg_disconnected', legIndex: 0 }];
    const failure = { problems, stops: ROUTE_REQUEST.stops, segments: [] };
    postRoute.mockRejectedValue(new ApiError('unprocessable', 'no path', failure));

    await renderWithDraft();

    expect(await screen.findByText('No trail connects stops 1 and 2')).toBeOnTheScreen();
  });

  it('restores a saved route on Discard changes', async () => {
    const savedRoute = { ...buildUnsavedRoute(ROUTE_REQUEST, buildRouteResponse()), id: 'saved' };
    await renderWithDraft(<RoutePlanner savedRoute={savedRoute} />);
    await pressButton('Out and back');
    await pressButton('Details');

    await pressButton('Discard changes');

    expect(screen.getByText('2 of 25 stops')).toBeOnTheScreen();
  });

  it('shows the land warning', async () => {
    await renderWithDraft();

    expect(await screen.findByText(/^Crosses .* no public record$/)).toBeOnTheScreen();
  });

  it('asks for a connection after an offline edit', async () => {
    const { network } = await renderWithDraft();
    postRoute.mockRejectedValue(new Error('no response'));
    await act(async () => network.setOnline(false));

    await pressButton('Reverse');

    expect(await screen.findByText('Planning needs a connection')).toBeOnTheScreen();
  });
});

it('remembers the chosen watch', async () => {
  const { sharing } = await renderWithDraft(WATCH_ROW);
  await pressButton(/^Send to watch/);
  await pressButton(/Garmin Connect/);
  await pressButton('Close');

  await pressButton(/^Send to watch/);
  await pressButton('Share file');

  expect(sharing.sharedFiles).toMatchObject([{ fileName: 'Summit-Trail.fit' }]);
});

it.each([
  ['routePlanner', <PlanRouteRow />],
  ['sendToWatch', WATCH_ROW],
])('opens the Paywall for %s on the free tier', async (feature, row) => {
  await renderWithServices(row);

  await fireEventAsync.press(screen.getByRole('button'));

  expect(router.push).toHaveBeenLastCalledWith({ pathname: '/paywall', params: { feature } });
});
