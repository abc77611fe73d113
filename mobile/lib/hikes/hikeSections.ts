import { format } from 'date-fns/format';
import { groupBy } from 'es-toolkit';

import type { Hike } from './hike';

export interface HikeSection {
  title: string;
  data: Hike[];
}

function getSectionTitle({ state, startedAtMs }: Hike, currentYear: number): string {
  if (state !== 'saved') return 'Not saved yet';
  const isCurrentYear = new Date(startedAtMs).getFullYear() === currentYear;
  return format(startedAtMs, isCurrentYear ? 'MMMM' : 'MMMM yyyy');
}

/** Groups `hikes` by month and keeps their order. */
export function buildHikeSections(hikes: Hike[], currentYear: number): HikeSection[] {
  const hikesByTitle = groupBy(hikes, (hike) => getSectionTitle(hike, currentYear));
  return Object.entries(hikesByTitle).map(([title, data]) => ({ title, data }));
}
