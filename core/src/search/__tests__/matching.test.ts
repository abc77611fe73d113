import { describe, expect, it } from 'vitest';

import { parseQuery } from '../parseQuery';
import { scoreMatch } from '../ranking';
import { normalizeName } from '../terms';

function getMatchScore(text: string, name: string) {
  const entry = { normalizedName: normalizeName(name), context: '' };
  return Math.max(...parseQuery(text).map((query) => scoreMatch(query, entry)));
}

describe('normalizeName', () => {
  it.each([
    ['MT. ST. HELENS', 'mount saint helens'],
    ['Cañon City', 'canon city'],
    ['Can\u0303on City', 'canon city'],
    ['Angel’s Landing', 'angels landing'],
    ['Hawaiʻi Volcanoes NP', 'hawaii volcanoes national park'],
    [' Tahoe-Yosemite\u00a0Trail ', 'tahoe yosemite trail'],
    ['100% "Wild" 🏔', '100 wild'],
    ['Constructor', 'constructor'],
  ])('turns %s into %s', (name, expected) => {
    expect(normalizeName(name)).toBe(expected);
  });
});

describe('parseQuery', () => {
  it.each([
    ['boulder co', [null, 'CO']],
    ['Boulder, Colorado', [null, 'CO']],
    ['taos new mexico', [null, 'NM']],
    ['seneca west virginia', [null, 'WV', 'VA']],
    ['colorado', [null]],
    ['colorado trail', [null]],
  ])('reads %s with the states %j', (text, expectedStates) => {
    expect(parseQuery(text).map((query) => query.state)).toEqual(expectedStates);
  });

  it.each(['', '  ', '%', '"*', '🏔'])('has no reading of "%s"', (text) => {
    expect(parseQuery(text)).toEqual([]);
  });
});

describe('scoreMatch', () => {
  it.each([
    ['half do', 'Half Dome'],
    ['tahoe lake', 'Lake Tahoe'],
    ['vernal falls', 'Vernal Fall'],
    ['waterfalls', 'Eagle Falls'],
    ['table mt', 'Table Mountain'],
    ['st', 'Stanley Lake'],
    ['half dome hike', 'Half Dome'],
    ['la lake', 'Lavender Lake'],
    ['the theodore solomons trail', 'Theodore Solomons Trail'],
  ])('matches %s to %s', (text, name) => {
    expect(getMatchScore(text, name)).toBeGreaterThan(0);
  });

  it.each([
    ['half dome', 'Half Moon Lake'],
    ['ake', 'Eagle Lake'],
    ['walla walla', 'Walla Creek'],
  ])('does not match %s to %s', (text, name) => {
    expect(getMatchScore(text, name)).toBe(0);
  });

  it.each([
    ['eagle lake', 'Eagle Lake', 'Little Eagle Lake'],
    ['eagle', 'Eagle Peak', 'Eagleton Peak'],
    ['yosemite', 'Yosemite National Park', 'Yosemite Junction'],
    ['mount washington', 'Mount Washington', 'Washington Mount'],
  ])('for %s prefers %s to %s', (text, betterName, worseName) => {
    expect(getMatchScore(text, betterName)).toBeGreaterThan(getMatchScore(text, worseName));
  });

  it('does not prefer a place named just Lake for the word lake', () => {
    expect(getMatchScore('lake', 'Lake')).toBe(getMatchScore('lake', 'Eagle Lake'));
  });
});
