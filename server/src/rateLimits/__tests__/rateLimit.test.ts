import { range } from 'es-toolkit';
import { afterAll, expect, it } from 'vitest';

import { createTestServer } from '../../__tests__/support/testServer';
import { consumeRateLimit } from '../rateLimit';

const LIMIT = { name: 'test', maxCount: 3, windowMs: 60_000 };

const { dependencies, close } = await createTestServer();
afterAll(close);

async function countAccepted(subject: string, requestCount: number, nowMs = 0) {
  const context = { ...dependencies, getNow: () => new Date(nowMs) };
  const results = await Promise.allSettled(
    range(requestCount).map(() => consumeRateLimit(context, LIMIT, subject)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

it('accepts exactly maxCount of many concurrent requests', async () => {
  expect(await countAccepted('concurrent', 20)).toBe(3);
});

it('counts each subject apart', async () => {
  await countAccepted('first', 5);

  expect(await countAccepted('second', 1)).toBe(1);
});

it('starts a new count when the window has ended', async () => {
  await countAccepted('returning', 5);

  expect(await countAccepted('returning', 5, LIMIT.windowMs)).toBe(3);
});
