import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { layOutThumbnail } from '../thumbnailLayout';

const SIZE = { width: 100, height: 100 };

it('draws no line across the gap between two segments', () => {
  const segments = [
    [
      [0, 0],
      [0.01, 0],
    ],
    [
      [0.02, 0],
      [0.03, 0],
    ],
  ];

  expect(layOutThumbnail(segments, SIZE).path).toBe('M11.0 50.0L37.0 50.0M63.0 50.0L89.0 50.0');
});

it('drops vertices that do not change the picture', () => {
  const positions = range(10_000).map((index) => [index / 100_000, 0]);

  expect(layOutThumbnail([positions], SIZE).path).toBe('M11.0 50.0L89.0 50.0');
});

it('returns null for a track with no positions', () => {
  expect(layOutThumbnail([[]], SIZE)).toBeNull();
});
