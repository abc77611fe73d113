import type { Alert } from '@lodgepole/core/api/alerts';
import type { ConditionTag } from '@lodgepole/core/api/reports';
import type { Difficulty, TrailSummary } from '@lodgepole/core/api/trails';
import type { LatLon } from '@lodgepole/core/geo/coordinates';

// Everything that the model is told. Figures are formatted in the hiker's units, so that the model
// copies them and converts nothing.

export interface TrailFacts extends Pick<
  TrailSummary,
  'id' | 'name' | 'areaName' | 'state' | 'difficulty' | 'routeType'
> {
  length: string;
  gain: string | null;
  typicalDuration: string | null;
}

export interface PlaceFacts {
  name: string;
  kind: string;
  elevation: string | null;
}

export interface NearbyPlaceFacts extends PlaceFacts {
  straightLineDistance: string;
  direction: string;
}

export interface LandFacts {
  /** Null for land without a unit name, such as a private lot. */
  unitName: string | null;
  title: string;
  manager: string | null;
  access: string;
  wildernessName: string | null;
  guidance: string[];
}

export interface AlertFacts {
  active: Pick<Alert, 'headline' | 'severity' | 'guidance' | 'startsAt' | 'expires'>[];
  /** The subjects whose feed is stale, so that an alert may be missing from `active`. */
  uncheckedSubjects: string[];
}

export interface HikeContext {
  now: string;
  /** The origin of `places`, `land` and their distances. */
  position: LatLon & { of: 'hiker' | 'trail_start' };
  trail: TrailFacts | null;
  /** In walking order. */
  placesAlongTrail: PlaceFacts[];
  places: NearbyPlaceFacts[];
  land: LandFacts | null;
  conditions: { tags: ConditionTag[]; note: string; age: string }[];
  alerts: AlertFacts;
}

export type NarrationSubject =
  | { type: 'trail'; name: string; trail: TrailFacts }
  | { type: 'area'; name: string; land: LandFacts }
  | { type: 'place'; name: string; place: NearbyPlaceFacts };

export interface PlanCandidate extends TrailFacts {
  lengthM: number;
  midpoint: LatLon;
}

export interface PlanData {
  regionName: string;
  dayCount: number;
  targetDayLengthM: number;
  maxDayLengthM: number;
  maxTrailCountPerDay: number;
  maxDifficulty: Difficulty;
  /** The best fit first. */
  candidates: PlanCandidate[];
}

export interface RecapData {
  hikeName: string;
  trailName: string | null;
  areaName: string | null;
  distance: string;
  duration: string;
  movingTime: string | null;
  gain: string | null;
  maxElevation: string | null;
  placesPassed: PlaceFacts[];
}

export type ModelTask =
  | { name: 'ask'; data: { question: string; context: HikeContext } }
  | { name: 'narrate'; data: { subject: NarrationSubject; context: HikeContext } }
  | { name: 'identify'; data: { position: LatLon | null }; photoJpeg: Buffer }
  | { name: 'plan'; data: PlanData }
  | { name: 'recap'; data: RecapData };
