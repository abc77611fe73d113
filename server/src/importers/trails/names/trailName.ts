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
  // PACIFIC CREST_SISKIYOU
  /(?<= .*)_.*$/,
  /, mile(post)? \d.*$/i,
];

/** Also matches "N.R.T.", and what is left of it in a name that was cut short. */
const DESIGNATION =
  /\b((national|nat'?l\.?) (scenic|historic|rec\w*\.?)( t\w*)?|n\.[rs]\.t\.?)(?= -|$)/i;

const PART_SEPARATOR = / -+ ?|-+ |--+|(?<=trail)-/gi;
/** After the period of "Mt.Tallac" and "N.Fork", but not within "C.C.C." */
const MISSING_SPACE = /(?<=\p{L}{2}\.)(?=\p{L})|(?<=\b\p{L}\.)(?=\p{L}{2})/gu;
/** Only at the start or before "Fork": elsewhere it is a person's initial. */
const DIRECTION_INITIAL = /^[nsew]\.? (?=\p{L}{2})|(?<=^| )[nsewm]\.? (?=fo?r?k\b)/giu;
/** "Mt" is "Mount" before a name, and "Mountain" after one. */
const TRAILING_MOUNT = /(?<=\p{L} )mt\.?(?= ?\/| (trail|trl?|loop|spur|route|road|rd)\b|$)/iu;
const SURNAME_PREFIX = /^(mc|o['’])(\p{L})(?=\p{L}*[aeiouy])/iu;
/** "The Narrows" and "Trail of the Cedars" are complete, unlike "Trail Creek". */
const COMPLETE_NAME_START = /^(The|(Trail|Path|Road|Route) (to|of|from|[A-Z]|\d+))\b/;
/** A letter, a number or a warning that follows "Trail", as in "Pearl Trail 2". */
const NAME_SUFFIX = /((?<!\b(?:to|Point|Highway)) (?:[A-Z]|[A-Z]?\d{1,2}[A-Z]?)| \(.*\))?$/;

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
  const spacedText = (text === text.toUpperCase() ? text.toLowerCase() : text)
    .replaceAll('_', ' ')
    .replace(PART_SEPARATOR, ' - ')
    .replace(MISSING_SPACE, ' ');
  const parts = expandAbbreviations(spacedText)
    .split(' - ')
    .map((part) => titleCase(collapseSpaces(part), { smallWords: LOWER_CASE_WORDS }));
  // "PCT - PACIFIC CREST" repeats the name as an abbreviation.
  return uniqBy(parts.filter(Boolean), getNameKey).join(' - ');
}

function expandAbbreviations(text: string): string {
  return text
    .replace(DESIGNATION, 'Trail')
    .replace(DIRECTION_INITIAL, expandDirection)
    .replace(TRAILING_MOUNT, 'Mountain')
    .replace(/\bcut[ -]off\b/gi, 'Cutoff')
    .replace(/ st\.?$/i, ' Street')
    .replace(/ dr\.?$/i, ' Drive')
    .replace(/^cr(?= \d)/i, 'County Road')
    .replace(/[\p{L}\p{N}'’]+\.?/gu, formatWord)
    .replace(/( trail|,) trail\b/gi, ' Trail');
}

function expandDirection(initial: string): string {
  return `${DIRECTION_BY_INITIAL.get(initial.charAt(0).toLowerCase())} `;
}

function formatWord(word: string): string {
  const bareWord = word.toLowerCase().replace(/\.$/, '');
  const isCode = /\d/.test(bareWord) && !/^\d+(st|nd|rd|th)$/.test(bareWord);
  if (isCode || ACRONYMS.has(bareWord) || /^\p{L}\.$/u.test(word)) return word.toUpperCase();
  if (LOWER_CASE_WORDS.has(bareWord)) return word.toLowerCase();
  return EXPANSION_BY_ABBREVIATION.get(bareWord) ?? correctInnerCase(word);
}

/** "Devil's", "McConnell" and "O'Brien". */
function correctInnerCase(word: string): string {
  return word
    .replace(/(?<=['’])S$/, 's')
    .replace(
      SURNAME_PREFIX,
      (_match, prefix: string, letter: string) => titleCase(prefix) + letter.toUpperCase(),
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
    FINAL_ROUTE_NOUNS.has(lastWord) ||
    [lastWord, ...words.slice(1)].some((word) => ROUTE_NOUNS.has(word));
  if (hasRouteNoun || COMPLETE_NAME_START.test(name)) return name;
  return name.replace(NAME_SUFFIX, ' Trail$1');
}
