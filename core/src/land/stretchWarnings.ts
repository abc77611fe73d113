import { sumBy } from 'es-toolkit';

import type { LandStretch } from '../api/land';
import { formatProximity, type UnitSystem } from '../units/length';
import { getStretchLengthM } from './stretches';
import type { LandWording } from './wording';

type WarningKind = NonNullable<LandStretch['warning']>;

interface StretchWarning extends LandWording {
  kind: WarningKind;
}

/** `formatProximity` rounds to tens, which would show a shorter stretch as 0. */
const MIN_DISPLAYED_LENGTH_M = 5;

/** The most serious first. */
const WARNING_TEMPLATES: { kind: WarningKind; land: string; detail: string }[] = [
  {
    kind: 'private',
    land: 'private land',
    detail: 'Check that the trail has a public right of way, and stay on it.',
  },
  { kind: 'closed', land: 'closed land', detail: 'Check with the land manager before you go.' },
  {
    kind: 'no_record',
    land: 'land with no public record',
    detail: 'It may be private. Watch for signs, and stay on the trail.',
  },
];

export function formatStretchLength(lengthM: number, units: UnitSystem): string {
  return formatProximity(Math.max(lengthM, MIN_DISPLAYED_LENGTH_M), units);
}

/** One warning for each kind that the line has, with its total length. */
export function listStretchWarnings(stretches: LandStretch[], units: UnitSystem): StretchWarning[] {
  return WARNING_TEMPLATES.flatMap(({ kind, land, detail }) => {
    const matches = stretches.filter(({ warning }) => warning === kind);
    if (matches.length === 0) return [];
    const length = formatStretchLength(sumBy(matches, getStretchLengthM), units);
    return { kind, headline: `Crosses ${length} of ${land}`, detail };
  });
}
