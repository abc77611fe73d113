import { parseQuery, type QueryTerm } from '@lodgepole/core/search/parseQuery';
import { splitWords } from '@lodgepole/core/search/terms';
import { range } from 'es-toolkit';

export interface MatchSpan {
  text: string;
  isMatch: boolean;
}

function foldWord(word: string): string {
  return splitWords(word).join('');
}

/** The number of leading characters of `word` that `term` matches. */
function getMatchLength(word: string, term: QueryTerm): number {
  if (term.words.includes(foldWord(word))) return word.length;
  if (!foldWord(word).startsWith(term.text)) return 0;
  // Folding drops apostrophes, so the match can be longer than the term.
  const lengths = range(term.text.length, word.length);
  return lengths.find((length) => foldWord(word.slice(0, length)) === term.text) ?? word.length;
}

/** Splits `name` into the parts that `searchText` matches, by the rules of search, and the rest. */
export function splitByMatch(name: string, searchText: string): MatchSpan[] {
  const terms = parseQuery(searchText)[0]?.terms ?? [];
  return name
    .split(/([\s\-/()]+)/)
    .flatMap((word) => {
      const matchLength = Math.max(0, ...terms.map((term) => getMatchLength(word, term)));
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter(({ text }) => text !== '');
}
