import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { toPosition } from '../../geo/coordinates';
import { fromTilePoint, type TileId } from '../../geo/tiles';
import { createElevationModel } from '../elevationModel';
import { decodeRgbPng } from '../png';
import { decodeTerrainTile, encodeTerrainPixels, TERRAIN_PIXEL_COUNT } from '../terrainRgb';

const TILE = { z: 13, x: 1363, y: 3133 };

function encodePng(bytes: Uint8Array, size = 256, options = {}) {
  return sharp(bytes, { raw: { width: size, height: size, channels: 3 } })
    .png({ adaptiveFiltering: true, ...options })
    .toBuffer();
}

function buildTile(getElevationM: (column: number) => number) {
  const elevationsM = new Float32Array(TERRAIN_PIXEL_COUNT).map((_value, index) =>
    getElevationM(index % 256),
  );
  return { elevationsM, surfaceM: elevationsM.map((elevationM) => elevationM || 500) };
}

function buildTilePng(getElevationM: (column: number) => number) {
  return encodePng(encodeTerrainPixels(buildTile(getElevationM)));
}

function getPositionAtColumn(column: number) {
  return toPosition(fromTilePoint({ ...TILE, x: TILE.x + column / 256, y: TILE.y + 0.5 }));
}

function createModel(readTile: (tile: TileId) => Promise<Uint8Array | null>) {
  return createElevationModel({ readTile, zoom: TILE.z, maxCachedTileCount: 4 });
}

describe('decodeRgbPng', () => {
  const bytes = new Uint8Array(256 * 256 * 3).map(
    (_value, index) => 90 * Math.sin(index ** 1.5 / 9000) + ((index * index) % 7),
  );

  it.each([true, false])('reads libpng output with adaptiveFiltering %s', async (isAdaptive) => {
    const png = await encodePng(bytes, 256, { adaptiveFiltering: isAdaptive });

    expect(Buffer.from(decodeRgbPng(png, 256)).equals(bytes)).toBe(true);
  });

  it('refuses an image of another size', async () => {
    const png = await encodePng(new Uint8Array(8 * 8 * 3), 8);

    expect(() => decodeRgbPng(png, 256)).toThrow('256x256');
  });

  it('refuses an interlaced image', async () => {
    const png = await encodePng(bytes, 256, { progressive: true });

    expect(() => decodeRgbPng(png, 256)).toThrow('non-interlaced');
  });

  it('refuses a truncated image', async () => {
    const png = await encodePng(bytes);

    expect(() => decodeRgbPng(png.subarray(0, png.length / 2), 256)).toThrow();
  });
});

describe('Terrain-RGB', () => {
  it('encodes sea level as the color that renderers read as 0 m', () => {
    const zeros = new Float32Array(TERRAIN_PIXEL_COUNT);

    const bytes = encodeTerrainPixels({ elevationsM: zeros, surfaceM: zeros });

    expect([...bytes.subarray(0, 3)]).toEqual([1, 134, 160]);
  });

  it.each([-85.9, 1898.3, 6190.5])('round-trips %d m within 0.2 m', async (elevationM) => {
    const { elevationsM } = decodeTerrainTile(await buildTilePng(() => elevationM));

    expect(Math.abs((elevationsM[0] ?? NaN) - elevationM)).toBeLessThanOrEqual(0.2);
  });

  it('decodes a pixel without data as NaN although it has a surface', async () => {
    const { elevationsM, surfaceM } = decodeTerrainTile(await buildTilePng(() => NaN));

    expect([elevationsM[0], surfaceM[0]]).toEqual([NaN, expect.closeTo(500, 0)]);
  });
});

describe('createElevationModel', () => {
  it('interpolates between pixel centers', async () => {
    const model = createModel(() => buildTilePng((column) => 1000 + 10 * column));

    const elevationsM = await model.sampleElevations([getPositionAtColumn(10.75)]);

    expect(elevationsM).toEqual([expect.closeTo(1102.5, 1)]);
  });

  it('interpolates across a tile edge', async () => {
    const model = createModel(({ x }) => buildTilePng(() => 1000 + 100 * (x - TILE.x)));

    const elevationsM = await model.sampleElevations([getPositionAtColumn(256)]);

    expect(elevationsM).toEqual([expect.closeTo(1050, 1)]);
  });

  it('returns null from the first pixel without data', async () => {
    const model = createModel(() => buildTilePng((column) => (column < 100 ? 1000 : NaN)));

    const elevationsM = await model.sampleElevations([99.9, 100.1].map(getPositionAtColumn));

    expect(elevationsM).toEqual([expect.closeTo(1000, 1), null]);
  });

  it('returns null where there is no tile', async () => {
    const model = createModel(async () => null);

    expect(await model.sampleElevations([getPositionAtColumn(10)])).toEqual([null]);
  });

  it('uses a tile that was missing during an earlier call', async () => {
    const png = await buildTilePng(() => 1000);
    const model = createModel(vi.fn().mockResolvedValueOnce(null).mockResolvedValue(png));
    await model.sampleElevations([getPositionAtColumn(10)]);

    const elevationsM = await model.sampleElevations([getPositionAtColumn(10)]);

    expect(elevationsM).toEqual([expect.closeTo(1000, 1)]);
  });

  it('reads a tile once for many positions', async () => {
    const readTile = vi.fn(() => buildTilePng(() => 1000));

    await createModel(readTile).sampleElevations([10, 20, 30].map(getPositionAtColumn));

    expect(readTile).toHaveBeenCalledOnce();
  });
});
