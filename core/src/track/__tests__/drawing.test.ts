import { addNoise } from '@lodgepole/dev/tracks/gpsNoise';
import { simulateLegs } from '@lodgepole/dev/tracks/simulateTrack';
import { expect, it } from 'vitest';

import { toPosition } from '../../geo/coordinates';
import { buildTrack } from '../buildTrack';
import { getLiveTrackOverlays } from '../liveDrawing';
import { buildOutline } from '../outline';
import { listVertices, replaceVertices, sampleVertices } from '../vertexBlocks';

const LEGS = [
  { durationS: 2000, northM: 4000 },
  { durationS: 2000, eastM: 4000 },
];
const { segments } = buildTrack(
  addNoise(simulateLegs(LEGS), { seed: 1, deviationM: 2, correlationTimeS: 120 }),
);
const vertices = segments.flat();

it('keeps the overlay of the full blocks when a vertex is appended', () => {
  const blocks = replaceVertices([], 0, vertices.slice(0, 900));
  const overlays = getLiveTrackOverlays(blocks, 'light');

  const newOverlays = getLiveTrackOverlays(
    replaceVertices(blocks, 900, vertices.slice(900, 901)),
    'light',
  );

  expect(newOverlays.map((overlay, index) => overlay === overlays[index])).toEqual([true, false]);
});

it('draws a track of three blocks as two connected lines', () => {
  const overlays = getLiveTrackOverlays(replaceVertices([], 0, vertices.slice(0, 900)), 'light');

  expect(overlays.map(({ data }) => data.features[0].geometry.coordinates)).toEqual([
    vertices.slice(0, 800).map(toPosition),
    vertices.slice(799, 900).map(toPosition),
  ]);
});

it.each([0, 399, 400, 850])('truncates the blocks to %d vertices', (vertexCount) => {
  const blocks = replaceVertices([], 0, vertices);

  expect(listVertices(replaceVertices(blocks, vertexCount, []))).toEqual(
    vertices.slice(0, vertexCount),
  );
});

it('samples a bounded number of vertices that ends with the last', () => {
  const samples = sampleVertices(replaceVertices([], 0, vertices), 20);

  expect(samples.length).toBeLessThanOrEqual(21);
  expect(samples.at(-1)).toBe(vertices.at(-1));
});

it('outlines an L-shaped track with its three corners', () => {
  expect(buildOutline(segments).flat()).toHaveLength(3);
});
