import { range } from 'es-toolkit';

import { TOWN_CENTER } from '../layout/places';
import { AVENUE_NAMES, STREET_NAMES } from '../layout/roads';
import { buildRectangle, densifyLine, getDistanceKm } from '../lines';
import { createNoise } from '../noise';
import type { PointKm } from '../sampleArea';
import type { Road } from './roads';

const BLOCK_SIZE_KM = 0.13;
const LOTS_PER_BLOCK = 3;
const TOWN_RADIUS_KM = 0.55;

/** The wavelength is shorter than a lot, so neighboring lots are independent. */
const getLotVariation = createNoise('lots', 0.01, 1);

function toTownPoint(eastBlocks: number, southBlocks: number): PointKm {
  return [
    TOWN_CENTER[0] + eastBlocks * BLOCK_SIZE_KM,
    TOWN_CENTER[1] + southBlocks * BLOCK_SIZE_KM,
  ];
}

function buildStreet(name: string, from: PointKm, to: PointKm): Road {
  return { name, roadClass: 'minor', points: densifyLine([from, to], BLOCK_SIZE_KM) };
}

/** A grid whose outermost streets are shorter, which rounds the town's corners. */
export function buildStreets(): Road[] {
  const streets = STREET_NAMES.map((name, index) => {
    const row = index - 4;
    const halfLength = Math.abs(row) === 4 ? 2 : 3;
    return buildStreet(
      `${name} Street`,
      toTownPoint(-halfLength, row),
      toTownPoint(halfLength, row),
    );
  });
  const avenues = AVENUE_NAMES.flatMap((name, index) => {
    if (name === null) return [];
    const column = index - 3;
    const halfLength = Math.abs(column) === 3 ? 3 : 4;
    return buildStreet(
      `${name} Avenue`,
      toTownPoint(column, -halfLength),
      toTownPoint(column, halfLength),
    );
  });
  return [...streets, ...avenues];
}

export function buildTownOutline(): PointKm[] {
  return buildRectangle(...toTownPoint(-3.4, -4.4), ...toTownPoint(3.4, 4.4));
}

/** Building outlines, which thin out toward the edge of town. */
export function buildBuildings(): PointKm[][] {
  const listLotOffsets = (blockCount: number): number[] =>
    range(-blockCount * LOTS_PER_BLOCK, blockCount * LOTS_PER_BLOCK).map(
      (lot) => (lot + 0.5) / LOTS_PER_BLOCK,
    );
  return listLotOffsets(3)
    .flatMap((east) => listLotOffsets(4).map((south) => toTownPoint(east, south)))
    .filter((lot) => getDistanceKm(lot, TOWN_CENTER) / TOWN_RADIUS_KM < 0.75 + getLotVariation(lot))
    .map(([east, south]) => {
      const halfWidthKm = 0.009 + 0.005 * getLotVariation([south, east]);
      const halfDepthKm = 0.008 + 0.004 * getLotVariation([east, -south]);
      return buildRectangle(
        east - halfWidthKm,
        south - halfDepthKm,
        east + halfWidthKm,
        south + halfDepthKm,
      );
    });
}
