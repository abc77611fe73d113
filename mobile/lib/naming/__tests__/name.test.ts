import { expect, it } from 'vitest';

import { MAX_NAME_LENGTH, normalizeName } from '../name';

it('joins lines and control characters with one space', () => {
  expect(normalizeName(' Mount\r\n\u0000Tallac 🥾 ')).toBe('Mount Tallac 🥾');
});

it('truncates without leaving half of an emoji', () => {
  const prefix = 'a'.repeat(MAX_NAME_LENGTH - 1);

  expect(normalizeName(`${prefix}🥾`)).toBe(prefix);
});
