import {
  MAX_SUBJECT_ID_LENGTH,
  type NarrateRequest,
  type NarrateResponse,
} from '@lodgepole/core/api/ai';
import type { UnitSystem } from '@lodgepole/core/units/length';

import type { AiDependencies } from './aiDependencies';
import { toNearbyPlaceFacts, toTrailFacts } from './facts';
import { generateParagraph } from './generateParagraph';
import type { NarrationSubject } from './model/modelTask';
import type { NearbyPlace } from './queries';
import { buildHikeContext, loadSurroundings, type Surroundings } from './surroundings';

/** About ten minutes' walk. */
const MAX_PLACE_DISTANCE_M = 700;
/** A peak is in view long before the hiker reaches it. */
const MAX_PEAK_DISTANCE_M = 1500;

function isInNarrationRange({ kind, distanceM }: NearbyPlace): boolean {
  return distanceM <= (kind === 'peak' ? MAX_PEAK_DISTANCE_M : MAX_PLACE_DISTANCE_M);
}

/** The id is built from the name, so two records of one feature are narrated once. */
function getSubjectId({ type, name }: NarrationSubject): string {
  return `${type}:${name}`.slice(0, MAX_SUBJECT_ID_LENGTH);
}

/** In narration order: the trail, the area, then places from the nearest. */
function listSubjects(
  { origin, trail, land, places }: Surroundings,
  units: UnitSystem,
): NarrationSubject[] {
  const subjects: NarrationSubject[] = [];
  if (trail) subjects.push({ type: 'trail', name: trail.name, trail: toTrailFacts(trail, units) });
  const areaName = land?.wildernessName ?? land?.unitName;
  if (land && areaName) subjects.push({ type: 'area', name: areaName, land });
  for (const nearbyPlace of places.filter(isInNarrationRange)) {
    const place = toNearbyPlaceFacts(nearbyPlace, origin, units);
    subjects.push({ type: 'place', name: place.name, place });
  }
  return subjects;
}

/** Ignores `trailId` when the hiker is far from that trail. */
async function loadHikerSurroundings(
  dependencies: AiDependencies,
  { lat, lon, trailId }: NarrateRequest,
): Promise<Surroundings | null> {
  const surroundings = await loadSurroundings(dependencies, { lat, lon }, trailId);
  if (surroundings?.origin.of === 'hiker') return surroundings;
  return loadSurroundings(dependencies, { lat, lon });
}

/** Narrates one subject that is not in `narratedIds`. Without one, it makes no model call. */
export async function narrateSurroundings(
  dependencies: AiDependencies,
  request: NarrateRequest,
): Promise<NarrateResponse> {
  const { languageModel } = dependencies;
  const { isSample } = languageModel;
  const { narratedIds, units } = request;
  const surroundings = await loadHikerSurroundings(dependencies, request);
  const subjects = surroundings ? listSubjects(surroundings, units) : [];
  const subject = subjects.find((candidate) => !narratedIds.includes(getSubjectId(candidate)));
  if (!surroundings || !subject) return { narration: null, isSample };

  const data = { subject, context: buildHikeContext(surroundings, units) };
  const text = await generateParagraph(languageModel, { name: 'narrate', data });
  return { narration: { subjectId: getSubjectId(subject), title: subject.name, text }, isSample };
}
