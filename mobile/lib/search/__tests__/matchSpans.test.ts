import { expect, it } from 'vitest';

import { splitByMatch } from '../matchSpans';

function bracketMatches(name: string, searchText: string) {
  return splitByMatch(name, searchText)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

it.each([
  ['Velma Lakes Trail', 'lake', 'Velma [Lake]s Trail'],
  ['Snowflake Trail', 'lake', 'Snowflake Trail'],
  ['Mount Tallac Trail', 'mt tallac', '[Mount] [Tallac] Trail'],
  ['Cañon City', 'canon c', '[Cañon] [C]ity'],
  ["O'Neil Creek", 'onei', "[O'Nei]l Creek"],
  ['Tahoe-Yosemite Trail', 'yose', 'Tahoe-[Yose]mite Trail'],
  ['Half Dome', '(%* 🥾', 'Half Dome'],
])('splits %s by the search "%s" as %s', (name, searchText, expected) => {
  expect(bracketMatches(name, searchText)).toBe(expected);
});
