import { describe, expect, it } from 'vitest';

import { expandUnits } from '../expandUnits';

describe('expandUnits', () => {
  it.each([
    ['It runs 7.7 mi and climbs 2,192 ft.', 'It runs 7.7 miles and climbs 2,192 feet.'],
    ['1 h 05 min', '1 hour 5 minutes'],
    ['0.4 km', '0.4 kilometers'],
    ['3 meadows', '3 meadows'],
  ])('turns "%s" into "%s"', (text, expectedText) => {
    expect(expandUnits(text)).toBe(expectedText);
  });
});
