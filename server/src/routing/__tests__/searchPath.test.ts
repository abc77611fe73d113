import { expect, it } from 'vitest';

import { searchPath } from '../searchPath';
import { buildTrailGraph } from '../trailGraph';

type EdgeRow = [startNodeId: number, endNodeId: number, lengthM: number];
type SnapRow = [edgeId: number, fraction: number];

/** Returns each step as `edgeId:startFraction-endFraction`. An edge's id is its index in `rows`. */
function findSteps(rows: EdgeRow[], from: SnapRow, to: SnapRow) {
  // All nodes have the same position, so the heuristic holds for any lengths.
  const positions = { startLat: 0, startLon: 0, endLat: 0, endLon: 0, lat: 0, lon: 0 };
  const edges = rows.map(([startNodeId, endNodeId, lengthM], edgeId) => ({
    edgeId,
    startNodeId,
    endNodeId,
    lengthM,
    prohibitedM: 0,
    ...positions,
  }));
  const toSnap = ([edgeId, fraction]: SnapRow) => ({
    ...edges[edgeId],
    fraction,
    prohibitedOffsetM: 0,
  });
  const graph = buildTrailGraph(edges);
  const steps = searchPath(graph, toSnap(from), toSnap(to), (step) => step.lengthM);
  return steps?.map((step) => `${step.edgeId}:${step.startFraction}-${step.endFraction}`) ?? null;
}

it('takes the shorter of two edges between the same nodes', () => {
  const rows: EdgeRow[] = [
    [1, 2, 100],
    [2, 3, 500],
    [3, 2, 300],
    [3, 4, 100],
  ];

  expect(findSteps(rows, [0, 0.5], [3, 0.5])).toEqual(['0:0.5-1', '2:1-0', '3:0-0.5']);
});

it('leaves the edge of both snaps for a shortcut', () => {
  const rows: EdgeRow[] = [
    [1, 2, 1000],
    [1, 2, 100],
  ];

  expect(findSteps(rows, [0, 0.1], [0, 0.9])).toEqual(['0:0.1-0', '1:0-1', '0:1-0.9']);
});

it('crosses the node of a closed edge', () => {
  expect(findSteps([[1, 1, 1000]], [0, 0.1], [0, 0.9])).toEqual(['0:0.1-0', '0:1-0.9']);
});

it('enters the last edge at its farther node where that is shorter in total', () => {
  const rows: EdgeRow[] = [
    [1, 2, 100],
    [1, 2, 1000],
  ];

  expect(findSteps(rows, [0, 0.1], [1, 0.9])).toEqual(['0:0.1-1', '1:1-0.9']);
});

it('returns null when no edges join the snaps', () => {
  const rows: EdgeRow[] = [
    [1, 2, 100],
    [3, 4, 100],
  ];

  expect(findSteps(rows, [0, 0.5], [1, 0.5])).toBeNull();
});
