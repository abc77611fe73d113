import { getWalkEnds, type Walk } from '../network/graph';
import { exploreFrom } from '../network/shortestPaths';

/** The routes on one cliff lie within this distance of each other. */
const MAX_CLIFF_EXTENT_M = 1000;

/** OpenStreetMap has rock climbs as named paths. They are short, and only scrambles lead there. */
export function isClimbingRoute(walk: Walk): boolean {
  const [startNode] = getWalkEnds(walk);
  const { tree, leadsFarther } = exploreFrom(startNode, new Set(), MAX_CLIFF_EXTENT_M);
  const nodes = [...tree.keys()];
  return (
    !leadsFarther &&
    nodes.every(({ access }) => access === null) &&
    nodes.some(({ edges }) => edges.some(({ line }) => line.kind === 'scramble'))
  );
}
