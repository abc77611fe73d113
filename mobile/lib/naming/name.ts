export const MAX_NAME_LENGTH = 100;

/** A hike's or route's name as one line, without control characters or lone surrogates. */
export function normalizeName(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim();
}
