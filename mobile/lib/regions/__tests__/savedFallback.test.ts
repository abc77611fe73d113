import { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { loadWithSavedFallback } from '../savedFallback';

const QUERY_KEY = ['trail'];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function runQuery(request: Promise<string>, savedData: string | null, client = new QueryClient()) {
  const result = client.fetchQuery({
    queryKey: QUERY_KEY,
    queryFn: (context) =>
      loadWithSavedFallback(context, { request, readSaved: async () => savedData }),
  });
  return { client, result };
}

it('returns a prompt response', async () => {
  const { result } = runQuery(Promise.resolve('response'), 'saved');

  expect(await result).toBe('response');
});

it('returns the saved data when the request fails', async () => {
  const { result } = runQuery(Promise.reject(new Error('offline')), 'saved');

  expect(await result).toBe('saved');
});

it('fails with the request when nothing is saved', async () => {
  const { result } = runQuery(Promise.reject(new Error('offline')), null);

  await expect(result).rejects.toThrow('offline');
});

it('publishes the saved data while the request hangs', async () => {
  const { client } = runQuery(new Promise(noop), 'saved');

  await vi.advanceTimersByTimeAsync(300);

  expect(client.getQueryData(QUERY_KEY)).toBe('saved');
});

it('replaces the saved data with a late response', async () => {
  const request = new Promise((resolve) => setTimeout(resolve, 5000, 'response'));
  const { client } = runQuery(request, 'saved');

  await vi.advanceTimersByTimeAsync(5000);

  expect(client.getQueryData(QUERY_KEY)).toBe('response');
});

it('prefers an earlier response to the saved data', async () => {
  const client = new QueryClient();
  client.setQueryData(QUERY_KEY, 'earlier response');

  const { result } = runQuery(Promise.reject(new Error('offline')), 'saved', client);

  expect(await result).toBe('earlier response');
});
