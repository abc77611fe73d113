import type {
  DocumentPickerService,
  PickedDocument,
} from '@lodgepole/mobile/lib/platform/documentPicker';

export interface FakeDocumentPicker extends DocumentPickerService {
  /** Each pick takes the first of these. With none left, the hiker cancels. */
  queuedDocuments: PickedDocument[];
}

export function buildDocument(fileName: string, content: string | Uint8Array): PickedDocument {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: PickedDocument[] = [];
  return { queuedDocuments, pickDocument: async () => queuedDocuments.shift() ?? null };
}
