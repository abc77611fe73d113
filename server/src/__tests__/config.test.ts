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

it.each([
  ['lodgepole.test', 'must be an http or https URL'],
  ['https://lodgepole.test/api', 'must be an origin, with no path'],
])('refuses the PUBLIC_BASE_URL %s', (PUBLIC_BASE_URL, message) => {
  expect(() => readEnvironment(productionEnvironmentSchema, { PUBLIC_BASE_URL })).toThrow(message);
});
