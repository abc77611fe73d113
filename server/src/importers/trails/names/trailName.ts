import { uniqBy } from 'es-toolkit';
import { titleCase } from 'title-case';

import { getNameKey, splitWords } from './nameKey';
import {
  ACRONYMS,
  DIRECTION_BY_INITIAL,
  EXPANSION_BY_ABBREVIATION,
  FINAL_ROUTE_NOUNS,
  GENERIC_WORDS,
  LOWER_CASE_WORDS,
  ROUTE_NOUNS,
} from './vocabulary';

export interface TrailName {
  /** Null where the source has only a number, a placeholder or a generic description. */
  name: string | null;
  trailNumber: string | null;
}

/** Longer text is a remark that was typed into the name field. */
const MAX_NAME_LENGTH = 120;

const TRAIL_NUMBERS = [
  // Velma Lakes (17E34)
  /\((\d[\dA-Z.-]*)\)/i,
  // Trail 7/Woodland, 18 - Kisil Point
  /^(?:trail )?#?(\d+[A-Z]?)(?: ?\/| - |_)(?= ?[A-Z])/i,
  // TR-16 Sawmill
  /^tr-(\d+)/i,
  // Pacific Crest #2000
  /(?:#|\bNo\.) ?(\d[\dA-Z.]*)/i,
  // Paradise 2E02, Traitors Cove 804030
  /\b(\d{1,2}[NSEW]\d{2}[\dA-Z.]*|\d{6,}|\d{4}$)/i,
];

/** Text that divides one trail into administrative pieces. A warning in parentheses stays. */
const SEGMENT_LABELS = [
  /\((?!unmaintained|washed out)[^)]*(\)|$)/gi,
  /\b(section|segment|seg|part|phase|pts?)\.? (\d[\d-]*|[A-Z]|[IV]+)$/i,
  /, mile(post)? \d.*$/i,
];

/** Also matches what is left of it in a name that was cut short. */
const DESIGNATION = /\b(national|nat'?l\.?) (scenic|historic|rec\w*\.?)( t\w*)?(?= -|$)/i;

/** Turns a publisher's name, such as `MT. TALLAC (17E33)`, into one for display. */
export function parseTrailName(sourceName: string, sourceNumber = ''): TrailName {
  const text = sourceName.length > MAX_NAME_LENGTH ? '' : collapseSpaces(sourceName.normalize());
  const numberMatch = TRAIL_NUMBERS.map((pattern) => pattern.exec(text)).find(Boolean);
  const name = formatName(removeSegmentLabels(text.replace(numberMatch?.[0] ?? '', ' ')));
  return {
    name: isDistinctive(name) ? appendRouteNoun(name) : null,
    trailNumber: /\d/.test(sourceNumber) ? sourceNumber : (numberMatch?.[1] ?? null),
  };
}

function collapseSpaces(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').replace(/^[ ,:;/*-]+|[ ,:;/*-]+$/g, '');
}

function removeSegmentLabels(text: string): string {
  return SEGMENT_LABELS.reduce((rest, label) => collapseSpaces(rest.replace(label, ' ')), text);
}

function formatName(text: string): string {
  const parts = (text === text.toUpperCase() ? text.toLowerCase() : text)
    .replace(/_| -+ ?|-+ |--+|(?<=trail)-/gi, ' - ')
    .replace(/(?<=\p{L}{2}\.)(?=\p{L})|(?<=\b\p{L}\.)(?=\p{L}{2})/gu, ' ')
    .replace(/\bcut[ -]off\b/gi, 'cutoff')
    .replace(DESIGNATION, 'Trail')
    .replace(/^([nsew])\.? (?=\p{L}{2})|\b([nsewm])\.? (?=fo?r?k\b)/giu, expandDirection)
    .replace(/[\p{L}\p{N}'’]+\.?/gu, formatWord)
    .replace(/( trail|,) trail\b/gi, ' Trail')
    .replace(/ st\.?$/i, ' Street')
    .replace(/ dr\.?$/i, ' Drive')
    .replace(/(?<=\p{L}) Mount(?= ?\/| (trail|loop|spur|route|road)\b|$)/iu, ' Mountain')
    .split(' - ')
    .map((part) => titleCase(collapseSpaces(part), { smallWords: LOWER_CASE_WORDS }));
  // "PCT - PACIFIC CREST" says the same thing twice.
  return uniqBy(parts.filter(Boolean), getNameKey).join(' - ');
}

function expandDirection(initial: string): string {
  return `${DIRECTION_BY_INITIAL.get(initial.charAt(0).toLowerCase())} `;
}

function formatWord(word: string): string {
  const bareWord = word.toLowerCase().replace(/\.$/, '');
  const isCode = /\d/.test(bareWord) && !/^\d+(st|nd|rd|th)$/.test(bareWord);
  if (isCode || ACRONYMS.has(bareWord) || /^\p{L}\.$/u.test(word)) return word.toUpperCase();
  if (LOWER_CASE_WORDS.has(bareWord)) return word.toLowerCase();
  return (
    EXPANSION_BY_ABBREVIATION.get(bareWord) ??
    word
      .replace(/(?<=['’])S$/, 's')
      .replace(/^(mc|o['’])(\p{L})(?=\p{L}{2})/iu, (_match, prefix: string, letter: string) =>
        titleCase(prefix).concat(letter.toUpperCase()),
      )
  );
}

function isDistinctive(name: string): boolean {
  const words = splitWords(name.replace(/^(national )?forest (service )?(road|route)\b/i, ''));
  return words.some((word) => /^\p{L}{3,}$|^\P{ASCII}+$/u.test(word) && !GENERIC_WORDS.has(word));
}

function appendRouteNoun(name: string): string {
  const words = splitWords(name);
  // A designator, as in "Brunel Spur A", follows the noun.
  const lastWord = words.findLast((word) => /^\p{L}{2,}$/u.test(word)) ?? '';
  const hasRouteNoun =
    FINAL_ROUTE_NOUNS.has(lastWord) || words.some((word) => ROUTE_NOUNS.has(word));
  if (hasRouteNoun || words[0] === 'the') return name;
  return name.replace(
    /((?<!\b(?:to|Point|Highway)) (?:[A-Z]|[A-Z]?\d{1,2}[A-Z]?)| \(.*\))?$/,
    ' Trail$1',
  );
}
