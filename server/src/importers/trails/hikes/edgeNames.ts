import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import { DefaultMap } from 'mnemonist';

import { MAX_DUPLICATE_OFFSET_M } from '../network/conflation';
import type { GraphEdge } from '../network/graph';
import { SNAP_DISTANCE_M } from '../network/junctions';
import type { NetworkLine } from '../network/networkLine';
import { createSegmentIndex, type SegmentIndex } from '../network/segmentIndex';

const SAMPLE_SPACING_M = 15;
/** Low, because a simplified duplicate is much shorter than the switchbacks that it follows. */
const MIN_FOLLOWED_FRACTION = 0.5;

/** The edges that bear one name, each with the line that gave it the name. */
export type NamedEdges = Map<GraphEdge, NetworkLine>;

/** Groups edges by name. An edge bears its own line's name, and that of each duplicate of it. */
export function groupEdgesByName(edges: GraphEdge[], duplicateLines: NetworkLine[]): NamedEdges[] {
  const edgesByNameKey = new DefaultMap<string, NamedEdges>(() => new Map());
  function addName(edge: GraphEdge, line: NetworkLine): void {
    if (line.nameKey === null) return;
    const namedEdges = edgesByNameKey.get(line.nameKey);
    if (!namedEdges.has(edge)) namedEdges.set(edge, line);
  }

  for (const edge of edges) addName(edge, edge.line);
  const index = createSegmentIndex(edges.map((edge) => ({ edge, ...measureLine(edge.positions) })));
  for (const line of duplicateLines.filter(({ name }) => name !== null)) {
    for (const edge of findFollowedEdges(line, index)) addName(edge, line);
  }
  return [...edgesByNameKey.values()];
}

function findFollowedEdges(
  line: NetworkLine,
  index: SegmentIndex<{ edge: GraphEdge }>,
): GraphEdge[] {
  const followedLengthsM = new Map<GraphEdge, number>();
  for (
    let distanceM = SAMPLE_SPACING_M / 2;
    distanceM < line.lengthM;
    distanceM += SAMPLE_SPACING_M
  ) {
    const position = getPositionAlong(line, distanceM);
    // Most samples are settled by the small search, which is several times faster.
    const nearest =
      index.findProjections(position, SNAP_DISTANCE_M)[0] ??
      index.findProjections(position, MAX_DUPLICATE_OFFSET_M)[0];
    if (!nearest) continue;
    const { edge } = nearest.line;
    followedLengthsM.set(edge, (followedLengthsM.get(edge) ?? 0) + SAMPLE_SPACING_M);
  }
  return [...followedLengthsM]
    .filter(([edge, followedLengthM]) => followedLengthM >= MIN_FOLLOWED_FRACTION * edge.lengthM)
    .map(([edge]) => edge);
}
