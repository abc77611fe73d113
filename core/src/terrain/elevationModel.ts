import { type Position, toLatLon } from '../geo/coordinates';
import { type TileId, toTilePoint } from '../geo/tiles';
import { TERRAIN_TILE_SIZE } from '../map/tileSources';
import { decodeTerrainTile } from './terrainRgb';

export interface ElevationModel {
  /** Meters above sea level at each position, or null where no data covers it. */
  sampleElevations(positions: Position[]): Promise<(number | null)[]>;
}

interface ElevationModelOptions {
  /** Returns the PNG of a terrain tile, or null where there is none. */
  readTile: (tile: TileId) => Promise<Uint8Array | null>;
  /** The zoom of the tiles to sample. */
  zoom: number;
  /** A decoded tile takes 256 KB. */
  maxCachedTileCount: number;
}

/** A pixel of a tile, and its share in an interpolated elevation. */
interface WeightedPixel {
  tile: TileId;
  index: number;
  weight: number;
}

const CORNER_OFFSETS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
] as const;

/** Pixels with data must carry this share of the weight, which ends coverage at their edge. */
const MIN_COVERED_WEIGHT = 0.5;

const MISSING_TILE = new Float32Array(0);

/** Interpolates bilinearly between the pixel centers of terrain tiles. */
export function createElevationModel(options: ElevationModelOptions): ElevationModel {
  const { readTile, zoom, maxCachedTileCount } = options;
  const elevationsByTileKey = new Map<number, Float32Array>();

  function getTileKey({ x, y }: TileId): number {
    return (x << zoom) + y;
  }

  async function loadTile(tile: TileId): Promise<Float32Array> {
    const png = await readTile(tile);
    if (!png) return MISSING_TILE;
    const { elevationsM } = decodeTerrainTile(png);
    elevationsByTileKey.set(getTileKey(tile), elevationsM);
    for (const oldestKey of elevationsByTileKey.keys()) {
      if (elevationsByTileKey.size <= maxCachedTileCount) break;
      elevationsByTileKey.delete(oldestKey);
    }
    return elevationsM;
  }

  return {
    async sampleElevations(positions) {
      // Absence is remembered for one call only: on the phone, a region can be saved at any time.
      const missingTileKeys = new Set<number>();
      const samplesM: (number | null)[] = [];
      for (const position of positions) {
        let weightedSumM = 0;
        let coveredWeight = 0;
        for (const { tile, index, weight } of listSurroundingPixels(position, zoom)) {
          const key = getTileKey(tile);
          if (missingTileKeys.has(key)) continue;
          const elevationsM = elevationsByTileKey.get(key) ?? (await loadTile(tile));
          if (elevationsM === MISSING_TILE) missingTileKeys.add(key);
          const elevationM = elevationsM[index] ?? NaN;
          if (Number.isNaN(elevationM)) continue;
          weightedSumM += elevationM * weight;
          coveredWeight += weight;
        }
        samplesM.push(coveredWeight >= MIN_COVERED_WEIGHT ? weightedSumM / coveredWeight : null);
      }
      return samplesM;
    },
  };
}

function listSurroundingPixels(position: Position, z: number): WeightedPixel[] {
  const point = toTilePoint(toLatLon(position), z);
  const exactColumn = point.x * TERRAIN_TILE_SIZE - 0.5;
  const exactRow = point.y * TERRAIN_TILE_SIZE - 0.5;
  return CORNER_OFFSETS.map(([columnOffset, rowOffset]) => {
    const column = Math.floor(exactColumn) + columnOffset;
    const row = Math.floor(exactRow) + rowOffset;
    const x = Math.floor(column / TERRAIN_TILE_SIZE);
    const y = Math.floor(row / TERRAIN_TILE_SIZE);
    return {
      tile: { z, x, y },
      index: (row % TERRAIN_TILE_SIZE) * TERRAIN_TILE_SIZE + (column % TERRAIN_TILE_SIZE),
      weight: (1 - Math.abs(column - exactColumn)) * (1 - Math.abs(row - exactRow)),
    };
  });
}
