export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPickerService {
  /** Resolves to null when the hiker cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
