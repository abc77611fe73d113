import type { OrganismKind } from '../api/ai';

export const NEVER_EAT_WARNING = 'Never eat or handle based on this app.';

/** The whole answer to a question about eating or handling something. */
export const EATING_OR_HANDLING_ANSWER = `${NEVER_EAT_WARNING} It can be wrong, and a mistake can be deadly. If someone has eaten something wild or been bitten, call 911 or Poison Control at 1-800-222-1222.`;

export const WARNING_BY_KIND: Record<OrganismKind, string> = {
  mushroom: 'Deadly mushrooms have close look-alikes, and a photo cannot tell them apart.',
  plant: 'Many plants are poisonous or burn the skin, and a photo cannot rule that out.',
  animal: 'Keep your distance. Any wild animal can bite, sting or carry disease.',
  bird: 'Keep your distance from birds and nests. Wild birds can carry disease.',
  unknown: 'Leave it where it is, and keep your distance.',
};

/** Below this, a label is little better than a guess between look-alikes. */
const MIN_LIKELY_CONFIDENCE = 0.6;

export function getIdentificationWarning(kind: OrganismKind): string {
  return `${NEVER_EAT_WARNING} ${WARNING_BY_KIND[kind]}`;
}

/** An identification with low confidence must read as unsure. */
export function isLowConfidence(confidence: number): boolean {
  return confidence < MIN_LIKELY_CONFIDENCE;
}
