import { isSubset, sortBy } from 'es-toolkit';
import { DefaultMap } from 'mnemonist';

import { getKeyWords } from '../names/nameKey';
import { getWalkEdges, type GraphEdge, sumEdgeLengthsM } from '../network/graph';
import type { NamedTrail } from './namedTrails';

/** Two sources rarely agree on where a trail ends, so the overlap is never complete. */
const MIN_SHARED_FRACTION = 0.75;

/** Drops each trail that is a better-ranked trail under another name. Best rank first. */
export function removeAliases(trails: NamedTrail[]): NamedTrail[] {
  const keptTrailsByEdge = new DefaultMap<GraphEdge, NamedTrail[]>(() => []);
  const keptTrails: NamedTrail[] = [];
  for (const trail of sortBy(trails, [
    'sourceRank',
    ({ edges }) => -sumEdgeLengthsM(edges),
    'name',
  ])) {
    const edges = [...getWalkEdges(trail.walk)];
    const overlappingTrails = new Set(edges.flatMap((edge) => keptTrailsByEdge.get(edge)));
    if ([...overlappingTrails].some((other) => isAlias(trail, other))) continue;
    keptTrails.push(trail);
    for (const edge of edges) keptTrailsByEdge.get(edge).push(trail);
  }
  return keptTrails;
}

/** A trail that is only a section of `other` is a hike of its own, unless the names agree too. */
function isAlias(trail: NamedTrail, other: NamedTrail): boolean {
  const [edges, otherEdges] = [getWalkEdges(trail.walk), getWalkEdges(other.walk)];
  const sharedLengthM = sumEdgeLengthsM([...edges].filter((edge) => otherEdges.has(edge)));
  if (sharedLengthM < MIN_SHARED_FRACTION * sumEdgeLengthsM(edges)) return false;
  if (sharedLengthM >= MIN_SHARED_FRACTION * sumEdgeLengthsM(otherEdges)) return true;
  return isSubset(getKeyWords(trail.name), getKeyWords(other.name));
}

/** The trail that the map shows on each edge: the one in the edge's own name, if it is listed. */
export function assignEdgesToTrails(trails: NamedTrail[]): Map<GraphEdge, NamedTrail> {
  const trailByEdge = new Map<GraphEdge, NamedTrail>();
  for (const trail of trails) {
    for (const edge of trail.edges) {
      if (!trailByEdge.has(edge) || edge.line.name === trail.name) trailByEdge.set(edge, trail);
    }
  }
  for (const trail of trails) {
    const unnamedLinks = trail.walk.filter(({ edge }) => !trailByEdge.has(edge));
    for (const { edge } of unnamedLinks) trailByEdge.set(edge, trail);
  }
  return trailByEdge;
}
