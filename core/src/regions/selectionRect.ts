import { clamp } from 'es-toolkit';

import type { ScreenPoint } from '../map/camera';

/** Edges in points from the top left corner of the map view. */
export interface ScreenRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RectCorner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

/** Keeps the touch targets of the corner handles clear of the one between them. */
export const MIN_RECT_SIZE = 88;

export function moveRect(rect: ScreenRect, offset: ScreenPoint, limits: ScreenRect): ScreenRect {
  const x = clamp(offset.x, limits.left - rect.left, limits.right - rect.right);
  const y = clamp(offset.y, limits.top - rect.top, limits.bottom - rect.bottom);
  return { left: rect.left + x, top: rect.top + y, right: rect.right + x, bottom: rect.bottom + y };
}

export function resizeRect(
  rect: ScreenRect,
  { xEdge, yEdge }: RectCorner,
  { x, y }: ScreenPoint,
  limits: ScreenRect,
): ScreenRect {
  const movedEdges = {
    left: clamp(rect.left + x, limits.left, rect.right - MIN_RECT_SIZE),
    top: clamp(rect.top + y, limits.top, rect.bottom - MIN_RECT_SIZE),
    right: clamp(rect.right + x, rect.left + MIN_RECT_SIZE, limits.right),
    bottom: clamp(rect.bottom + y, rect.top + MIN_RECT_SIZE, limits.bottom),
  };
  return { ...rect, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

export function insetRect({ left, top, right, bottom }: ScreenRect, inset: number): ScreenRect {
  return { left: left + inset, top: top + inset, right: right - inset, bottom: bottom - inset };
}
