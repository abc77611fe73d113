import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { toPosition } from '../geo/coordinates';
import { sampleEvenly } from '../sampleEvenly';
import type { GpxPath, GpxPoint } from './gpxPath';

/** Planners put a route's waypoints where they were tapped, a little off the snapped track. */
const MAX_OFFSET_M = 75;

/** Enough to tell two routes apart, and it bounds the cost of a long one. */
const MAX_SAMPLE_COUNT = 50;

type Edge = [start: GpxPoint, end: GpxPoint];

function listEdges(points: GpxPoint[]): Edge[] {
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

function buildEdgeIndex(edges: Edge[]): Flatbush {
  const index = new Flatbush(edges.length);
  for (const [start, end] of edges) {
    index.add(
      Math.min(start.lon, end.lon),
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon),
      Math.max(start.lat, end.lat),
    );
  }
  index.finish();
  return index;
}

function isNearEdge(point: GpxPoint, edges: Edge[], index: Flatbush): boolean {
  const ruler = new CheapRuler(point.lat, 'meters');
  const position = toPosition(point);
  const [west, south, east, north] = ruler.bufferPoint(position, MAX_OFFSET_M);
  return index.search(west, south, east, north).some((edgeIndex) => {
    const [start, end] = edges[edgeIndex]?.map(toPosition) ?? [];
    return start && end && ruler.pointToSegmentDistance(position, start, end) <= MAX_OFFSET_M;
  });
}

/** Drops each `rte` that lies along a `trk`, which is the more detailed copy of that path. */
export function removeDuplicateRoutes(paths: GpxPath[]): GpxPath[] {
  if (paths.every(({ kind }) => kind === 'trk')) return paths;
  const tracks = paths.filter(({ kind }) => kind === 'trk');
  const edges = tracks.flatMap(({ segments }) => segments.flatMap(listEdges));
  if (edges.length === 0) return paths;

  const index = buildEdgeIndex(edges);
  return paths.filter(({ kind, segments }) => {
    if (kind === 'trk') return true;
    const samples = sampleEvenly(segments.flat(), MAX_SAMPLE_COUNT);
    return !samples.every((point) => isNearEdge(point, edges, index));
  });
}
