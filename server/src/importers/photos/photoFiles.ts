import { createHash } from 'node:crypto';
import { mkdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

/** Resolves `file` against the CSV's directory, which neither `..` nor a symbolic link may leave. */
export async function resolvePhotoPath(csvPath: string, file: string): Promise<string> {
  const directory = await realpath(path.dirname(csvPath));
  const photoPath = await realpath(path.resolve(directory, file.replaceAll('\\', '/')));
  if (!photoPath.startsWith(directory + path.sep)) {
    throw new Error(`the path is outside ${directory}`);
  }
  return photoPath;
}

/** Writes an upright WebP copy with no metadata, and returns its content-addressed file name. */
export async function writeResizedPhoto(
  photoPath: string,
  maxSizePx: number,
  outputDirectory: string,
): Promise<string> {
  const image = await sharp(photoPath)
    .autoOrient()
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
  const fileName = `${createHash('sha256').update(image).digest('hex')}.webp`;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, fileName), image);
  return fileName;
}
