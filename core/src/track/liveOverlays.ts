import { COLORS, type ColorScheme } from '../design/colors';
import { toPosition } from '../geo/coordinates';
import type { MapOverlay } from '../map/overlay';
import { buildLineOverlay } from '../map/overlays/lineOverlays';
import { memoizeWeakly } from '../memoizeWeakly';
import { splitSegments } from './buildTrack';
import type { VertexBlock } from './vertexBlocks';

function buildBlockOverlay(
  { index, previousVertex, vertices }: VertexBlock,
  scheme: ColorScheme,
): MapOverlay {
  const segments = splitSegments(previousVertex ? [previousVertex, ...vertices] : vertices);
  return buildLineOverlay({
    id: `track-${index}`,
    segments: segments.map((segment) => segment.map(toPosition)),
    color: COLORS[scheme].accent,
    scheme,
    hasStartMarker: index === 0,
    hasFinishMarker: false,
  });
}

const GET_BLOCK_OVERLAY = {
  light: memoizeWeakly((block: VertexBlock) => buildBlockOverlay(block, 'light')),
  dark: memoizeWeakly((block: VertexBlock) => buildBlockOverlay(block, 'dark')),
};

/** One overlay per block. A new vertex changes only the last, so only that one is drawn again. */
export function getLiveTrackOverlays(blocks: VertexBlock[], scheme: ColorScheme): MapOverlay[] {
  return blocks.map(GET_BLOCK_OVERLAY[scheme]);
}
