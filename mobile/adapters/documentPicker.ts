import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPickerService } from '../lib/platform/documentPicker';

export const nativeDocumentPicker: DocumentPickerService = {
  async pickDocument() {
    // File providers give GPX many different types, so a type filter would disable valid files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { fileName: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
