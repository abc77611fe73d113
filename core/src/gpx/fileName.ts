/** At 4 bytes a character, the name stays below the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Lodgepole';

/** Windows cannot save an attachment with one of these names. */
const RESERVED_STEM = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** The letters and digits of `name`, joined by hyphens, with `extension`. */
export function buildFileName(name: string, extension: string): string {
  const truncatedName = Array.from(name.replace(/['’]/g, '')).slice(0, MAX_STEM_LENGTH).join('');
  const stem = truncatedName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join('-') ?? DEFAULT_STEM;
  return `${RESERVED_STEM.test(stem) ? DEFAULT_STEM : stem}.${extension}`;
}
