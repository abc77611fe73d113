import { afterAll, expect, it } from 'vitest';

import { createShareApi } from '../../share/__tests__/shareApi';

const { server, startShare, close } = await createShareApi();
afterAll(close);

it.each(['', '/state'])(
  'keeps /watcher/:token%s out of caches, referrers and indexes',
  async (suffix) => {
    const { token } = await startShare();

    const { headers } = await server.inject(`/watcher/${token}${suffix}`);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  },
);

it('allows the page no inline code and no other origin', async () => {
  const { token } = await startShare();

  const { headers } = await server.inject(`/watcher/${token}`);

  expect(headers['content-security-policy']).toMatch(/^default-src 'none'; script-src 'self';/);
  expect(headers['content-security-policy']).not.toMatch(/unsafe|http|\*/);
});

it('serves the page with 404 for an unknown token', async () => {
  const response = await server.inject('/watcher/unknown');

  expect(response.statusCode).toBe(404);
  expect(response.headers['content-type']).toContain('text/html');
});

it('keeps the map out of the first script, which stays under 20 kB', async () => {
  const { body } = await server.inject('/watcher/unknown');
  const [, scriptUrl] = /<script type="module" src="([^"]+)"/.exec(body);

  const script = await server.inject(scriptUrl);

  expect(script.statusCode).toBe(200);
  expect(script.rawPayload.length).toBeLessThan(20_000);
});
