import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { strToU8, zipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import { installMapAssets } from '../mapAssets';

const BUNDLE = { version: 'v1', archiveIds: [1, 2] };
const GLYPH_BYTES = strToU8('glyphs');
const ARCHIVE = zipSync({ 'glyphs/0-255.pbf': GLYPH_BYTES });

function createFiles() {
  return { ...createTestServices().files, readBundledAsset: vi.fn().mockResolvedValue(ARCHIVE) };
}

it('extracts the archives under the returned URI', async () => {
  const files = createFiles();

  const assetsUrl = await installMapAssets(files, BUNDLE);

  expect(files.bytesByUri.get(`${assetsUrl}/glyphs/0-255.pbf`)).toEqual(GLYPH_BYTES);
});

it('does not extract an installed version again', async () => {
  const files = createFiles();
  await installMapAssets(files, BUNDLE);
  files.readBundledAsset.mockClear();

  await installMapAssets(files, BUNDLE);

  expect(files.readBundledAsset).not.toHaveBeenCalled();
});

it('deletes the previous version', async () => {
  const files = createFiles();
  const oldAssetsUrl = await installMapAssets(files, BUNDLE);

  await installMapAssets(files, { ...BUNDLE, version: 'v2' });

  expect(files.bytesByUri.has(`${oldAssetsUrl}/glyphs/0-255.pbf`)).toBe(false);
});

it('repeats an extraction that failed part way', async () => {
  const files = createFiles();
  files.readBundledAsset.mockResolvedValueOnce(ARCHIVE).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(installMapAssets(files, BUNDLE)).rejects.toThrow('ENOSPC');
  files.readBundledAsset.mockClear();

  await installMapAssets(files, BUNDLE);

  expect(files.readBundledAsset).toHaveBeenCalledTimes(2);
});
