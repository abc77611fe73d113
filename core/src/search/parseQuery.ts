import { uniq } from 'es-toolkit';

import { STATE_NAMES_BY_CODE } from '../geo/states';
import { listExpansions, normalizeName, OPTIONAL_WORDS, splitWords } from './terms';

/** More words than this identify any name, and each one adds work. */
const MAX_WORD_COUNT = 12;

export interface QueryTerm {
  /** Matches any word that starts with it. */
  text: string;
  /** The whole words that mean the same as `text`, itself included. */
  words: string[];
  /** The whole words that `text` may be a misspelling of. */
  corrections: string[];
  isOptional: boolean;
}

/** One way to read what the hiker typed. */
export interface ParsedQuery {
  /** At least one is not optional. */
  terms: QueryTerm[];
  normalizedName: string;
  /** Limits matches to this postal code. */
  state: string | null;
}

const STATE_CODES_BY_SUFFIX = new Map(
  Object.entries(STATE_NAMES_BY_CODE).flatMap(([code, name]) => [
    [code.toLowerCase(), code],
    [name.toLowerCase(), code],
  ]),
);

/**
 * `boulder co` is both the start of Boulder Cove and Boulder in Colorado, so a text that ends in a
 * state has more than one reading. A text without letters or digits has none.
 */
export function parseQuery(text: string): ParsedQuery[] {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  return words.flatMap((_word, index) => {
    if (index === 0) return buildQuery(words, null);
    const state = STATE_CODES_BY_SUFFIX.get(words.slice(index).join(' '));
    return state ? buildQuery(words.slice(0, index), state) : [];
  });
}

function buildQuery(words: string[], state: string | null): ParsedQuery {
  const hasRequiredWord = words.some((word) => !OPTIONAL_WORDS.has(word));
  const terms = words.map((text) => ({
    text,
    words: uniq([text, ...listExpansions(text), ...listSynonyms(text)]),
    corrections: [],
    isOptional: hasRequiredWord && OPTIONAL_WORDS.has(text),
  }));
  return { terms, normalizedName: normalizeName(words.join(' ')), state };
}

/** Hikers write Vernal Falls for Vernal Fall. The reverse case matches as a prefix. */
function listSynonyms(word: string): string[] {
  const singular = /^[a-z]{3,}s$/.test(word) ? word.slice(0, -1) : word;
  return singular === 'waterfall' ? [singular, 'falls', 'fall'] : [singular];
}
