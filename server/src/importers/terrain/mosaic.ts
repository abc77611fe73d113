import { intersectBboxes } from '@lodgepole/core/geo/bbox';
import { fromTilePoint, getTileBbox, type TileId } from '@lodgepole/core/geo/tiles';
import { TERRAIN_TILE_SIZE } from '@lodgepole/core/map/tileSources';
import { TERRAIN_PIXEL_COUNT } from '@lodgepole/core/terrain/terrainRgb';
import { clamp, range } from 'es-toolkit';

import { extendEdges, measureEdgeDistances } from './dataEdges';
import type { DemFile } from './demFile';
import { divideValues, expandWindow, type Raster } from './raster';
import { removeSpikes } from './removeSpikes';
import { createResampler, type Resampler } from './resample';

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

/** The positions of a tile's pixel centers in the pixel grid of a file. */
interface PixelCenters {
  columns: number[];
  rows: number[];
}

/** The elevations of a terrain tile, NaN where no file has data. Earlier files cover later ones. */
export async function renderMosaic(files: DemFile[], tile: TileId): Promise<Float32Array> {
  const tileBbox = getTileBbox(tile);
  const layers: MosaicLayer[] = [];
  for (const file of files.filter(({ bbox }) => intersectBboxes(bbox, tileBbox))) {
    const layer = await renderLayer(file, tile);
    if (layer) layers.push(layer);
    if (layer?.opacities === FULL_OPACITIES) break;
  }
  return blendLayers(layers);
}

function blendLayers(layers: MosaicLayer[]): Float32Array {
  if (layers[0]?.opacities === FULL_OPACITIES) return layers[0].elevationsM;
  const weightedSumsM = new Float32Array(TERRAIN_PIXEL_COUNT);
  const totalWeights = new Float32Array(TERRAIN_PIXEL_COUNT);
  for (const { elevationsM, opacities } of layers) {
    for (let index = 0; index < TERRAIN_PIXEL_COUNT; index++) {
      const totalWeight = totalWeights[index] ?? 0;
      const weight = (opacities[index] ?? 0) * (1 - totalWeight);
      if (weight === 0) continue;
      weightedSumsM[index] = (weightedSumsM[index] ?? 0) + weight * (elevationsM[index] ?? NaN);
      totalWeights[index] = totalWeight + weight;
    }
  }
  return divideValues(weightedSumsM, totalWeights);
}

/** Returns null if `file` has no data around `tile`. */
async function renderLayer(file: DemFile, tile: TileId): Promise<MosaicLayer | null> {
  const centers = locatePixelCenters(file, tile);
  const resampler = createResampler(centers.columns, centers.rows);
  const raster = await file.readWindow(expandWindow(resampler.window, BLEND_WIDTH));
  if (raster.values.every(Number.isNaN)) return null;
  removeSpikes(raster);
  if (!raster.values.includes(NaN)) {
    return { elevationsM: resampler.resample(raster), opacities: FULL_OPACITIES };
  }

  const opacities = computeOpacities(raster, resampler, centers);
  extendEdges(raster);
  return { elevationsM: resampler.resample(raster), opacities };
}

function computeOpacities(
  raster: Raster,
  resampler: Resampler,
  { columns, rows }: PixelCenters,
): Float32Array {
  const edgeDistances = resampler.resample(measureEdgeDistances(raster, BLEND_WIDTH));
  const opacities = new Float32Array(TERRAIN_PIXEL_COUNT);
  let index = 0;
  for (const row of rows) {
    const rowOffset = (Math.floor(row) - raster.top) * raster.width - raster.left;
    for (const column of columns) {
      const hasData = !Number.isNaN(raster.values[rowOffset + Math.floor(column)]);
      if (hasData) opacities[index] = getOpacity(edgeDistances[index] ?? 0);
      index++;
    }
  }
  return opacities;
}

/** Smoothstep, whose flat ends leave no crease where the blend starts and stops. */
function getOpacity(edgeDistance: number): number {
  const fraction = clamp(edgeDistance / BLEND_WIDTH, 0, 1);
  return Math.max(MIN_OPACITY, fraction * fraction * (3 - 2 * fraction));
}

function locatePixelCenters(
  { bbox: [west, south, east, north], width, height }: DemFile,
  { z, x, y }: TileId,
): PixelCenters {
  const diagonal = range(TERRAIN_TILE_SIZE).map((index) => {
    const offset = (index + 0.5) / TERRAIN_TILE_SIZE;
    return fromTilePoint({ z, x: x + offset, y: y + offset });
  });
  return {
    columns: diagonal.map(({ lon }) => ((lon - west) / (east - west)) * width),
    rows: diagonal.map(({ lat }) => ((north - lat) / (north - south)) * height),
  };
}
