import { format } from 'date-fns/format';
import { groupBy } from 'es-toolkit';

import type { Hike } from './hike';

export interface HikeSection {
  title: string;
  data: Hike[];
}

function getSectionTitle({ state, startedAtMs }: Hike, selectedYear: number): string {
  if (state !== 'saved') return 'Not saved yet';
  const isSelectedYear = new Date(startedAtMs).getFullYear() === selectedYear;
  return format(startedAtMs, isSelectedYear ? 'MMMM' : 'MMMM yyyy');
}

/** Groups `hikes` by month and keeps their order. */
export function buildHikeSections(hikes: Hike[], selectedYear: number): HikeSection[] {
  const hikesByTitle = groupBy(hikes, (hike) => getSectionTitle(hike, selectedYear));
  return Object.entries(hikesByTitle).map(([title, data]) => ({ title, data }));
}
