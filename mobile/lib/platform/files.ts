import type { ReadOnlyDatabase } from './database';

/** The app's document directory. Paths are relative to it, with `/` as the separator. */
export interface FilesService {
  /** The URI that the map renderer reads `path` from. It can change between launches. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns 0 for a missing file. */
  getSizeBytes(path: string): Promise<number>;
  getFreeSpaceBytes(): number;
  /** Lower-case hexadecimal, or null if the file cannot be read. */
  computeMd5(path: string): Promise<string | null>;
  /** The files directly in the directory. Empty if it does not exist. */
  listFileNames(path: string): Promise<string[]>;
  /** Creates missing parent directories, and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates a missing file and its parent directories. Rejects on a full disk. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing file at `targetPath`, whose directory must exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes the directory with its contents. Does nothing if it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Opens an existing SQLite file. */
  openDatabase(path: string): ReadOnlyDatabase;
  /** Reads a file of the app bundle, by the ID that importing it gives. */
  readBundledAsset(assetId: number): Promise<Uint8Array>;
}
