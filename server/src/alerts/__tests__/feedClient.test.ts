import fastify from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createHttpFeedClient, type FeedClient } from '../feedClient';
import { downloadText } from '../feeds/feed';

const feedServer = fastify({ forceCloseConnections: true });
let feedClient: FeedClient;

beforeAll(async () => {
  feedServer.get('/feed', ({ headers, query }) => ({ headers, query }));
  feedServer.get('/feed/unavailable', (_request, reply) => reply.code(503).send());
  feedServer.get('/feed/truncated', (_request, { raw }) => {
    raw.writeHead(200, { 'Content-Length': 100 }).write('part', () => raw.destroy());
  });
  const url = `${await feedServer.listen({ host: '127.0.0.1', port: 0 })}/feed?key=1`;
  feedClient = createHttpFeedClient({ nws: url, wfigs: url, hms: url, airnow: url }, 'Test agent');
});
afterAll(() => feedServer.close());

it('sends the User-Agent and Accept headers', async () => {
  const text = await downloadText(feedClient, 'nws', { accept: 'application/geo+json' });

  expect(JSON.parse(text).headers).toMatchObject({
    'user-agent': 'Test agent',
    accept: 'application/geo+json',
  });
});

it('adds the query to that of the configured URL', async () => {
  const text = await downloadText(feedClient, 'wfigs', { query: { where: '1=1' } });

  expect(JSON.parse(text).query).toEqual({ key: '1', where: '1=1' });
});

it('returns null for status 404', async () => {
  expect(await feedClient.download('hms', { path: 'missing' })).toBeNull();
});

it.each([
  ['unavailable', 'status 503'],
  ['truncated', 'terminated'],
])('throws when the feed is %s', async (path, expectedMessage) => {
  await expect(feedClient.download('hms', { path })).rejects.toThrow(expectedMessage);
});
