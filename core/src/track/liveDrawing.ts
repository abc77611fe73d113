import type { ProfilePoint } from '../api/trails';
import { COLORS, type ColorScheme } from '../design/colors';
import { toPosition } from '../geo/coordinates';
import type { MapOverlay } from '../map/overlay';
import { buildLineOverlay } from '../map/overlays/lineOverlays';
import { memoizeWeakly } from '../memoizeWeakly';
import { buildProfile, splitSegments } from './buildTrack';
import { sampleVertices, type VertexBlock } from './vertexBlocks';

/** Enough for a curve a third of the screen wide. */
const MAX_PROFILE_POINT_COUNT = 48;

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

/** A profile of bounded size, however long the hike is. */
export function buildLiveProfile(blocks: VertexBlock[]): ProfilePoint[] {
  return buildProfile(splitSegments(sampleVertices(blocks, MAX_PROFILE_POINT_COUNT)));
}
