import { expect, it } from 'vitest';

import { findStateCode } from '../states';

it.each(['Idaho', 'IDAHO', ' idaho '])('finds the code of "%s"', (stateName) => {
  expect(findStateCode(stateName)).toBe('ID');
});

it('has no code for a Canadian province', () => {
  expect(findStateCode('Alberta')).toBeNull();
});
