import { alertsResponseSchema } from '@lodgepole/core/api/alerts';
import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { sql } from 'kysely';

import { createTestServer } from '../../../__tests__/support/testServer';
import type { FeedRequest } from '../../feedClient';
import type { Feed } from '../../feeds/feed';
import { ingestFeed } from '../../ingestion';

export const NOW_MS = Date.parse('2027-07-17T20:00:00Z');

export type AlertServer = Awaited<ReturnType<typeof createAlertServer>>;

export function buildRing([west, south, east, north]: Bbox): Position[] {
  return [
    [west, south],
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

/** A test server with a settable clock, whose feeds answer with the bodies that a test hands in. */
export async function createAlertServer() {
  const clock = { nowMs: NOW_MS };
  const testServer = await createTestServer({ getNow: () => new Date(clock.nowMs) });
  const { server, dependencies } = testServer;
  const headers = await createInstallHeaders(dependencies, 'pro');

  async function getAlerts(url = '/alerts?bbox=-180,-90,180,90') {
    return alertsResponseSchema.parse((await server.inject({ url, headers })).json());
  }

  return {
    ...testServer,
    clock,
    headers,
    getAlerts,

    async listHeadlines(url?: string) {
      return (await getAlerts(url)).alerts.map(({ headline }) => headline);
    },

    /** Answers each download with the next body, then with status 404. Returns the requests. */
    async ingestBodies(feed: Feed, ...bodies: (Uint8Array | null)[]) {
      const requests: FeedRequest[] = [];
      const download = async (_feedId: string, request: FeedRequest = {}) => {
        requests.push(request);
        return bodies.shift() ?? null;
      };
      await ingestFeed({ ...dependencies, feedClient: { download } }, feed);
      return requests;
    },

    async resetFeeds() {
      clock.nowMs = NOW_MS;
      await sql`DELETE FROM alerts; DELETE FROM alert_feeds`.execute(dependencies.database);
    },
  };
}
