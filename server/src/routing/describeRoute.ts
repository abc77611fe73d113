import type { RouteResponse } from '@lodgepole/core/api/routing';
import { listLandStretches } from '@lodgepole/core/land/stretches';
import { measureElevation } from '@lodgepole/core/trails/elevationFigures';
import { compact, maxBy, round, uniq } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';
import { getElevationModel } from '../elevation/elevationModel';
import { getLandCellReader } from '../land/cellStore';
import type { FoundRoute } from './findRoute';
import { sumLengthsM } from './step';
import { joinPositions, type TracedStep } from './traceLegs';

function findMainTrailName(steps: TracedStep[]): string | null {
  const trailNames = uniq(compact(steps.map((step) => step.trailName)));
  const measureTrailM = (name: string): number =>
    sumLengthsM(steps.filter((step) => step.trailName === name));
  return maxBy(trailNames, measureTrailM) ?? null;
}

export async function describeRoute(
  catalog: Catalog,
  { snaps, stepsByLeg, detourM }: FoundRoute,
): Promise<RouteResponse> {
  const steps = stepsByLeg.flat();
  const positions = joinPositions(steps);
  const distanceM = round(sumLengthsM(steps), 1);
  const elevation = await measureElevation(getElevationModel(catalog), positions, distanceM);
  return {
    geometry: { type: 'LineString', coordinates: positions },
    distanceM,
    gainM: elevation?.gainM ?? null,
    elevationProfile: elevation?.elevationProfile ?? [],
    stops: snaps.map(({ lat, lon, trailName }, stopIndex) => ({
      lat,
      lon,
      trailName,
      distanceM: round(sumLengthsM(stepsByLeg.slice(0, stopIndex).flat())),
    })),
    landStretches: await listLandStretches(getLandCellReader(catalog), positions),
    detourM: round(detourM),
    mainTrailName: findMainTrailName(steps),
  };
}
