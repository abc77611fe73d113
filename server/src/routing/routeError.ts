import { ApiError } from '@lodgepole/core/api/errors';
import {
  MAX_ROUTE_LENGTH_M,
  MAX_SNAP_DISTANCE_M,
  type RouteFailure,
  type RouteProblem,
} from '@lodgepole/core/api/routing';

const LENGTH_LIMIT = `MAX_ROUTE_LENGTH_M (${MAX_ROUTE_LENGTH_M})`;

function formatLeg(legIndex: number): string {
  return `stops[${legIndex}] and stops[${legIndex + 1}]`;
}

function formatProblem(problem: RouteProblem): string {
  switch (problem.kind) {
    case 'stop_off_trail':
      return `stops[${problem.stopIndex}] is over ${MAX_SNAP_DISTANCE_M} m from any trail`;
    case 'leg_disconnected':
      return `no trail connects ${formatLeg(problem.legIndex)}`;
    case 'leg_too_long':
      return `the distance between ${formatLeg(problem.legIndex)} exceeds ${LENGTH_LIMIT}`;
    case 'route_too_long':
      return `the route length exceeds ${LENGTH_LIMIT}`;
    case 'route_empty':
      return 'all stops snap to the same point';
  }
}

export function createRouteError(failure: RouteFailure): ApiError {
  return new ApiError('unprocessable', failure.problems.map(formatProblem).join('; '), failure);
}
