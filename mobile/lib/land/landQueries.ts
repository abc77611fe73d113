import type { LandCoverage, LandPointResponse, LandStretch } from '@lodgepole/core/api/land';
import type { TrailDetail } from '@lodgepole/core/api/trails';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { type Bbox, type LatLon, type Position, toPosition } from '@lodgepole/core/geo/coordinates';
import { subdivideLine } from '@lodgepole/core/geo/subdivideLine';
import { listLandStretches } from '@lodgepole/core/land/stretches';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { METERS_PER_MILE } from '@lodgepole/core/units/length';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHasFeature } from '../billing/useTier';
import { findSavedTrailStretches } from '../regions/savedData';
import { type Services, useServices } from '../services';
import { getLandProvider } from './landProvider';

/** A route needs up to one request per mile. This length includes the John Muir Trail. */
export const MAX_CHECKED_ROUTE_LENGTH_M = 250 * METERS_PER_MILE;

/** Keeps each section that `listLandStretches` reads within the bbox limit of `/land/cells`. */
const MAX_SEGMENT_LENGTH_M = 100;

const COVERAGE_RETRY_INTERVAL_MS = 20 * MS_PER_SECOND;

function lookUpPoint(services: Services, point: LatLon): Promise<LandPointResponse> {
  return getLandProvider(services, getBbox([toPosition(point)])).lookUpPoint(point);
}

async function listTrailStretches(services: Services, trail: TrailDetail): Promise<LandStretch[]> {
  const savedStretches = await findSavedTrailStretches(services, trail);
  return savedStretches ?? getLandProvider(services, trail.bbox).listTrailStretches(trail);
}

function listLineStretches(services: Services, positions: Position[]): Promise<LandStretch[]> {
  return listLandStretches(
    (bbox) => getLandProvider(services, bbox).readCells(bbox),
    subdivideLine(positions, MAX_SEGMENT_LENGTH_M),
  );
}

export function useLandAtPoint(point: LatLon | null): UseQueryResult<LandPointResponse> {
  const services = useServices();
  return useQuery({
    queryKey: ['land', 'point', point],
    queryFn: point ? () => lookUpPoint(services, point) : skipToken,
  });
}

export function useLandCoverage(bbox: Bbox): UseQueryResult<LandCoverage> {
  const services = useServices();
  return useQuery({
    queryKey: ['land', 'coverage', bbox],
    queryFn: () => getLandProvider(services, bbox).getCoverage(bbox),
    refetchInterval: ({ state }) => (state.error ? COVERAGE_RETRY_INTERVAL_MS : false),
  });
}

export function useTrailStretches(trail: TrailDetail): UseQueryResult<LandStretch[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['land', 'trail', trail.id],
    queryFn: () => listTrailStretches(services, trail),
    enabled: useHasFeature('landOwnership'),
  });
}

export function useRouteStretches(route: PlannedRoute): UseQueryResult<LandStretch[]> {
  const services = useServices();
  return useQuery({
    // An edited route keeps its id, and its geometry is too large to hash on each render.
    queryKey: ['land', 'route', route.id, route.stops, route.distanceM],
    queryFn: () => listLineStretches(services, route.geometry.coordinates),
    enabled: useHasFeature('landOwnership') && route.distanceM <= MAX_CHECKED_ROUTE_LENGTH_M,
  });
}
