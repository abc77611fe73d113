import { isKnownAgency } from '@lodgepole/core/land/agencies';
import { capitalize } from 'es-toolkit';

const PLACEHOLDER_PATTERN = /^(unnamed|unknown|unk|none|null|n\/a)\b/i;

/** Agencies often list a tract under the name of the person who sold or gave it. */
const DEED_PATTERN =
  /\b(et\.? (al|ux)|estate of|(family|living) trust|property|donation|acquisition|easement)\b/i;

/** Returns null for a name that tells a hiker nothing, or that can be a person's. */
export function normalizeUnitName(name: string | null): string | null {
  if (name === null || isKnownAgency(name)) return null;
  if (PLACEHOLDER_PATTERN.test(name) || DEED_PATTERN.test(name)) return null;
  // A single upper-case word is more likely an acronym than a shouted name.
  const isUpperCasePhrase = name === name.toUpperCase() && name.includes(' ');
  return isUpperCasePhrase ? name.replace(/[\p{L}']+/gu, (word) => capitalize(word)) : name;
}
