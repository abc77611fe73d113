import { getBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';
import { findStateCode } from '@lodgepole/core/geo/states';
import { groupBy, range, uniq } from 'es-toolkit';

import { listPolygons } from '../importers/land/polygons';
import { listStateFeatures } from '../importers/states';

/** The outer ring of the mainland and of each island. */
function listOutlines(stateCode: string): Position[][] {
  return listStateFeatures()
    .filter(({ properties }) => findStateCode(properties.name) === stateCode)
    .flatMap(({ geometry }) => listPolygons(geometry))
    .map(({ coordinates: [outerRing] }) => outerRing as Position[]);
}

/** One per hemisphere, because Alaska crosses the antimeridian. */
export function listStateBboxes(stateCode: string): Bbox[] {
  const positionsByHemisphere = groupBy(listOutlines(stateCode).flat(), ([lon]) => Math.sign(lon));
  return Object.values(positionsByHemisphere).map(getBbox);
}

/** 3DEP names each one-degree tile after its north-west corner, such as `n40w106`. */
export function listDemTileNames(stateCode: string): string[] {
  const tileNames = listOutlines(stateCode)
    .map(getBbox)
    .flatMap(([west, south, east, north]) =>
      range(Math.floor(south), Math.ceil(north)).flatMap((lat) =>
        range(Math.floor(west), Math.ceil(east)).map((lon) => formatCorner(lat + 1, lon)),
      ),
    );
  return uniq(tileNames);
}

function formatCorner(lat: number, lon: number): string {
  const latText = `${lat < 0 ? 's' : 'n'}${String(Math.abs(lat)).padStart(2, '0')}`;
  return `${latText}${lon < 0 ? 'w' : 'e'}${String(Math.abs(lon)).padStart(3, '0')}`;
}
