import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilesService } from '../lib/platform/files';
import { openReadOnlyDatabase } from './database';

export const nativeFiles: FilesService = {
  getUri: (path) => Paths.join(Paths.document, path),
  hasFile: async (path) => new File(Paths.document, path).exists,
  getFreeSpaceBytes: () => Paths.availableDiskSpace,
  computeMd5: async (path) => new File(Paths.document, path).md5,

  async getSizeBytes(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.size : 0;
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map(({ name }) => name);
  },

  async writeFile(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    if (bytes.length > 0) file.write(bytes);
  },

  async appendFile(path, bytes) {
    const file = new File(Paths.document, path);
    if (!file.exists) file.create({ intermediates: true });
    // On a full iPhone, `file.write` with `append` raises an Objective-C exception. A handle throws.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async moveFile(sourcePath, targetPath) {
    const target = new File(Paths.document, targetPath);
    await new File(Paths.document, sourcePath).move(target, { overwrite: true });
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  openDatabase(path) {
    const file = new File(Paths.document, path);
    // SQLite would create an empty database.
    if (!file.exists) throw new Error(`${path} does not exist`);
    return openReadOnlyDatabase(file.parentDirectory.uri, file.name);
  },

  async readBundledAsset(assetId) {
    const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`bundled asset ${name} has no localUri`);
    return new File(localUri).bytes();
  },
};
