import { expect, it } from 'vitest';

import { productionEnvironmentSchema, readEnvironment } from '../config';

it('requires DATABASE_URL in production', () => {
  expect(() => readEnvironment(productionEnvironmentSchema, {})).toThrow(
    'DATABASE_URL: is required',
  );
});

it('names a PORT that is not a number', () => {
  expect(() => readEnvironment(productionEnvironmentSchema, { PORT: 'http' })).toThrow('PORT:');
});
