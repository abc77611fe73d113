import type { LandStretch } from '@lodgepole/core/api/land';

interface AccessSummary {
  text: string;
  tone: 'success' | 'warning';
}

/** One line about the access along a line that has no stretch warning. */
export function summarizeAccess(stretches: LandStretch[]): AccessSummary {
  const noDataCount = stretches.filter(({ status }) => status === 'no_data').length;
  if (noDataCount === stretches.length)
    return { text: 'No land data along the way', tone: 'warning' };
  if (noDataCount > 0) return { text: 'No land data for part of the way', tone: 'warning' };
  if (stretches.some(({ parcel }) => parcel?.access !== 'public')) {
    return { text: 'Access may be limited on the way', tone: 'warning' };
  }
  return { text: 'Stays on land that is generally open', tone: 'success' };
}
