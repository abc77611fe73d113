import { writeArrayBuffer } from 'geotiff';

import { GRID_SIZE } from '../grid';
import type { Landscape } from '../landscape';
import { SAMPLE_BBOX } from '../sampleArea';

const NAD83_EPSG_CODE = 4269;
const GEOGRAPHIC_MODEL_TYPE = 2;
const PIXEL_IS_AREA_RASTER_TYPE = 1;

/** A Float32 GeoTIFF in meters, like those of the USGS 3D Elevation Program. */
export function encodeDem({ terrain }: Landscape): Uint8Array {
  const [west, south, east, north] = SAMPLE_BBOX;
  return new Uint8Array(
    writeArrayBuffer(terrain.elevationsM, {
      width: GRID_SIZE,
      height: GRID_SIZE,
      ModelPixelScale: [(east - west) / GRID_SIZE, (north - south) / GRID_SIZE, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
      GTModelTypeGeoKey: GEOGRAPHIC_MODEL_TYPE,
      GTRasterTypeGeoKey: PIXEL_IS_AREA_RASTER_TYPE,
      GeographicTypeGeoKey: NAD83_EPSG_CODE,
    }),
  );
}
