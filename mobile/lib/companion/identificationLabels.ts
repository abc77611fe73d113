import { isLowConfidence } from '@lodgepole/core/ai/warnings';
import type { IdentifyResponse, OrganismKind } from '@lodgepole/core/api/ai';

const KIND_LABELS: Record<OrganismKind, string> = {
  mushroom: 'Mushroom',
  plant: 'Plant',
  animal: 'Animal',
  bird: 'Bird',
  unknown: 'No match',
};

interface IdentificationLabels {
  category: string;
  title: string;
  isUnsure: boolean;
  /** Rounded down, so that it never overstates. Null when nothing was recognized. */
  confidencePercent: number | null;
}

export function getIdentificationLabels({
  kind,
  label,
  confidence,
}: IdentifyResponse): IdentificationLabels {
  const category = KIND_LABELS[kind];
  if (kind === 'unknown') {
    return { category, title: 'Not sure what this is', isUnsure: true, confidencePercent: null };
  }
  // The inner rounding removes floating-point error: 0.58 * 100 is 57.99999999999999.
  const confidencePercent = Math.floor(Math.round(confidence * 1000) / 10);
  return isLowConfidence(confidence)
    ? {
        category: `${category} · Not sure`,
        title: `Possibly ${label}`,
        isUnsure: true,
        confidencePercent,
      }
    : { category, title: label, isUnsure: false, confidencePercent };
}
