const UNIT_NAMES = {
  mi: { singular: 'mile', plural: 'miles' },
  km: { singular: 'kilometer', plural: 'kilometers' },
  ft: { singular: 'foot', plural: 'feet' },
  m: { singular: 'meter', plural: 'meters' },
  h: { singular: 'hour', plural: 'hours' },
  min: { singular: 'minute', plural: 'minutes' },
};

const QUANTITY_PATTERN = /\b(\d[\d,.]*)\s(mi|km|ft|m|h|min)\b/g;
const LEADING_ZERO_PATTERN = /^0(?=\d)/;

/** `4 h 05 min` becomes `4 hours 5 minutes`: a speech synthesizer can misread the symbols. */
export function expandUnits(text: string): string {
  return text.replace(QUANTITY_PATTERN, (_match, digits: string, unit: keyof typeof UNIT_NAMES) => {
    const value = digits.replace(LEADING_ZERO_PATTERN, '');
    const { singular, plural } = UNIT_NAMES[unit];
    return `${value} ${value === '1' ? singular : plural}`;
  });
}
