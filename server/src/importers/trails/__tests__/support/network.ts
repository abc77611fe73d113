import { measureLine } from '@lodgepole/core/geo/measuredLine';

import { buildTrailNetwork } from '../../hikes/buildHikes';
import { getNameKey } from '../../names/nameKey';
import type { AccessPoint } from '../../network/buildGraph';
import { getWalkEnds, getWalkLengthM, listComponents, sumEdgeLengthsM } from '../../network/graph';
import type { NetworkLine } from '../../network/networkLine';
import { fromGrid, type GridPoint, parseGridLine, toGrid } from './grid';

export function buildLine(
  name: string | null,
  points: string,
  overrides: Partial<NetworkLine> = {},
): NetworkLine {
  return {
    ...measureLine(parseGridLine(points)),
    name,
    nameKey: name && getNameKey(name),
    trailNumber: null,
    kind: 'path',
    lengthFactor: 1,
    sourceRank: 0,
    precisionM: 15,
    hasRoadData: true,
    ...overrides,
  };
}

export function buildAccess(kind: AccessPoint['kind'], point: GridPoint): AccessPoint {
  return { kind, position: fromGrid(point) };
}

function roundToTens(lengthM: number) {
  return Math.round(lengthM / 10) * 10;
}

/** Builds the network, and describes it in grid points and in lengths rounded to 10 m. */
export function describeNetwork(lines: NetworkLine[], accessPoints: AccessPoint[] = []) {
  const { edges, hikes } = buildTrailNetwork(lines, accessPoints);
  const descriptions = hikes.map(({ trail, walk, routeType, hasTrailhead, viaNames }) => ({
    name: trail.name,
    trailNumber: trail.trailNumber,
    lineLengthM: roundToTens(getWalkLengthM(walk)),
    start: toGrid(getWalkEnds(walk)[0].position),
    routeType,
    hasTrailhead,
    viaNames,
  }));
  return {
    totalLengthM: roundToTens(sumEdgeLengthsM(edges)),
    edgeCount: edges.length,
    componentCount: listComponents(edges).length,
    hikes: descriptions,
    names: descriptions.map(({ name }) => name).sort(),
    findHike: (name: string) => descriptions.find((hike) => hike.name === name),
  };
}
