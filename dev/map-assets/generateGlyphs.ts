import { copyFile, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAP_FONTS } from '@lodgepole/core/map/assets';
import { execa } from 'execa';

import { ASSET_DIRECTORY_URL, writeArchive } from './archive';

/** fontnik has no Windows binary, so these stay out of the lockfile. */
const TOOL_PACKAGES = ['fontnik@0.7.7', '@expo-google-fonts/noto-sans@0.4.2'];

const FONT_PATHS = {
  [MAP_FONTS.regular]: '500Medium/NotoSans_500Medium.ttf',
  [MAP_FONTS.semibold]: '600SemiBold/NotoSans_600SemiBold.ttf',
  [MAP_FONTS.italic]: '500Medium_Italic/NotoSans_500Medium_Italic.ttf',
};

/** Latin, the diacritics of Hawaiian and Native American names, and punctuation. */
const USED_RANGES = ['0-255', '256-511', '512-767', '768-1023', '7680-7935', '8192-8447'];

const toolDirectory = await mkdtemp(path.join(tmpdir(), 'lodgepole-glyphs-'));
try {
  await execa('npm', ['install', '--prefix', toolDirectory, ...TOOL_PACKAGES]);
  const fontDirectory = path.join(toolDirectory, 'node_modules/@expo-google-fonts/noto-sans');

  const files: Record<string, Uint8Array> = {};
  for (const [fontName, fontPath] of Object.entries(FONT_PATHS)) {
    const outputDirectory = path.join(toolDirectory, fontName);
    await mkdir(outputDirectory);
    await execa('build-glyphs', [path.join(fontDirectory, fontPath), outputDirectory], {
      preferLocal: true,
      localDir: toolDirectory,
    });
    for (const fileName of (await readdir(outputDirectory)).sort()) {
      // MapLibre Native fails a whole tile on a missing range, and accepts an empty file.
      files[`glyphs/${fontName}/${fileName}`] = USED_RANGES.includes(path.parse(fileName).name)
        ? await readFile(path.join(outputDirectory, fileName))
        : new Uint8Array();
    }
  }

  await writeArchive('glyphs', files);
  await copyFile(
    path.join(fontDirectory, 'LICENSE_FONT'),
    new URL('LICENSE-NotoSans.txt', ASSET_DIRECTORY_URL),
  );
} finally {
  await rm(toolDirectory, { recursive: true });
}
