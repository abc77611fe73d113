import { deburr, isSubset } from 'es-toolkit';

const MAX_SLUG_LENGTH = 60;

/** Lower-case words without accents or apostrophes. */
export function splitWords(name: string): string[] {
  const plainName = deburr(name).toLowerCase().replace(/['’ʻ]/g, '');
  return plainName.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words that tell one trail from another, in the singular. */
export function getKeyWords(name: string): string[] {
  return splitWords(name)
    .map((word) => word.replace(/(?<=..)s$/, ''))
    .filter((word) => word !== 'trail' && word !== 'the');
}

/** Equal for spellings of one name, such as "Bayview Trail" and "Bay View". */
export function getNameKey(name: string): string {
  // A doubled letter is the commonest difference between two spellings.
  return getKeyWords(name)
    .join('')
    .replace(/(\p{L})\1+/gu, '$1');
}

/** Whether `name` has every key word of `otherName`. */
export function includesName(name: string, otherName: string): boolean {
  return isSubset(getKeyWords(name), getKeyWords(otherName));
}

/** ASCII words joined by hyphens, such as `mount-tallac-trail`. */
export function getNameSlug(name: string): string {
  const asciiWords = splitWords(name).filter((word) => /^\w+$/.test(word));
  return asciiWords.join('-').slice(0, MAX_SLUG_LENGTH);
}
