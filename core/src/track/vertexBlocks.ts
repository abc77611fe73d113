import { chunk, range } from 'es-toolkit';

import type { TrackVertex } from './trackFilter';

/** About 3 km of track. */
const BLOCK_LENGTH = 400;

/** A run of a growing track. A full block keeps its identity until it or an earlier one changes. */
export interface VertexBlock {
  index: number;
  previousBlock: VertexBlock | null;
  vertices: TrackVertex[];
}

/** Replaces the track's vertices from `startIndex` on. */
export function replaceVertices(
  blocks: VertexBlock[],
  startIndex: number,
  newVertices: TrackVertex[],
): VertexBlock[] {
  const fullBlockCount = Math.floor(startIndex / BLOCK_LENGTH);
  const oldVertices = blocks[fullBlockCount]?.vertices ?? [];
  const keptVertices = oldVertices.slice(0, startIndex % BLOCK_LENGTH);
  if (newVertices.length === 0 && keptVertices.length === oldVertices.length) return blocks;

  const newBlocks = blocks.slice(0, fullBlockCount);
  for (const vertices of chunk([...keptVertices, ...newVertices], BLOCK_LENGTH)) {
    const previousBlock = newBlocks.at(-1) ?? null;
    newBlocks.push({ index: newBlocks.length, previousBlock, vertices });
  }
  return newBlocks;
}

export function listVertices(blocks: VertexBlock[]): TrackVertex[] {
  return blocks.flatMap(({ vertices }) => vertices);
}

/** At most `maxCount` evenly spaced vertices, and the last one. */
export function sampleVertices(blocks: VertexBlock[], maxCount: number): TrackVertex[] {
  const lastBlock = blocks.at(-1);
  if (!lastBlock) return [];
  const lastIndex = lastBlock.index * BLOCK_LENGTH + lastBlock.vertices.length - 1;
  const indexes = [...range(0, lastIndex, Math.ceil((lastIndex + 1) / maxCount)), lastIndex];
  return indexes.flatMap(
    (index) => blocks[Math.floor(index / BLOCK_LENGTH)]?.vertices[index % BLOCK_LENGTH] ?? [],
  );
}
