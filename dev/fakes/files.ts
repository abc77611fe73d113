import type { ReadOnlyDatabase } from '@lodgepole/mobile/lib/platform/database';
import type { FilesService } from '@lodgepole/mobile/lib/platform/files';
import { md5 } from '@noble/hashes/legacy';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import { sumBy } from 'es-toolkit';
import { zipSync } from 'fflate';
import { createStore, type StoreApi } from 'zustand';

export const FAKE_FILES_SCHEME = 'documents';

const DEFAULT_CAPACITY_BYTES = 32e9;

export interface FakeFiles extends FilesService {
  bytesByUri: ReadonlyMap<string, Uint8Array>;
  /** `capacityBytes` is the free space of an empty document directory. */
  store: StoreApi<{ capacityBytes: number }>;
}

interface FakeFilesHost {
  deserializeDatabase: (bytes: Uint8Array) => ReadOnlyDatabase;
  initialEntries?: [uri: string, bytes: Uint8Array][];
  /** `bytes` is null for a deleted file. */
  onChange?: (uri: string, bytes: Uint8Array | null) => void;
}

/** A document directory in memory. Node has no app bundle, so each asset reads as an empty ZIP. */
export function createFakeFiles(host: FakeFilesHost): FakeFiles {
  const bytesByUri = new Map(host.initialEntries);
  const store = createStore(() => ({ capacityBytes: DEFAULT_CAPACITY_BYTES }));
  const getUri = (path: string): string => `${FAKE_FILES_SCHEME}://app/${path}`;

  function getFreeSpaceBytes(): number {
    const usedBytes = sumBy([...bytesByUri.values()], ({ length }) => length);
    return Math.max(0, store.getState().capacityBytes - usedBytes);
  }

  function readBytes(path: string): Uint8Array {
    const bytes = bytesByUri.get(getUri(path));
    if (!bytes) throw new Error(`${path} does not exist`);
    return bytes;
  }

  function setBytes(path: string, bytes: Uint8Array | null): void {
    if (bytes) bytesByUri.set(getUri(path), bytes);
    else bytesByUri.delete(getUri(path));
    host.onChange?.(getUri(path), bytes);
  }

  function listRelativePaths(directory: string): string[] {
    const prefix = `${getUri(directory)}/`;
    return [...bytesByUri.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length));
  }

  return {
    bytesByUri,
    store,
    getUri,
    getFreeSpaceBytes,
    hasFile: async (path) => bytesByUri.has(getUri(path)),
    getSizeBytes: async (path) => bytesByUri.get(getUri(path))?.length ?? 0,
    computeMd5: async (path) => bytesToHex(md5(readBytes(path))),
    listFileNames: async (path) => listRelativePaths(path).filter((name) => !name.includes('/')),
    writeFile: async (path, bytes) => setBytes(path, bytes),
    deleteFile: async (path) => setBytes(path, null),
    openDatabase: (path) => host.deserializeDatabase(readBytes(path)),
    readBundledAsset: async () => zipSync({}),

    async appendFile(path, bytes) {
      if (bytes.length > getFreeSpaceBytes()) throw new Error(`no space left to append to ${path}`);
      setBytes(path, concatBytes(bytesByUri.get(getUri(path)) ?? new Uint8Array(), bytes));
    },

    async moveFile(sourcePath, targetPath) {
      setBytes(targetPath, readBytes(sourcePath));
      setBytes(sourcePath, null);
    },

    async deleteDirectory(path) {
      for (const relativePath of listRelativePaths(path)) setBytes(`${path}/${relativePath}`, null);
    },
  };
}
