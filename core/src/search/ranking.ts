import { meanBy, sortBy, sumBy } from 'es-toolkit';

import { METERS_PER_KILOMETER } from '../units/length';
import type { ParsedQuery, QueryTerm } from './parseQuery';
import { GENERIC_WORDS } from './terms';

/** How well a term matches a word, where a whole word is 1. */
const MIN_PREFIX_QUALITY = 0.65;
const MAX_PREFIX_QUALITY = 0.9;
const CORRECTION_QUALITY = 0.55;
const CONTEXT_QUALITY = 0.5;

/** The parts of the match score, which add up to 1. */
const QUALITY_WEIGHT = 0.6;
const COVERAGE_WEIGHT = 0.3;
const ORDER_WEIGHT = 0.1;

/** Leaving out a generic word costs little: `yosemite` nearly is Yosemite National Park. */
const GENERIC_WORD_WEIGHT = 0.15;

/** A famous place far away outranks an obscure namesake nearby, but not a notable one. */
const PROMINENCE_WEIGHT = 0.6;
const PROXIMITY_WEIGHT = 0.3;

/** Proximity counts half at about an hour's drive. */
const HALF_PROXIMITY_DISTANCE_M = 80 * METERS_PER_KILOMETER;

export interface SearchableText {
  normalizedName: string;
  /** Other words that find the entry, such as a trail's park, separated by spaces. */
  context: string;
}

/** From 0 for no match to 1 for the exact name. */
export function scoreMatch(
  query: ParsedQuery,
  { normalizedName, context }: SearchableText,
): number {
  const words = normalizedName.split(' ');
  const matches = matchTerms(query.terms, words, context.split(' '));
  const quality = matches ? meanBy(matches, (match) => match.quality) : 0;
  // `lake` asks for lakes, not for the places that are named just Lake.
  if (GENERIC_WORDS.has(query.normalizedName)) return QUALITY_WEIGHT * quality;
  if (removeSpaces(query.normalizedName) === removeSpaces(normalizedName)) return 1;
  if (!matches) return 0;

  const wordIndexes = matches.flatMap((match) => match.wordIndex ?? []);
  const matchedWords = words.filter((_word, index) => wordIndexes.includes(index));
  const coverage = sumBy(matchedWords, getWordWeight) / sumBy(words, getWordWeight);
  const order = startsNameInOrder(wordIndexes, words) ? 1 : 0;
  return QUALITY_WEIGHT * quality + COVERAGE_WEIGHT * coverage + ORDER_WEIGHT * order;
}

/** `matchScore` and `prominence` are from 0 to 1. The higher result ranks first. */
export function scoreResult(matchScore: number, prominence: number, distanceM = Infinity): number {
  const proximity = 1 / (1 + distanceM / HALF_PROXIMITY_DISTANCE_M);
  return matchScore + PROMINENCE_WEIGHT * prominence + PROXIMITY_WEIGHT * proximity;
}

export function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

interface TermMatch {
  quality: number;
  /** Null for a match in the context. */
  wordIndex: number | null;
}

/** Gives each term its best unused word, in the order of `terms`. Null when a required term has none. */
function matchTerms(terms: QueryTerm[], words: string[], context: string[]): TermMatch[] | null {
  const contextTerms = listContextTerms(terms, context);
  const matchesByTerm = new Map<QueryTerm, TermMatch>();
  const usedWordIndexes = new Set<number | null>();
  // An optional or shorter term must not take the only word that another term matches.
  for (const term of sortBy(terms, ['isOptional', ({ text }) => -text.length])) {
    const contextQuality = contextTerms.includes(term) ? CONTEXT_QUALITY : 0;
    let best: TermMatch = { quality: contextQuality, wordIndex: null };
    for (const [wordIndex, word] of words.entries()) {
      const quality = usedWordIndexes.has(wordIndex) ? 0 : getWordQuality(term, word);
      if (quality > best.quality) best = { quality, wordIndex };
    }
    if (best.quality === 0 && !term.isOptional) return null;
    if (best.quality > 0) matchesByTerm.set(term, best);
    usedWordIndexes.add(best.wordIndex);
  }
  return terms.flatMap((term) => matchesByTerm.get(term) ?? []);
}

/** The terms that `context` holds. Generic words alone do not count: `lake` is not Lake Tahoe. */
function listContextTerms(terms: QueryTerm[], context: string[]): QueryTerm[] {
  const listMatchedWords = ({ words, corrections }: QueryTerm): string[] =>
    context.filter((word) => words.includes(word) || corrections.includes(word));
  const isIdentified = terms.flatMap(listMatchedWords).some((word) => !GENERIC_WORDS.has(word));
  return isIdentified ? terms.filter((term) => listMatchedWords(term).length > 0) : [];
}

function getWordQuality({ text, words, corrections }: QueryTerm, word: string): number {
  if (words.includes(word)) return 1;
  if (word.startsWith(text)) {
    const typedFraction = text.length / word.length;
    return MIN_PREFIX_QUALITY + (MAX_PREFIX_QUALITY - MIN_PREFIX_QUALITY) * typedFraction;
  }
  return corrections.includes(word) ? CORRECTION_QUALITY : 0;
}

function getWordWeight(word: string): number {
  return GENERIC_WORDS.has(word) ? GENERIC_WORD_WEIGHT : 1;
}

/** True when the indexes ascend, and only generic words come before the first. */
function startsNameInOrder(wordIndexes: number[], words: string[]): boolean {
  return (
    wordIndexes.length > 0 &&
    words.slice(0, wordIndexes[0]).every((word) => GENERIC_WORDS.has(word)) &&
    wordIndexes.every((wordIndex, index) => wordIndex > (wordIndexes[index - 1] ?? -1))
  );
}
