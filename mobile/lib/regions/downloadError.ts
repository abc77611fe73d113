import type { FailureCause } from './region';

/** A failure that an automatic retry would not fix. */
export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  readonly failureCause: FailureCause;

  constructor(failureCause: FailureCause, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failureCause = failureCause;
  }
}
