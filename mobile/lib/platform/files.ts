/** The app's document directory. Paths are relative to it, with `/` as the separator. */
export interface FilesService {
  /** The URI that the map renderer reads `path` from. It can change between launches. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Creates missing parent directories, and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes the directory with its contents. Does nothing if it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Reads a file of the app bundle, by the ID that importing it gives. */
  readBundledAsset(assetId: number): Promise<Uint8Array>;
}
