import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { toPoint } from '@lodgepole/core/land/__tests__/testCells';
import { screen } from '@testing-library/react-native';

import { buildTrail } from '../../../__tests__/support/catalogFixtures';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { RouteLandSection, TrailLandSection } from '../LandSection';
import { installProvider, provider, renderOnPro } from './support/landFixtures';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/land/landProvider');

function buildRoute(distanceM: number) {
  const coordinates = [toPoint(100), toPoint(100 + distanceM)].map(({ lon, lat }) => [lon, lat]);
  return { id: 'route', stops: [], distanceM, geometry: { type: 'LineString', coordinates } };
}

beforeEach(installProvider);

describe('the land along a line', () => {
  it('is locked on the free tier', async () => {
    await renderWithServices(<TrailLandSection trail={buildTrail()} />);

    expect(screen.getByLabelText('Needs Pro')).toBeOnTheScreen();
  });

  it('says when it could not be checked', async () => {
    provider.listTrailStretches.mockRejectedValue(new Error('no response'));

    await renderOnPro(<TrailLandSection trail={buildTrail()} />);

    expect(await screen.findByText('Couldn’t check the land')).toBeOnTheScreen();
  });

  it.each([
    [800, 'Stays on land that is generally open'],
    [3500, 'Crosses 0.3 mi of private land'],
    [3500, 'Crosses 0.9 mi of land with no public record'],
    [3500, 'Private property · after 0.6 mi'],
    [500_000, 'This route is too long to check'],
  ])('for a route of %i m says "%s"', async (distanceM, expectedText) => {
    await renderOnPro(<RouteLandSection route={buildRoute(distanceM)} />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
