import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BYTES_PER_MEGABYTE } from '@lodgepole/core/units/dataSize';
import pRetry from 'p-retry';

import { getErrorMessage, OperatorError } from '../errors';
import type { StageProgress } from '../importers/progress';

export const MAX_RETRY_COUNT = 5;

export interface DownloadContext {
  progress: StageProgress;
  /** Before the first retry. It doubles for each further one. */
  retryDelayMs: number;
}

class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: number;

  constructor(status: number) {
    super(`HTTP status ${status}`);
    this.status = status;
  }
}

function isRetryable(error: Error): boolean {
  return !(error instanceof HttpError) || error.status >= 500 || [408, 429].includes(error.status);
}

export function isNotFound(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof HttpError && error.cause.status === 404;
}

/** `fetch` reports every network failure as "fetch failed", with the reason in `cause`. */
function describeFailure(error: unknown): string {
  return getErrorMessage(error instanceof Error && error.cause ? error.cause : error);
}

/** Retries the request and `readResponse` together, so a body that breaks off is fetched again. */
export async function requestWithRetries<Result>(
  { progress, retryDelayMs }: DownloadContext,
  request: Request,
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  async function attemptRequest(): Promise<Result> {
    const response = await fetch(request.clone());
    const isWebPage = response.headers.get('content-type')?.startsWith('text/html');
    if (response.ok && !isWebPage) return readResponse(response);
    await response.body?.cancel();
    throw response.ok ? new Error('the response is a web page') : new HttpError(response.status);
  }

  try {
    return await pRetry(attemptRequest, {
      retries: MAX_RETRY_COUNT,
      minTimeout: retryDelayMs,
      shouldRetry({ error }) {
        if (!isRetryable(error)) return false;
        progress.reportWarning(`Retrying ${request.url}: ${describeFailure(error)}`);
        return true;
      },
    });
  } catch (error) {
    throw new OperatorError(`Cannot fetch ${request.url}: ${describeFailure(error)}`, {
      cause: error,
    });
  }
}

/** `filePath` appears only once it is complete. */
export async function writeFileAtomically(
  filePath: string,
  content: string | AsyncIterable<string | Uint8Array>,
): Promise<void> {
  const partialPath = `${filePath}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(partialPath, content, { flush: true });
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

/** Keeps a file that exists, so that an interrupted run continues where it stopped. */
export async function downloadFile(
  context: DownloadContext,
  url: string,
  filePath: string,
): Promise<void> {
  async function* readBody({ body }: Response): AsyncGenerator<Uint8Array> {
    let sizeBytes = 0;
    for await (const bytes of (body ?? []) as AsyncIterable<Uint8Array>) {
      sizeBytes += bytes.length;
      const sizeMb = (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1);
      context.progress.setStatus(`${path.basename(filePath)}, ${sizeMb} MB`);
      yield bytes;
    }
    if (sizeBytes === 0) throw new Error('the response is empty');
  }

  if (existsSync(filePath)) return;
  await requestWithRetries(context, new Request(url), (response) =>
    writeFileAtomically(filePath, readBody(response)),
  );
}
