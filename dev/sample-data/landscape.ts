import { getCellAt, getValue } from './grid';
import { PEAKS } from './layout/places';
import { buildRoads, type Road } from './routing/roads';
import { createRouter } from './routing/router';
import { buildTrails, type SampleTrail } from './routing/trails';
import type { PointKm } from './sampleArea';
import { type LandCover, traceLandCover } from './terrain/landCover';
import { type Stream, traceStreams } from './terrain/streams';
import { findSummit } from './terrain/summits';
import { generateTerrain, type Terrain } from './terrain/terrain';

export interface Landscape {
  terrain: Terrain;
  landCover: LandCover;
  streams: Stream[];
  peaks: { name: string; point: PointKm; elevationM: number }[];
  roads: Road[];
  trails: SampleTrail[];
}

export function generateLandscape(): Landscape {
  const terrain = generateTerrain();
  const router = createRouter(terrain);
  return {
    terrain,
    landCover: traceLandCover(terrain),
    streams: traceStreams(terrain),
    peaks: Object.entries(PEAKS).map(([name, approximatePoint]) => {
      const point = findSummit(terrain, approximatePoint);
      return { name, point, elevationM: getValue(terrain.elevationsM, getCellAt(point)) };
    }),
    roads: buildRoads(router),
    trails: buildTrails(terrain, router),
  };
}
