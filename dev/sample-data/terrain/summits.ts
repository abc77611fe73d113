import { maxBy } from 'es-toolkit';

import { getCellAt, getCellCenter, getValue, listCellsAround } from '../grid';
import type { PointKm } from '../sampleArea';
import type { Terrain } from './terrain';

const SEARCH_RADIUS_KM = 0.3;

/** The highest point near `point`. */
export function findSummit({ elevationsM }: Terrain, point: PointKm): PointKm {
  const cells = listCellsAround(point, SEARCH_RADIUS_KM);
  return getCellCenter(maxBy(cells, (cell) => getValue(elevationsM, cell)) ?? getCellAt(point));
}
