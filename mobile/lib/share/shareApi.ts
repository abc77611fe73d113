import { ApiError } from '@lodgepole/core/api/errors';
import type { z } from 'zod';

import { requestApi } from '../api/apiClient';
import type { Services } from '../services';
import type { ShareAccess } from './shareStore';

interface ShareRequest<Schema> {
  action: 'fix' | 'course' | 'sos' | 'end';
  body: object;
  responseSchema: Schema;
  signal: AbortSignal;
}

export function postToShare<Schema extends z.ZodType>(
  services: Services,
  { id, installId }: ShareAccess,
  { action, ...request }: ShareRequest<Schema>,
): Promise<z.output<Schema>> {
  return requestApi(services, {
    ...request,
    method: 'POST',
    path: `/share/${id}/${action}`,
    installId,
  });
}

/** True when the server has ended the share, or has since deleted it. */
export function isShareEndedError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'gone' || error.code === 'not_found');
}
