const DEGREES_PATTERN = /^[-+−]?\d+([.,]\d+)?(e[-+]?\d+)?°?$/i;

/** Returns NaN for other text. Degrees stay below 1,000, so a comma is a decimal separator. */
export function parseDecimalDegrees(text: string): number {
  if (!DEGREES_PATTERN.test(text)) return NaN;
  return Number.parseFloat(text.replace('−', '-').replace(',', '.'));
}
