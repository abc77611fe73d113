import { getBbox, intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';
import { sortedIndex } from 'es-toolkit/compat';

import { type OsmTags, readOsmBlocks } from './osmElements';
import { getAccessKind, getPathKind, getPathName } from './osmTags';
import type { AccessFeature, SourceLine } from './sourceLine';

/**
 * Reads the paths, roads and trailheads of an .osm.pbf file whose nodes precede its ways. The
 * first of two passes finds the nodes that those ways use, so that no other node is kept.
 */
export async function* readOsm(
  filePath: string,
  bbox: Bbox | null,
): AsyncGenerator<SourceLine | AccessFeature> {
  const nodePositions = createNodePositions(await readUsedNodeIds(filePath));
  const isInArea = (positions: Position[]): boolean =>
    !bbox || intersectBboxes(bbox, getBbox(positions)) !== null;

  for await (const block of readOsmBlocks(filePath)) {
    for (const element of block) {
      if (element.type === 'node') {
        const position: Position = [element.lon, element.lat];
        nodePositions.set(element.id, position);
        const kind = element.tags && getAccessKind(element.tags);
        if (kind && isInArea([position])) yield { type: 'access', kind, positions: [position] };
      } else if (element.type === 'way' && element.tags && isUsedWay(element.tags)) {
        const parts = splitAtMissingNodes(element.refs.map((id) => nodePositions.get(id)));
        for (const part of parts.filter(isInArea)) yield* toFeatures(element.tags, part);
      }
    }
  }
}

function isUsedWay(tags: OsmTags): boolean {
  return getPathKind(tags) !== null || getAccessKind(tags) !== null;
}

function toFeatures(tags: OsmTags, positions: Position[]): (SourceLine | AccessFeature)[] {
  const kind = getPathKind(tags);
  if (kind) return [{ type: 'line', kind, ...getPathName(tags, kind), positions, lengthFactor: 1 }];
  const accessKind = getAccessKind(tags);
  return accessKind ? [{ type: 'access', kind: accessKind, positions }] : [];
}

async function readUsedNodeIds(filePath: string): Promise<number[]> {
  const nodeIds: number[] = [];
  for await (const block of readOsmBlocks(filePath)) {
    for (const element of block) {
      if (element.type === 'node' && nodeIds.length > 0) {
        throw new Error(`node ${element.id} follows a way; sort the file with "osmium sort"`);
      }
      if (element.type === 'way' && element.tags && isUsedWay(element.tags)) {
        nodeIds.push(...element.refs);
      }
    }
  }
  return nodeIds;
}

interface NodePositions {
  /** Ignores an id that is not one of `nodeIds`. */
  set(id: number, position: Position): void;
  get(id: number): Position | null;
}

/** Typed arrays, because a state's roads have more nodes than a Map can hold. */
function createNodePositions(nodeIds: number[]): NodePositions {
  const sortedIds = Float64Array.from(nodeIds).sort();
  const coordinates = new Float64Array(2 * sortedIds.length).fill(NaN);
  return {
    set(id, position) {
      const index = sortedIndex(sortedIds, id);
      if (sortedIds[index] === id) coordinates.set(position, 2 * index);
    },
    get(id) {
      const [lon = NaN, lat = NaN] = coordinates.subarray(2 * sortedIndex(sortedIds, id));
      return Number.isNaN(lon) ? null : [lon, lat];
    },
  };
}

/** An extract omits the nodes beyond its border. Joining their neighbors would invent a line. */
function splitAtMissingNodes(positions: (Position | null)[]): Position[][] {
  const parts: Position[][] = [[]];
  for (const position of positions) {
    if (position) parts.at(-1)?.push(position);
    else parts.push([]);
  }
  return parts.filter((part) => part.length >= 2);
}
