import { toRadians } from '@lodgepole/core/geo/distance';

import { getCellCenter, listCellsAlong, listCellsAround } from '../grid';
import type { Lake, Valley } from '../layout/water';
import { densifyLine, smoothLine, warpPoint } from '../lines';

const MEANDER_AMPLITUDE_KM = { river: 0.5, stream: 0.26 };
const MEANDER_VERTEX_SPACING_KM = 0.05;
const SHORE_AMPLITUDE_KM = 0.15;

export function listChannelCells({ course, kind }: Valley): number[] {
  const points = densifyLine(smoothLine(course, 2), MEANDER_VERTEX_SPACING_KM);
  return listCellsAlong(points.map((point) => warpPoint(point, MEANDER_AMPLITUDE_KM[kind])));
}

/** A lake is an ellipse with a warped shore. */
export function listLakeCells({ center, lengthKm, widthKm, rotationDeg }: Lake): number[] {
  const cosine = Math.cos(toRadians(rotationDeg));
  const sine = Math.sin(toRadians(rotationDeg));
  return listCellsAround(center, lengthKm).filter((cell) => {
    const point = warpPoint(getCellCenter(cell), SHORE_AMPLITUDE_KM);
    const [eastKm, southKm] = [point[0] - center[0], point[1] - center[1]];
    const alongFraction = (eastKm * cosine + southKm * sine) / (lengthKm / 2);
    const acrossFraction = (southKm * cosine - eastKm * sine) / (widthKm / 2);
    return alongFraction ** 2 + acrossFraction ** 2 <= 1;
  });
}
