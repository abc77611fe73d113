import { stat } from 'node:fs/promises';

import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import { LRUCache } from 'lru-cache';

import { getErrorMessage } from '../../errors';
import { copyOverlap, createRaster, iterateBlocks, type PixelWindow, type Raster } from './raster';

/** The tile size of 3DEP files, so that each of their tiles is decompressed once. */
const BLOCK_SIZE = 512;
/** A block takes 1 MB. */
const MAX_CACHED_BLOCK_COUNT = 96;

/** Land spans -430 m to 8,849 m. A value outside this range is an undeclared nodata value. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

const GEOGRAPHIC_MODEL_TYPE = 2;
const METER_UNIT_CODE = 9001;

export type BlockCache = LRUCache<string, Raster>;

/** A north-up GeoTIFF of elevations in meters, on a grid of longitude and latitude. */
export interface DemFile {
  bbox: Bbox;
  width: number;
  height: number;
  /** Pixels outside the file are NaN, like its nodata pixels. */
  readWindow(window: PixelWindow): Promise<Raster>;
  close(): Promise<void>;
}

/** One cache serves all files, which bounds memory whatever their size and number. */
export function createBlockCache(): BlockCache {
  return new LRUCache({ max: MAX_CACHED_BLOCK_COUNT });
}

export async function openDemFile(filePath: string, blockCache: BlockCache): Promise<DemFile> {
  const tiff = await fromFile(filePath).catch((error: unknown) => {
    throw new Error(`the file is not a GeoTIFF (${getErrorMessage(error)})`, { cause: error });
  });
  const close = async (): Promise<void> => void (await tiff.close());
  try {
    const image = await tiff.getImage();
    validateGrid(image);
    await validateFileSize(image, filePath);
    const width = image.getWidth();
    const height = image.getHeight();
    return {
      bbox: image.getBoundingBox() as Bbox,
      width,
      height,
      close,
      async readWindow(window) {
        const raster = createRaster(window);
        for (const { left, top } of iterateBlocks(window, BLOCK_SIZE)) {
          if (left < 0 || top < 0 || left >= width || top >= height) continue;
          const key = `${filePath}:${left}:${top}`;
          const block = blockCache.get(key) ?? (await readBlock(image, left, top));
          blockCache.set(key, block);
          copyOverlap(block, raster);
        }
        return raster;
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}

function validateGrid(image: GeoTIFFImage): void {
  const geoKeys = image.getGeoKeys();
  if (geoKeys?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL_TYPE) {
    throw new Error(
      'the CRS is not longitude and latitude; reproject it with gdalwarp -t_srs EPSG:4269',
    );
  }
  if ((geoKeys.VerticalUnitsGeoKey ?? METER_UNIT_CODE) !== METER_UNIT_CODE) {
    throw new Error('the vertical unit is not the meter');
  }
  const [columnStepDeg = 0, rowStepDeg = 0] = image.getResolution();
  if (columnStepDeg <= 0 || rowStepDeg >= 0) throw new Error('the pixel grid is not north-up');
}

/** geotiff reads zeros past the end of a file, which would pass for sea level. */
async function validateFileSize(image: GeoTIFFImage, filePath: string): Promise<void> {
  const { fileDirectory, isTiled } = image;
  const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  const { size } = await stat(filePath);
  const ends = Array.from(
    offsets ?? [],
    (offset, index) => Number(offset) + Number(lengths?.[index]),
  );
  if (ends.some((end) => end > size)) throw new Error(`the file is truncated at ${size} bytes`);
}

async function readBlock(image: GeoTIFFImage, left: number, top: number): Promise<Raster> {
  const width = Math.min(BLOCK_SIZE, image.getWidth() - left);
  const height = Math.min(BLOCK_SIZE, image.getHeight() - top);
  const noDataValue = Math.fround(image.getGDALNoData() ?? NaN);
  try {
    const window = [left, top, left + width, top + height];
    const samples = await image.readRasters({ window, samples: [0], interleave: true });
    const values = new Float32Array(samples).map((value) =>
      value !== noDataValue && value >= MIN_ELEVATION_M && value <= MAX_ELEVATION_M ? value : NaN,
    );
    return { left, top, width, height, values };
  } catch (error) {
    throw new Error(`the pixel data is corrupt (${getErrorMessage(error)})`, {
      cause: error,
    });
  }
}
