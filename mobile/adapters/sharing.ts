import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingService } from '../lib/platform/sharing';

export const nativeSharing: SharingService = {
  async shareFile({ fileName, mimeType, uniformTypeIdentifier, content }) {
    // The receiving app can read the file after the sheet closes, so the OS clears it, not the app.
    const file = new File(Paths.cache, 'shared', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
  },
};
