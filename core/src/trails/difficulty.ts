import type { Difficulty, TrailSummary } from '../api/trails';
import { METERS_PER_FOOT, METERS_PER_MILE } from '../units/length';

type Figures = Pick<TrailSummary, 'lengthM' | 'gainM' | 'routeType'>;

/** A trail has a level if it reaches its score, its length, or its steep climb. */
interface Level {
  difficulty: Difficulty;
  minScore: number;
  minLengthM: number;
  steepClimb: { minGainM: number; minGrade: number };
}

/** Hardest first. docs/trails.md relates the scores to the ratings that NPS publishes. */
const LEVELS: Level[] = [
  {
    difficulty: 'expert',
    minScore: 280,
    minLengthM: 30 * METERS_PER_MILE,
    steepClimb: { minGainM: 900, minGrade: 0.25 },
  },
  {
    difficulty: 'hard',
    minScore: 120,
    minLengthM: 15 * METERS_PER_MILE,
    steepClimb: { minGainM: 200, minGrade: 0.18 },
  },
  {
    difficulty: 'moderate',
    minScore: 50,
    minLengthM: 5 * METERS_PER_MILE,
    steepClimb: { minGainM: 75, minGrade: 0.08 },
  },
];

/** The National Park Service's formula: √(2 × gain in feet × length in miles). */
function getScore(lengthM: number, gainM: number): number {
  return Math.sqrt(2 * (gainM / METERS_PER_FOOT) * (lengthM / METERS_PER_MILE));
}

function reachesLevel({ lengthM, gainM, routeType }: Figures, level: Level): boolean {
  if (lengthM >= level.minLengthM) return true;
  if (gainM === null) return false;
  // A hike that ends where it starts climbs for about half of its length.
  const climbLengthM = routeType === 'point_to_point' ? lengthM : lengthM / 2;
  const { minGainM, minGrade } = level.steepClimb;
  const isSteep = gainM >= minGainM && gainM / climbLengthM >= minGrade;
  return isSteep || getScore(lengthM, gainM) >= level.minScore;
}

/** Where `gainM` is null, returns the minimum that the length implies, or null: never easy. */
export function rateDifficulty(figures: Figures): Difficulty | null {
  const level = LEVELS.find((candidate) => reachesLevel(figures, candidate));
  return level?.difficulty ?? (figures.gainM === null ? null : 'easy');
}
