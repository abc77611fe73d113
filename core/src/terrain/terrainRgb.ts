import { TERRAIN_TILE_SIZE } from '../map/tileSources';
import { decodeRgbPng, RGB_CHANNEL_COUNT } from './png';

/** Terrain-RGB: a pixel is a 24-bit code that counts decimeters above -10,000 m. */
const BASE_ELEVATION_M = -10_000;
const CODES_PER_METER = 10;

/** Steps of 0.4 m compress far better than 0.1 m, and leave no terraces in the hillshade. */
const CODE_STEP = 4;

/**
 * The lowest bit marks a pixel without data, whose height only keeps the hillshade from drawing a
 * cliff. Alpha cannot carry the mark, because renderers multiply it into the color.
 */
const NO_DATA_BIT = 1;

export const TERRAIN_PIXEL_COUNT = TERRAIN_TILE_SIZE ** 2;

/** Both arrays are in row order from the northwest corner. */
export interface TerrainTile {
  /** NaN where no data covers the pixel. */
  elevationsM: Float32Array;
  /** What the renderer shades: `elevationsM`, extrapolated where there is no data. */
  surfaceM: Float32Array;
}

/** Returns raw RGB bytes. */
export function encodeTerrainPixels({ elevationsM, surfaceM }: TerrainTile): Uint8Array {
  const bytes = new Uint8Array(TERRAIN_PIXEL_COUNT * RGB_CHANNEL_COUNT);
  for (let index = 0; index < TERRAIN_PIXEL_COUNT; index++) {
    const exactCode = ((surfaceM[index] ?? 0) - BASE_ELEVATION_M) * CODES_PER_METER;
    const flag = Number.isNaN(elevationsM[index]) ? NO_DATA_BIT : 0;
    const code = (Math.round(exactCode / CODE_STEP) * CODE_STEP) | flag;
    const offset = index * RGB_CHANNEL_COUNT;
    bytes[offset] = code >> 16;
    bytes[offset + 1] = code >> 8;
    bytes[offset + 2] = code;
  }
  return bytes;
}

export function decodeTerrainTile(png: Uint8Array): TerrainTile {
  const bytes = decodeRgbPng(png, TERRAIN_TILE_SIZE);
  const elevationsM = new Float32Array(TERRAIN_PIXEL_COUNT);
  const surfaceM = new Float32Array(TERRAIN_PIXEL_COUNT);
  for (let index = 0; index < TERRAIN_PIXEL_COUNT; index++) {
    const offset = index * RGB_CHANNEL_COUNT;
    const code =
      ((bytes[offset] ?? 0) << 16) | ((bytes[offset + 1] ?? 0) << 8) | (bytes[offset + 2] ?? 0);
    const heightM = BASE_ELEVATION_M + code / CODES_PER_METER;
    surfaceM[index] = heightM;
    elevationsM[index] = code & NO_DATA_BIT ? NaN : heightM;
  }
  return { elevationsM, surfaceM };
}
