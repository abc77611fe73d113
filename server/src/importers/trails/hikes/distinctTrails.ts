import { toLatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceToLineM } from '@lodgepole/core/geo/distanceToLine';
import { sortBy, uniq } from 'es-toolkit';
import { DefaultMap } from 'mnemonist';

import { getKeyWords, includesName } from '../names/nameKey';
import {
  getWalkEdges,
  getWalkEnds,
  getWalkLengthM,
  getWalkPositions,
  type GraphEdge,
  sumEdgeLengthsM,
} from '../network/graph';
import type { NamedTrail } from './namedTrails';

/** Two sources rarely agree on where a trail ends, so the overlap is never complete. */
const MIN_SHARED_FRACTION = 0.75;

const MAX_FRAGMENT_LENGTH_M = 300;
const MAX_FRAGMENT_GAP_M = 250;

/** Drops each short piece that only a gap separates from a longer one of `namesakes`. */
export function removeFragments(namesakes: NamedTrail[]): NamedTrail[] {
  return namesakes.filter(
    (trail) =>
      getWalkLengthM(trail.walk) > MAX_FRAGMENT_LENGTH_M ||
      !namesakes.some((other) => isFragmentOf(trail, other)),
  );
}

function isFragmentOf(trail: NamedTrail, other: NamedTrail): boolean {
  if (getWalkLengthM(other.walk) <= getWalkLengthM(trail.walk)) return false;
  const otherPositions = getWalkPositions(other.walk);
  return getWalkEnds(trail.walk).some(
    ({ position }) => getDistanceToLineM(toLatLon(position), otherPositions) <= MAX_FRAGMENT_GAP_M,
  );
}

/** Drops each trail that is another one under a different name. Returns the best rank first. */
export function removeAliases(trails: NamedTrail[]): NamedTrail[] {
  const trailsByEdge = new DefaultMap<GraphEdge, NamedTrail[]>(() => []);
  for (const trail of trails) {
    for (const edge of getWalkEdges(trail.walk)) trailsByEdge.get(edge).push(trail);
  }
  const keptTrails = new Set(
    sortBy(trails, ['sourceRank', ({ edges }) => -sumEdgeLengthsM(edges), 'name']),
  );
  // Worst first, so that of two trails that are aliases of each other, the better one remains.
  for (const trail of [...keptTrails].reverse()) {
    const otherTrails = uniq(trail.walk.flatMap(({ edge }) => trailsByEdge.get(edge))).filter(
      (other) => other !== trail && keptTrails.has(other),
    );
    if (otherTrails.some((other) => isAlias(trail, other))) keptTrails.delete(trail);
  }
  return [...keptTrails];
}

/** A trail that is only a section of `other` is a hike of its own, unless the names agree too. */
function isAlias(trail: NamedTrail, other: NamedTrail): boolean {
  const [edges, otherEdges] = [getWalkEdges(trail.walk), getWalkEdges(other.walk)];
  const sharedLengthM = sumEdgeLengthsM([...edges].filter((edge) => otherEdges.has(edge)));
  if (sharedLengthM < MIN_SHARED_FRACTION * sumEdgeLengthsM(edges)) return false;
  return (
    sharedLengthM >= MIN_SHARED_FRACTION * sumEdgeLengthsM(otherEdges) ||
    getKeyWords(trail.name)[0] === getKeyWords(other.name)[0] ||
    includesName(trail.name, other.name) ||
    includesName(other.name, trail.name)
  );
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
