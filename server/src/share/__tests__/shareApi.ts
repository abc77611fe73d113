import { createInstallHeaders } from '@lodgepole/dev/server/installs';

import { createTestServer } from '../../__tests__/support/testServer';
import type { ServerDependencies } from '../../dependencies';

const START_TIME = '2027-07-17T10:05:30Z';

/** A fix at `time` (`HH:MM`, UTC) on the day of START_TIME. */
export function buildFix(time: string, lat = 38.9) {
  return { t: `2027-07-17T${time}:00.000Z`, lat, lon: -120.08, accuracyM: 5 };
}

/** The server on a clock that `startShare` resets to START_TIME. */
export async function createShareApi(overrides: Partial<ServerDependencies> = {}) {
  let nowMs = Date.parse(START_TIME);
  const testServer = await createTestServer({ ...overrides, getNow: () => new Date(nowMs) });
  const { server, dependencies } = testServer;

  return {
    ...testServer,

    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },

    async startShare(startBody: object = {}) {
      nowMs = Date.parse(START_TIME);
      const headers = await createInstallHeaders(dependencies, 'pro');
      const response = await server.inject({
        method: 'POST',
        url: '/share',
        headers,
        body: startBody,
      });
      const { id, token, link } = response.json();
      const requestState = (query = '') => server.inject(`/watcher/${token}/state${query}`);
      return {
        id,
        token,
        link,
        headers,
        requestState,
        getState: async (query?: string) => (await requestState(query)).json(),
        post: (action: string, body: object = {}, requestHeaders: object = headers) =>
          server.inject({
            method: 'POST',
            url: `/share/${id}/${action}`,
            headers: requestHeaders,
            body,
          }),
      };
    },
  };
}
