export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** The iOS counterpart of `mimeType`. */
  uniformTypeIdentifier: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface SharingService {
  /** Opens the share sheet. It resolves whether or not the hiker sends the file. */
  shareFile(file: SharedFile): Promise<void>;
}
