import { intersectBboxes } from '@lodgepole/core/geo/bbox';
import { fromTilePoint, getTileBbox, type TileId } from '@lodgepole/core/geo/tiles';
import { TERRAIN_TILE_SIZE } from '@lodgepole/core/map/tileSources';
import { TERRAIN_PIXEL_COUNT } from '@lodgepole/core/terrain/terrainRgb';
import { clamp, range } from 'es-toolkit';

import { extendEdges, measureEdgeDistances } from './dataEdges';
import type { DemFile } from './demFile';
import { expandWindow } from './raster';
import { removeSpikes } from './removeSpikes';
import { createResampler } from './resample';

/** A file fades into the next over this many of its pixels, so that their offset draws no seam. */
const BLEND_WIDTH = 16;

/** Keeps the outermost pixels of a file where no other file lies beneath them. */
const MIN_OPACITY = 0.001;

const FULL_OPACITIES = new Float32Array(TERRAIN_PIXEL_COUNT).fill(1);

interface MosaicLayer {
  elevationsM: Float32Array;
  /** 0 where the file has no data, rising to 1 at `BLEND_WIDTH` from there. */
  opacities: Float32Array;
}

/** The elevations of a terrain tile, NaN where no file has data. Earlier files cover later ones. */
export async function renderMosaic(files: DemFile[], tile: TileId): Promise<Float32Array> {
  const tileBbox = getTileBbox(tile);
  const weightedSumsM = new Float32Array(TERRAIN_PIXEL_COUNT);
  const totalWeights = new Float32Array(TERRAIN_PIXEL_COUNT);
  for (const file of files.filter(({ bbox }) => intersectBboxes(bbox, tileBbox))) {
    const { elevationsM, opacities } = await renderLayer(file, tile);
    for (let index = 0; index < TERRAIN_PIXEL_COUNT; index++) {
      const totalWeight = totalWeights[index] ?? 0;
      const weight = (opacities[index] ?? 0) * (1 - totalWeight);
      if (weight === 0) continue;
      weightedSumsM[index] = (weightedSumsM[index] ?? 0) + weight * (elevationsM[index] ?? NaN);
      totalWeights[index] = totalWeight + weight;
    }
    if (opacities === FULL_OPACITIES) break;
  }
  return weightedSumsM.map((sumM, index) => sumM / (totalWeights[index] ?? 0));
}

async function renderLayer(file: DemFile, tile: TileId): Promise<MosaicLayer> {
  const { columns, rows } = locatePixelCenters(file, tile);
  const resampler = createResampler(columns, rows);
  const raster = await file.readWindow(expandWindow(resampler.window, BLEND_WIDTH));
  removeSpikes(raster);
  if (!raster.values.includes(NaN)) {
    return { elevationsM: resampler.resample(raster), opacities: FULL_OPACITIES };
  }

  const distances = measureEdgeDistances(raster, BLEND_WIDTH);
  const opacities = resampler.resample(distances).map((distance, index) => {
    const column = Math.floor(columns[index % TERRAIN_TILE_SIZE] ?? 0) - raster.left;
    const row = Math.floor(rows[Math.floor(index / TERRAIN_TILE_SIZE)] ?? 0) - raster.top;
    const hasData = distances.values[row * raster.width + column] !== 0;
    return hasData ? getOpacity(distance) : 0;
  });
  extendEdges(raster);
  return { elevationsM: resampler.resample(raster), opacities };
}

/** Smoothstep, whose flat ends leave no crease where the blend starts and stops. */
function getOpacity(edgeDistance: number): number {
  const fraction = clamp(edgeDistance / BLEND_WIDTH, 0, 1);
  return Math.max(MIN_OPACITY, fraction * fraction * (3 - 2 * fraction));
}

/** The positions of the tile's pixel centers in the pixel grid of `file`. */
function locatePixelCenters(
  { bbox: [west, south, east, north], width, height }: DemFile,
  { z, x, y }: TileId,
): { columns: number[]; rows: number[] } {
  const diagonal = range(TERRAIN_TILE_SIZE).map((index) => {
    const offset = (index + 0.5) / TERRAIN_TILE_SIZE;
    return fromTilePoint({ z, x: x + offset, y: y + offset });
  });
  return {
    columns: diagonal.map(({ lon }) => ((lon - west) / (east - west)) * width),
    rows: diagonal.map(({ lat }) => ((north - lat) / (north - south)) * height),
  };
}
