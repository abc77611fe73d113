/** The first word replaces the abbreviation in a name. A query accepts each of them. */
const WORDS_BY_ABBREVIATION = new Map([
  ['mt', ['mount', 'mountain']],
  ['mtn', ['mountain', 'mount']],
  ['mtns', ['mountains']],
  ['pk', ['peak', 'park']],
  ['st', ['saint', 'street', 'state']],
  ['ste', ['sainte']],
  ['ft', ['fort']],
  ['pt', ['point']],
  ['lk', ['lake']],
  ['ck', ['creek']],
  ['cr', ['creek']],
  ['crk', ['creek']],
  ['fk', ['fork']],
  ['cyn', ['canyon']],
  ['mdw', ['meadow']],
  ['spgs', ['springs']],
  ['rd', ['road']],
  ['tr', ['trail']],
  ['trl', ['trail']],
  ['natl', ['national']],
  ['n', ['north']],
  ['s', ['south']],
  ['e', ['east']],
  ['w', ['west']],
]);

/** No word starts with one of these, so replacing them never spoils a half-typed word. */
const PHRASES_BY_ACRONYM = new Map([
  ['np', ['national', 'park']],
  ['nf', ['national', 'forest']],
  ['pct', ['pacific', 'crest', 'trail']],
  ['jmt', ['john', 'muir', 'trail']],
  ['cdt', ['continental', 'divide', 'trail']],
]);

/** A name need not contain these to match. */
export const OPTIONAL_WORDS = new Set(['the', 'of', 'and', 'trail', 'trails', 'hike', 'hikes']);

/** These words give the kind of a feature, and do not identify it. */
export const GENERIC_WORDS = new Set([
  ...OPTIONAL_WORDS,
  ...['mount', 'mountain', 'mountains', 'peak', 'pass', 'ridge', 'canyon', 'valley', 'basin'],
  ...['lake', 'lakes', 'reservoir', 'pond', 'fall', 'falls', 'creek', 'river', 'spring', 'springs'],
  ...['national', 'state', 'park', 'forest', 'wilderness', 'monument', 'recreation', 'area'],
  ...['scenic', 'loop', 'waterfall', 'waterfalls'],
]);

/** Lower-case ASCII words without accents or apostrophes. Any other character separates words. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .replace(/['`´‘’ʻʼ]/g, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const words = foldedText.match(/[a-z0-9]+/g) ?? [];
  return words.flatMap((word) => PHRASES_BY_ACRONYM.get(word) ?? word);
}

export function listExpansions(word: string): string[] {
  return WORDS_BY_ABBREVIATION.get(word) ?? [];
}

/** The form in which names are indexed and compared: `Mt. St. Helens` is `mount saint helens`. */
export function normalizeName(name: string): string {
  return splitWords(name)
    .map((word) => listExpansions(word)[0] ?? word)
    .join(' ');
}
