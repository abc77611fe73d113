import { expect, it } from 'vitest';

import { MIN_RECT_SIZE, moveRect, resizeRect } from '../selectionRect';

const LIMITS = { left: 0, top: 0, right: 400, bottom: 600 };
const RECT = { left: 100, top: 100, right: 300, bottom: 300 };
const TOP_RIGHT = { xEdge: 'right', yEdge: 'top' };

it('keeps its size when moved against the limits', () => {
  const rect = moveRect(RECT, { x: 500, y: -500 }, LIMITS);

  expect(rect).toEqual({ left: 200, top: 0, right: 400, bottom: 200 });
});

it.each([
  ['moves only the dragged corner', { x: 20, y: -30 }, { right: 320, top: 70 }],
  ['stops at the limits', { x: 500, y: -500 }, { right: 400, top: 0 }],
  ['stops at MIN_RECT_SIZE', { x: -500, y: 0 }, { right: 100 + MIN_RECT_SIZE }],
])('a resize %s', (_description, offset, expectedEdges) => {
  expect(resizeRect(RECT, TOP_RIGHT, offset, LIMITS)).toEqual({ ...RECT, ...expectedEdges });
});
