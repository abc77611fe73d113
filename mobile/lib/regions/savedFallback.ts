import type { QueryFunctionContext } from '@tanstack/react-query';

/** A good connection answers within this, so its result does not replace a saved one on screen. */
const SAVED_DATA_DELAY_MS = 250;

interface DataSources<Data> {
  request: Promise<Data>;
  /** Resolves to null when no saved region has the answer. */
  readSaved: () => Promise<Data | null>;
}

function isFulfilledWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    void promise
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}

/**
 * For a query function. If `request` fails or is slow, the query gets the saved data, which the
 * response replaces if it arrives.
 */
export async function loadWithSavedFallback<Data>(
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
  { request, readSaved }: DataSources<Data>,
): Promise<Data> {
  if (await isFulfilledWithin(request, SAVED_DATA_DELAY_MS)) return request;

  const savedData = await readSaved().catch((error: unknown) => {
    console.warn('Read of a saved region failed', error);
    return null;
  });
  if (savedData === null) return request;

  // An earlier response is newer than the pack.
  const fallbackData = client.getQueryData<Data>(queryKey) ?? savedData;
  client.setQueryData(queryKey, fallbackData);
  return request.catch(() => fallbackData);
}
