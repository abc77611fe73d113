import type { Difficulty, RouteType, TrailSummary } from '@lodgepole/core/api/trails';

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  moderate: 'Moderate',
  hard: 'Hard',
  expert: 'Expert',
};

export const ROUTE_TYPE_LABELS: Record<RouteType, string> = {
  loop: 'Loop',
  out_and_back: 'Out and back',
  point_to_point: 'Point to point',
};

export function formatDifficulty({
  difficulty,
  gainM,
}: Pick<TrailSummary, 'difficulty' | 'gainM'>): string {
  if (difficulty === null) return 'Not rated';
  // Without `gainM` the difficulty is a minimum, unless it is already the highest.
  const isMinimum = gainM === null && difficulty !== 'expert';
  return isMinimum ? `At least ${difficulty}` : DIFFICULTY_LABELS[difficulty];
}
