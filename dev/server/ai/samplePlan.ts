import { getDistanceM } from '@lodgepole/core/geo/distance';
import type { PlanCandidate, PlanData } from '@lodgepole/server/ai/model/modelTask';
import type { PlanOutput } from '@lodgepole/server/ai/planTrip';
import { compact, sortBy, sumBy } from 'es-toolkit';

import { formatList } from './sampleTexts';

/** The trails of one day are a short drive apart. */
const MAX_SAME_DAY_DISTANCE_M = 10_000;

/** Each day has one of the best candidates, and a second trail if both fit the target length. */
function groupCandidates({ candidates, dayCount, targetDayLengthM }: PlanData): PlanCandidate[][] {
  const unusedTrails = new Set(candidates.slice(dayCount));
  return candidates.slice(0, dayCount).map((firstTrail) => {
    const secondTrail = [...unusedTrails].find(
      ({ lengthM, midpoint }) =>
        firstTrail.lengthM + lengthM <= targetDayLengthM &&
        getDistanceM(firstTrail.midpoint, midpoint) <= MAX_SAME_DAY_DISTANCE_M,
    );
    if (secondTrail) unusedTrails.delete(secondTrail);
    return compact([firstTrail, secondTrail]);
  });
}

function getOpeningPhrase(dayIndex: number, dayCount: number): string {
  if (dayCount === 1) return 'Spend the day on';
  if (dayIndex === 0) return 'Find your legs on';
  return dayIndex === dayCount - 1 ? 'Finish with' : 'Carry on with';
}

export function buildSamplePlan(data: PlanData): PlanOutput {
  const { regionName, dayCount } = data;
  const groups = sortBy(groupCandidates(data), [
    (trails) => sumBy(trails, ({ lengthM }) => lengthM),
  ]);
  return {
    summary:
      dayCount === 1
        ? `A day around ${regionName}, as close to your distance as its trails allow.`
        : `Day hikes around ${regionName}, building from the shortest day to the longest.`,
    days: groups.map((trails, dayIndex) => {
      const names = formatList(trails.map(({ name }) => name));
      const area = trails[0]?.areaName ? `, in ${trails[0].areaName}` : '';
      return {
        trailIds: trails.map(({ id }) => id),
        note: `${getOpeningPhrase(dayIndex, dayCount)} ${names}${area}.`,
      };
    }),
  };
}
