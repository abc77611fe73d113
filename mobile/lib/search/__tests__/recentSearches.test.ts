import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { expect, it } from 'vitest';

import { addRecentSearch, getRecentSearchStore } from '../recentSearches';

async function addSearches(texts: string[], services = createTestServices()) {
  await Promise.all(texts.map((text) => addRecentSearch(services, text)));
  return getRecentSearchStore(services).getState().texts;
}

it('moves a repeated search to the front, ignoring case', async () => {
  expect(await addSearches(['tallac', 'Half Dome', 'Tallac'])).toEqual(['Tallac', 'Half Dome']);
});

it('keeps the six newest searches', async () => {
  expect(await addSearches([...'abcdefg'])).toEqual([...'gfedcb']);
});

it('adds to the stored searches directly after a restart', async () => {
  const services = createTestServices();
  await addSearches(['Tallac'], services);

  const texts = await addSearches(['Half Dome'], createTestServices(services));

  expect(texts).toEqual(['Half Dome', 'Tallac']);
});
