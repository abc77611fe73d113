import { encodeTerrainPixels, TERRAIN_PIXEL_COUNT } from '@lodgepole/core/terrain/terrainRgb';
import sharp from 'sharp';

export function encodeLevelTile(elevationM: number) {
  const elevationsM = new Float32Array(TERRAIN_PIXEL_COUNT).fill(elevationM);
  const pixels = encodeTerrainPixels({ elevationsM, surfaceM: elevationsM });
  return sharp(pixels, { raw: { width: 256, height: 256, channels: 3 } })
    .png()
    .toBuffer();
}
