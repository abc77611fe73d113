import { unzipSync } from 'fflate';

import type { FilesService } from '../platform/files';

const ROOT_DIRECTORY = 'map-assets';
/** Written last, so that an interrupted extraction is repeated. */
const COMPLETION_MARKER = 'complete';

interface MapAssetBundle {
  version: string;
  archiveIds: number[];
}

/**
 * Extracts the glyphs, the sprites and the overview, once per `version`, because the renderer
 * cannot read them from the app bundle. Returns the URI of their directory.
 */
export async function installMapAssets(
  files: FilesService,
  { version, archiveIds }: MapAssetBundle,
): Promise<string> {
  const directory = `${ROOT_DIRECTORY}/${version}`;
  const markerPath = `${directory}/${COMPLETION_MARKER}`;
  if (!(await files.hasFile(markerPath))) {
    await files.deleteDirectory(ROOT_DIRECTORY);
    for (const archiveId of archiveIds) {
      const entries = unzipSync(await files.readBundledAsset(archiveId));
      for (const [path, bytes] of Object.entries(entries)) {
        await files.writeFile(`${directory}/${path}`, bytes);
      }
    }
    await files.writeFile(markerPath, new Uint8Array());
  }
  return files.getUri(directory);
}
