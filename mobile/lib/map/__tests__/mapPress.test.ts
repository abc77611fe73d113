import { expect, it } from 'vitest';

import { findPressedFeatures } from '../mapPress';

const POINT = { x: 100, y: 100 };
const CONTENT = {
  mapStyle: { layers: [{ id: 'trail@server' }] },
  overlays: [{ id: 'stops', layers: [{ id: 'stop-circle' }] }],
};

/** `distance` is in points from the press. */
function createView(features: { id: string; layerId: string; distance: number }[]) {
  return {
    queryFeatures: async (_point, radius, layerIds) =>
      features.filter(({ layerId, distance }) => layerIds.includes(layerId) && distance <= radius),
  };
}

it('picks the nearer of two trails', async () => {
  const view = createView([
    { id: 'far', layerId: 'trail@server', distance: 20 },
    { id: 'near', layerId: 'trail@server', distance: 8 },
  ]);

  expect(await findPressedFeatures(view, POINT, CONTENT)).toMatchObject({ trailId: 'near' });
});

it.each([
  [22, 'tallac'],
  [23, null],
])('for a trail %i points away, returns trailId %s', async (distance, trailId) => {
  const view = createView([{ id: 'tallac', layerId: 'trail@server', distance }]);

  expect(await findPressedFeatures(view, POINT, CONTENT)).toMatchObject({ trailId });
});

it('reports an overlay feature under the ID of its overlay', async () => {
  const view = createView([{ id: 'stop-2', layerId: 'stop-circle', distance: 3 }]);

  const { overlayFeatures } = await findPressedFeatures(view, POINT, CONTENT);

  expect(overlayFeatures).toMatchObject({ stops: { id: 'stop-2' } });
});
