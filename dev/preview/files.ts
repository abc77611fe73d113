import * as indexedDb from 'idb-keyval';

import { createFakeFiles, FAKE_FILES_SCHEME, type FakeFiles } from '../fakes/files';
import { loadDatabaseDeserializer } from './database';

/** Extracting the hundreds of map assets again is faster than storing each of them. */
function isPersisted(uri: string): boolean {
  return uri.startsWith(`${FAKE_FILES_SCHEME}:`) && !uri.includes('/map-assets/');
}

/** The fake document directory, copied to IndexedDB after each write. */
export async function openBrowserFiles(): Promise<FakeFiles> {
  const entries = await indexedDb.entries<string, Uint8Array>();
  return createFakeFiles({
    deserializeDatabase: await loadDatabaseDeserializer(),
    initialEntries: entries.filter(([key]) => isPersisted(key)),
    onChange(uri, bytes) {
      if (isPersisted(uri)) void (bytes ? indexedDb.set(uri, bytes) : indexedDb.del(uri));
    },
  });
}
