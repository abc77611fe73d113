import type { ProfilePoint } from '../api/trails';
import { COLORS, type ColorScheme } from '../design/colors';
import { toPosition } from '../geo/coordinates';
import type { MapOverlay } from '../map/overlay';
import { buildLineOverlay } from '../map/overlays/lineOverlays';
import { memoizeWeakly } from '../memoizeWeakly';
import { buildProfile, splitSegments } from './buildTrack';
import { listVertices, sampleVertices, type VertexBlock } from './vertexBlocks';

/** Enough for a curve a third of the screen wide. */
const MAX_PROFILE_POINT_COUNT = 48;

function listBlocksThrough(block: VertexBlock): VertexBlock[] {
  return block.previousBlock ? [...listBlocksThrough(block.previousBlock), block] : [block];
}

/** The line of consecutive `blocks`, which continues from the last vertex before them. */
function buildBlocksOverlay(id: string, blocks: VertexBlock[], scheme: ColorScheme): MapOverlay {
  const previousVertices = blocks[0]?.previousBlock?.vertices.slice(-1) ?? [];
  const segments = splitSegments([...previousVertices, ...listVertices(blocks)]);
  return buildLineOverlay({
    id,
    segments: segments.map((segment) => segment.map(toPosition)),
    color: COLORS[scheme].accent,
    scheme,
    hasStartMarker: previousVertices.length === 0,
    hasFinishMarker: false,
  });
}

function memoizeFullBlocksOverlay(scheme: ColorScheme): (lastBlock: VertexBlock) => MapOverlay {
  return memoizeWeakly((lastBlock: VertexBlock) =>
    buildBlocksOverlay('track-full-blocks', listBlocksThrough(lastBlock), scheme),
  );
}

const GET_FULL_BLOCKS_OVERLAY = {
  light: memoizeFullBlocksOverlay('light'),
  dark: memoizeFullBlocksOverlay('dark'),
};

/**
 * At most two overlays, because each adds to the cost of every frame. A new vertex changes only the
 * one of the last block.
 */
export function getLiveTrackOverlays(blocks: VertexBlock[], scheme: ColorScheme): MapOverlay[] {
  const lastBlock = blocks.at(-1);
  if (!lastBlock) return [];

  const lastOverlay = buildBlocksOverlay('track-last-block', [lastBlock], scheme);
  return lastBlock.previousBlock
    ? [GET_FULL_BLOCKS_OVERLAY[scheme](lastBlock.previousBlock), lastOverlay]
    : [lastOverlay];
}

/** A profile of bounded size, however long the hike is. */
export function buildLiveProfile(blocks: VertexBlock[]): ProfilePoint[] {
  return buildProfile(splitSegments(sampleVertices(blocks, MAX_PROFILE_POINT_COUNT)));
}
