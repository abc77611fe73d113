import StreamZip from 'node-stream-zip';
import { glob } from 'tinyglobby';

import { getErrorMessage } from '../../errors';

/** Extracts the archive, and returns the paths of the vector datasets in it, at any depth. */
export async function extractVectorFiles(
  archivePath: string,
  outputDirectory: string,
): Promise<string[]> {
  try {
    await extractArchive(archivePath, outputDirectory);
  } catch (error) {
    throw new Error(`the zip archive is corrupt or truncated (${getErrorMessage(error)})`, {
      cause: error,
    });
  }
  const memberPaths = await glob('**/*.{shp,gdb,gpkg,geojson}', {
    cwd: outputDirectory,
    absolute: true,
    caseSensitiveMatch: false,
    // A file geodatabase is a directory.
    onlyFiles: false,
    expandDirectories: false,
  });
  if (memberPaths.length === 0) {
    throw new Error('the zip archive has no .shp, .gdb, .gpkg or .geojson member');
  }
  return memberPaths.sort();
}

async function extractArchive(archivePath: string, outputDirectory: string): Promise<void> {
  const archive = new StreamZip.async({ file: archivePath });
  try {
    await archive.extract(null, outputDirectory);
  } finally {
    await archive.close();
  }
}
