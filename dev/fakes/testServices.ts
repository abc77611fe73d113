import { createFakeClock } from './clock';
import { deserializeNodeDatabase, openNodeDatabase } from './database';
import { createFakeFiles } from './files';
import { createMemoryKeyValueStore } from './keyValueStore';
import { createFakeServices, type FakeServices, type HostServices } from './services';

/** Without a host, a request fails before it opens a connection. */
const UNREACHABLE_API_BASE_URL = 'unreachable:';

/**
 * The services of a fresh install, in Node. To simulate a killed and reopened app, pass the old
 * services: the clock and the storage carry over, and every store starts anew.
 */
export function createTestServices(host: Partial<HostServices> = {}): FakeServices {
  return createFakeServices({
    apiBaseUrl: host.apiBaseUrl ?? UNREACHABLE_API_BASE_URL,
    clock: host.clock ?? createFakeClock(),
    database: host.database ?? openNodeDatabase(),
    files: host.files ?? createFakeFiles({ deserializeDatabase: deserializeNodeDatabase }),
    keyValueStore: host.keyValueStore ?? createMemoryKeyValueStore(),
    secureStore: host.secureStore ?? createMemoryKeyValueStore(),
  });
}
