import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilesService } from '../lib/platform/files';

export const nativeFiles: FilesService = {
  getUri: (path) => Paths.join(Paths.document, path),
  hasFile: async (path) => new File(Paths.document, path).exists,

  async writeFile(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    if (bytes.length > 0) file.write(bytes);
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  async readBundledAsset(assetId) {
    const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`bundled asset ${name} has no localUri`);
    return new File(localUri).bytes();
  },
};
