import { jest } from '@jest/globals';
import {
  buildCells,
  buildParcel,
  FOREST,
  RANCH,
  toPoint,
} from '@lodgepole/core/land/__tests__/testCells';
import type { Fix } from '@lodgepole/core/track/fix';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { type ReactElement, useRef } from 'react';

import { renderWithServices } from '../../../../__tests__/support/renderWithServices';
import { cacheEntitlement } from '../../../../lib/billing/entitlementStore';
import { getLandLayerStore } from '../../../../lib/land/landLayerStore';
import { getLandProvider } from '../../../../lib/land/landProvider';
import { useMapInspector } from '../../../../lib/layers/useMapInspector';
import { requestPermission } from '../../../../lib/permissions/usePermission';
import { LayeredMap } from '../../../layers/LayeredMap';

const CELLS = buildCells([
  [0, 1000, FOREST],
  [1000, 1500, RANCH],
  [1500, 3000, null],
  [3000, 4000, FOREST],
  [4000, 5000, buildParcel({ id: 'trust', ownerClass: 'state', access: 'unknown' })],
]);

export const provider = {
  readCells: async () => CELLS,
  lookUpPoint: jest.fn(),
  listTrailStretches: jest.fn(),
  getCoverage: jest.fn(),
};

export async function renderOnPro(element: ReactElement, services = createTestServices()) {
  await cacheEntitlement(services, { tier: 'pro', activeUntil: null });
  await requestPermission(services.location.foregroundPermission);
  await getLandLayerStore(services).hydration;
  getLandLayerStore(services).setState({ isOn: true });
  return renderWithServices(element, services);
}

export function TestMap({
  zoom = 13,
  userLocation = null,
}: {
  zoom?: number;
  userLocation?: Fix | null;
}) {
  return (
    <LayeredMap
      ref={useRef(null)}
      inspector={useMapInspector()}
      userLocation={userLocation}
      initialCamera={{ center: toPoint(500), zoom }}
    />
  );
}

/** The test file must mock `landProvider`. */
export function installProvider() {
  jest.mocked(getLandProvider).mockReturnValue(provider);
  provider.getCoverage.mockResolvedValue('full');
}
