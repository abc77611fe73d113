import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { getErrorMessage } from '../errors';
import type { Job } from '../jobs/job';
import { airNowFeed } from './feeds/airNow';
import type { Feed } from './feeds/feed';
import { hmsFeed } from './feeds/hms';
import { nwsFeed } from './feeds/nws';
import { wfigsFeed } from './feeds/wfigs';
import { storeRecords } from './storeRecords';

export const FEEDS = [nwsFeed, wfigsFeed, hmsFeed, airNowFeed];

/** A changed format fails in every record, so only the first issue is reported. */
function describeFailure(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  return issue ? `${issue.path.join('.')}: ${issue.message}` : getErrorMessage(error);
}

/** On any failure it throws, and the feed's stored alerts and success time stay as they were. */
export async function ingestFeed(dependencies: ServerDependencies, feed: Feed): Promise<void> {
  const fetchedAt = dependencies.getNow();
  try {
    const records = await feed.fetchRecords(dependencies);
    const unresolvedIds = await storeRecords(dependencies, feed.id, records, fetchedAt);
    if (unresolvedIds.length > 0) {
      console.warn(`Feed ${feed.id} has records without an area: ${unresolvedIds.join(', ')}`);
    }
  } catch (error) {
    throw new Error(`Ingestion of feed ${feed.id} failed: ${describeFailure(error)}`, {
      cause: error,
    });
  }
}

export const FEED_JOBS: Job[] = FEEDS.map((feed) => ({
  name: `ingestFeed_${feed.id}`,
  schedule: feed.schedule,
  run: (dependencies) => ingestFeed(dependencies, feed),
}));
