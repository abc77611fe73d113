import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import {
  buildParcel,
  FOREST,
  RANCH,
  toPoint,
  WATERSHED,
} from '@lodgepole/core/land/__tests__/testCells';
import { screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { LandCard } from '../LandCard';
import { installProvider, provider, renderOnPro } from './support/landFixtures';

jest.mock('expo-router', () => jest.requireActual('../../../__tests__/support/routerMock'));
jest.mock('../../../lib/land/landProvider');

const NO_RECORD = {
  status: 'no_record',
  parcel: null,
  designations: [],
  boundaryDistanceM: 125,
  outline: null,
};
const LAND_CARD = (
  <LandCard
    selection={{ layer: 'land', coordinate: toPoint(500), trailId: null }}
    bottomInset={0}
    onClose={noop}
    onHeightChange={noop}
  />
);

beforeEach(installProvider);

describe('the card', () => {
  it.each([
    ['Open to the public', FOREST],
    ['Generally open', buildParcel({ isAccessInferred: true })],
    ['Closed to the public', WATERSHED],
    ['Private property', RANCH],
    ['Test data, 2026. Boundaries are approximate.', FOREST],
  ])('says "%s"', async (expectedText, parcel) => {
    provider.lookUpPoint.mockResolvedValue({ ...NO_RECORD, status: 'parcel', parcel });

    await renderOnPro(LAND_CARD);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['no_record', 'No public record: may be private'],
    ['no_data', 'No land data for this area'],
  ])('describes the status %s as "%s"', async (status, expectedText) => {
    provider.lookUpPoint.mockResolvedValue({ ...NO_RECORD, status });

    await renderOnPro(LAND_CARD);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names the wilderness in its heading', async () => {
    const designations = [{ kind: 'wilderness', name: 'Storm Wilderness', manager: 'USFS' }];
    provider.lookUpPoint.mockResolvedValue({
      ...NO_RECORD,
      status: 'parcel',
      parcel: FOREST,
      designations,
    });

    await renderOnPro(LAND_CARD);

    expect(await screen.findByText('In Storm Wilderness')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    provider.lookUpPoint
      .mockResolvedValue(NO_RECORD)
      .mockRejectedValueOnce(new Error('no response'));
    await renderOnPro(LAND_CARD);

    await userEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByLabelText('To the boundary: 410 ft')).toBeOnTheScreen();
  });
});
