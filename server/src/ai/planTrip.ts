import type { PlanDay, PlanRequest, PlanResponse } from '@lodgepole/core/api/ai';
import { type Difficulty, difficultySchema, type Trail } from '@lodgepole/core/api/trails';
import { getBboxAround } from '@lodgepole/core/geo/bbox';
import { sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { listTrailsByFit } from '../trails/queries';
import type { AiDependencies } from './aiDependencies';
import { roundLatLon, toTrailFacts } from './facts';
import { ModelError } from './model/languageModel';
import type { PlanData } from './model/modelTask';
import { paragraphSchema, runTask } from './model/runTask';
import { removeSafetyVerdicts } from './safetyFilters';

/** A short drive from a town, lake or peak. */
const POINT_REGION_RADIUS_M = 25_000;
const MAX_TRAIL_COUNT_PER_DAY = 3;
/** Few trails match a distance exactly, so a day may exceed `distancePerDayM` by a quarter. */
const MAX_DAY_LENGTH_RATIO = 1.25;
const MAX_CANDIDATE_COUNT = 40;
/** About 1 km. */
const MIDPOINT_DIGIT_COUNT = 2;

const planOutputSchema = z.object({
  summary: paragraphSchema,
  days: z.array(
    z.object({
      trailIds: z.array(z.string()).min(1).max(MAX_TRAIL_COUNT_PER_DAY),
      note: paragraphSchema,
    }),
  ),
});
export type PlanOutput = z.infer<typeof planOutputSchema>;

/** An unrated trail can be of any difficulty, so only the highest limit admits it. */
function getDifficultyFilter(maxDifficulty: Difficulty): Difficulty[] | undefined {
  if (maxDifficulty === 'expert') return undefined;
  const difficulties = difficultySchema.options;
  return difficulties.slice(0, difficulties.indexOf(maxDifficulty) + 1);
}

function listCandidates(
  { database, catalog }: AiDependencies,
  { region, distancePerDayM, difficulty }: PlanRequest,
): Promise<Trail[]> {
  const preferences = { areaName: region.name, targetLengthM: distancePerDayM };
  return listTrailsByFit(database, catalog, preferences, {
    bbox: region.bbox ?? getBboxAround(region, POINT_REGION_RADIUS_M),
    difficulty: getDifficultyFilter(difficulty),
    minLengthM: distancePerDayM / MAX_TRAIL_COUNT_PER_DAY,
    maxLengthM: distancePerDayM * MAX_DAY_LENGTH_RATIO,
    limit: MAX_CANDIDATE_COUNT,
  });
}

function buildPlanData(request: PlanRequest, candidates: Trail[]): PlanData {
  return {
    regionName: request.region.name,
    dayCount: request.dayCount,
    targetDayLengthM: request.distancePerDayM,
    maxDayLengthM: request.distancePerDayM * MAX_DAY_LENGTH_RATIO,
    maxTrailCountPerDay: MAX_TRAIL_COUNT_PER_DAY,
    maxDifficulty: request.difficulty,
    candidates: candidates.map((trail) => ({
      ...toTrailFacts(trail, request.units),
      lengthM: trail.lengthM,
      midpoint: roundLatLon(trail.centroid, MIDPOINT_DIGIT_COUNT),
    })),
  };
}

/** The catalog's length of a point-to-point trail has no way back. */
function listOneWayNotices(trails: Trail[]): string[] {
  return trails
    .filter(({ routeType }) => routeType === 'point_to_point')
    .map(({ name }) => `${name} is one way, so allow for the way back.`);
}

function resolveDay({ trailIds, note }: PlanOutput['days'][number], candidates: Trail[]): PlanDay {
  const trails = trailIds.map((trailId) => {
    const trail = candidates.find(({ id }) => id === trailId);
    if (!trail) throw new ModelError('invalid_output', 'Plan has a trail id that is no candidate');
    return trail;
  });
  const isGainKnown = trails.every(({ gainM }) => gainM !== null);
  return {
    trails,
    note: [removeSafetyVerdicts(note), ...listOneWayNotices(trails)].join(' ').trim(),
    lengthM: sumBy(trails, ({ lengthM }) => lengthM),
    gainM: isGainKnown ? sumBy(trails, ({ gainM }) => gainM ?? 0) : null,
  };
}

function assertValidDays(days: PlanDay[], { dayCount, maxDayLengthM }: PlanData): void {
  if (days.length !== dayCount) {
    throw new ModelError('invalid_output', `Plan has ${days.length} days, expected ${dayCount}`);
  }
  const trails = days.flatMap((day) => day.trails);
  if (uniq(trails).length < trails.length) {
    throw new ModelError('invalid_output', 'Plan has a duplicate trail id');
  }
  if (days.some(({ lengthM }) => lengthM > maxDayLengthM)) {
    throw new ModelError('invalid_output', `Plan has a day longer than ${maxDayLengthM} m`);
  }
}

export async function planTrip(
  dependencies: AiDependencies,
  request: PlanRequest,
): Promise<PlanResponse> {
  const { languageModel } = dependencies;
  const candidates = await listCandidates(dependencies, request);
  if (candidates.length < request.dayCount) {
    return { status: 'too_few_trails', matchingTrailCount: candidates.length };
  }

  const data = buildPlanData(request, candidates);
  const output = await runTask(languageModel, { name: 'plan', data }, planOutputSchema);
  const days = output.days.map((day) => resolveDay(day, candidates));
  assertValidDays(days, data);
  const summary = removeSafetyVerdicts(output.summary);
  return { status: 'planned', summary, days, isSample: languageModel.isSample };
}
