import type { FeedId } from '@lodgepole/core/api/alerts';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';

const DOWNLOAD_TIMEOUT_MS = 90 * MS_PER_SECOND;

/** Several times the largest response, which is a page of fire perimeters in late summer. */
export const MAX_FEED_BYTES = 100 * 1024 * 1024;

export interface FeedRequest {
  /** Appended to the feed's URL. */
  path?: string;
  query?: Record<string, string>;
  accept?: string;
}

export interface FeedClient {
  /** Returns the whole body, or null for status 404. Throws on any other failure. */
  download(feedId: FeedId, request?: FeedRequest): Promise<Uint8Array | null>;
}

function buildUrl(feedUrl: string, { path, query = {} }: FeedRequest): URL {
  const url = new URL(feedUrl);
  if (path) url.pathname = `${url.pathname.replace(/\/$/, '')}/${path}`;
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
}

async function readBody(body: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) {
      throw new Error(`response exceeds MAX_FEED_BYTES (${MAX_FEED_BYTES})`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** It does not retry: the next scheduled run does, which keeps within the publishers' rate limits. */
export function createHttpFeedClient(urls: Record<FeedId, string>, userAgent: string): FeedClient {
  return {
    async download(feedId, request = {}) {
      const response = await fetch(buildUrl(urls[feedId], request), {
        headers: { 'User-Agent': userAgent, Accept: request.accept ?? '*/*' },
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
      if (response.status === 200 && response.body) return readBody(response.body);
      await response.body?.cancel();
      if (response.status === 404) return null;
      throw new Error(`response has status ${response.status}`);
    },
  };
}
