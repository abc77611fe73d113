import type { FilesService } from '@lodgepole/mobile/lib/platform/files';
import { zipSync } from 'fflate';

export const FAKE_FILES_SCHEME = 'documents';

export interface FakeFiles extends FilesService {
  bytesByUri: Map<string, Uint8Array>;
}

/** A document directory in memory. Node has no app bundle, so each asset reads as an empty ZIP. */
export function createFakeFiles(): FakeFiles {
  const bytesByUri = new Map<string, Uint8Array>();
  const getUri = (path: string): string => `${FAKE_FILES_SCHEME}://app/${path}`;

  return {
    bytesByUri,
    getUri,
    hasFile: async (path) => bytesByUri.has(getUri(path)),
    writeFile: async (path, bytes) => void bytesByUri.set(getUri(path), bytes),
    readBundledAsset: async () => zipSync({}),

    async deleteDirectory(path) {
      for (const uri of bytesByUri.keys()) {
        if (uri.startsWith(`${getUri(path)}/`)) bytesByUri.delete(uri);
      }
    },
  };
}
