import { MAX_ROUTE_LENGTH_M, type RouteProblem } from '@lodgepole/core/api/routing';
import { formatDistance, type UnitSystem } from '@lodgepole/core/units/length';

interface ProblemText {
  title: string;
  message: string;
}

/** The short labels of the problems that belong to one stop. */
export const PROBLEM_LABELS: Partial<Record<RouteProblem['kind'], string>> = {
  stop_off_trail: 'No trail nearby',
  leg_disconnected: 'Not connected',
  leg_too_long: 'Too far',
};

/** The stop to mark for `problem`. A leg is marked at the stop that it cannot reach. */
export function getProblemStopIndex(problem: RouteProblem): number | null {
  if ('stopIndex' in problem) return problem.stopIndex;
  return 'legIndex' in problem ? problem.legIndex + 1 : null;
}

function formatStopNumbers(legIndex: number): string {
  return `${legIndex + 1} and ${legIndex + 2}`;
}

export function describeProblem(problem: RouteProblem, units: UnitSystem): ProblemText {
  const limitMessage = `A route can be up to ${formatDistance(MAX_ROUTE_LENGTH_M, units)} long.`;
  switch (problem.kind) {
    case 'stop_off_trail':
      return {
        title: `Stop ${problem.stopIndex + 1} isn’t near a trail`,
        message: 'Move it onto a trail, or remove it.',
      };
    case 'leg_disconnected':
      return {
        title: `No trail connects stops ${formatStopNumbers(problem.legIndex)}`,
        message: 'Routes don’t use roads or scrambles.',
      };
    case 'leg_too_long':
      return {
        title: `Stops ${formatStopNumbers(problem.legIndex)} are too far apart`,
        message: limitMessage,
      };
    case 'route_too_long':
      return { title: 'This route is too long', message: `${limitMessage} Plan it in parts.` };
    case 'route_empty':
      return {
        title: 'Your stops are at the same spot',
        message: 'Add one farther along the trail.',
      };
  }
}
