import { searchResponseSchema } from '@lodgepole/core/api/search';
import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import { afterAll, describe, expect, it } from 'vitest';

const realCatalog = await openRealCatalog();

afterAll(() => realCatalog.close());

describe.each([
  ['no position', {}],
  ['Lake Tahoe', { lat: '38.92', lon: '-120.07' }],
  ['Kentucky', { lat: '37.3', lon: '-84.8' }],
])('from %s', (_description, origin) => {
  it.each([
    ['mt tallac', 'trails', 'Mount Tallac Trail', 'CA'],
    ['mt tallac', 'places', 'Mount Tallac', 'CA'],
    ['half do', 'trails', 'Half Dome Trail', 'CA'],
    ['half do', 'places', 'Half Dome', 'CA'],
    ['skyline trail mount rainier', 'trails', 'Skyline Trail', 'WA'],
    ['yosemitee', 'places', 'Yosemite National Park', 'CA'],
    ['Angel’s Landing', 'places', 'Angels Landing', 'UT'],
    ['canon city', 'places', 'Cañon City', 'CO'],
    ['mt st helens', 'places', 'Mount Saint Helens', 'WA'],
    ['boulder co', 'places', 'Boulder', 'CO'],
  ] as const)('%s has in the top three %s %s', async (q, section, name, state) => {
    const response = await realCatalog.server.inject({ url: '/search', query: { q, ...origin } });

    const results = searchResponseSchema.parse(response.json())[section];
    expect(results.slice(0, 3)).toContainEqual(expect.objectContaining({ name, state }));
  });
});
