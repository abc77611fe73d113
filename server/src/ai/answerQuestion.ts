import { EATING_OR_HANDLING_ANSWER } from '@lodgepole/core/ai/warnings';
import {
  type AnswerSource,
  type AskRequest,
  type AskResponse,
  sourceKindSchema,
} from '@lodgepole/core/api/ai';
import { toOptionalLatLon } from '@lodgepole/core/geo/coordinates';
import { formatCount } from '@lodgepole/core/units/quantity';
import { z } from 'zod';

import type { AiDependencies } from './aiDependencies';
import type { AlertFacts, HikeContext } from './model/modelTask';
import { paragraphSchema, runTask } from './model/runTask';
import { hasSafetyVerdict, isEatingOrHandlingQuestion } from './safetyFilters';
import { buildHikeContext, loadSurroundings } from './surroundings';

const askOutputSchema = z.object({
  kind: z.enum(['answer', 'unknown', 'eating_or_handling']),
  text: paragraphSchema,
  sourceKinds: z.array(sourceKindSchema),
});
export type AskOutput = z.infer<typeof askOutputSchema>;

const UNKNOWN_RESPONSE: AskResponse = {
  kind: 'unknown',
  text: "I don't know. The trail data I have doesn't cover that.",
  sources: [],
  isSample: false,
};

const WARNING_RESPONSE: AskResponse = {
  kind: 'warning',
  text: EATING_OR_HANDLING_ANSWER,
  sources: [],
  isSample: false,
};

function isContextEmpty({ trail, places, land, alerts }: HikeContext): boolean {
  return !trail && !land && places.length === 0 && alerts.active.length === 0;
}

function getAlertsLabel({ active, uncheckedSubjects }: AlertFacts): string {
  if (active.length > 0) return formatCount(active.length, 'active alert');
  return uncheckedSubjects.length > 0 ? 'Alerts out of date' : 'No active alerts';
}

function listSources({ trail, places, land, conditions, alerts }: HikeContext): AnswerSource[] {
  const sources: AnswerSource[] = [];
  if (trail) sources.push({ kind: 'trail', label: trail.name });
  if (places.length > 0) sources.push({ kind: 'places', label: 'Nearby places' });
  if (land) sources.push({ kind: 'land', label: land.title });
  if (conditions.length > 0) {
    sources.push({ kind: 'conditions', label: formatCount(conditions.length, 'condition report') });
  }
  sources.push({ kind: 'alerts', label: getAlertsLabel(alerts) });
  return sources;
}

export async function answerQuestion(
  dependencies: AiDependencies,
  request: AskRequest,
): Promise<AskResponse> {
  const { languageModel } = dependencies;
  const { question, trailId, units } = request;
  if (isEatingOrHandlingQuestion(question)) return WARNING_RESPONSE;

  const surroundings = await loadSurroundings(dependencies, toOptionalLatLon(request), trailId);
  const context = surroundings && buildHikeContext(surroundings, units);
  if (!context || isContextEmpty(context)) return UNKNOWN_RESPONSE;

  const { kind, text, sourceKinds } = await runTask(
    languageModel,
    { name: 'ask', data: { question, context } },
    askOutputSchema,
  );
  if (kind === 'eating_or_handling' || hasSafetyVerdict(text)) return WARNING_RESPONSE;

  const { isSample } = languageModel;
  const sources = listSources(context).filter((source) => sourceKinds.includes(source.kind));
  const isGrounded = kind === 'answer' && text !== '' && sources.length > 0;
  return isGrounded ? { kind, text, sources, isSample } : { ...UNKNOWN_RESPONSE, isSample };
}
