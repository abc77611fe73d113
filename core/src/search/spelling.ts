import { range } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';

import type { SelectRows } from './searchIndex';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** One edit turns a shorter word into too many others, and no name has a longer word. */
const CORRECTABLE_WORD = /^[a-z]{4,30}$/;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_CORRECTION_COUNT = 12;

/** The indexed words that `word` may be a misspelling of, most common first. */
export async function findCorrections(selectRows: SelectRows, word: string): Promise<string[]> {
  if (!CORRECTABLE_WORD.test(word)) return [];
  const nearWords = await findWordsWithinOneEdit(selectRows, word);
  if (nearWords.length === 0 && word.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    return findWordsWithinTwoEdits(selectRows, word);
  }
  // A word that exists is taken for a misspelling only of the words that are more common.
  return nearWords.includes(word) ? nearWords.slice(0, nearWords.indexOf(word)) : nearWords;
}

async function findWordsWithinOneEdit(selectRows: SelectRows, word: string): Promise<string[]> {
  const rows = await selectRows<{ word: string }>(
    `SELECT word
     FROM search_words
     WHERE word IN (SELECT value FROM json_each(?))
     ORDER BY name_count DESC
     LIMIT ?`,
    [JSON.stringify(listEdits(word)), MAX_CORRECTION_COUNT],
  );
  return rows.map((row) => row.word);
}

/** Two edits make too many strings to look up, so this scans the words with the same start. */
async function findWordsWithinTwoEdits(selectRows: SelectRows, word: string): Promise<string[]> {
  const start = word.slice(0, 2);
  const rows = await selectRows<{ word: string }>(
    `SELECT word
     FROM search_words
     WHERE word BETWEEN ? AND ? AND abs(length(word) - ?) <= 2
     ORDER BY name_count DESC`,
    [start, `${start}~`, word.length],
  );
  return rows
    .map((row) => row.word)
    .filter((candidate) => getEditDistance(word, candidate) <= 2)
    .slice(0, MAX_CORRECTION_COUNT);
}

/** Each deletion, transposition, replacement and insertion, which includes `word` itself. */
function listEdits(word: string): string[] {
  return range(word.length + 1).flatMap((index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.map((letter) => head + letter + tail.slice(1)),
      ...LETTERS.map((letter) => head + letter + tail),
    ];
  });
}
