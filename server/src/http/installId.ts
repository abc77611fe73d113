import { ApiError } from '@lodgepole/core/api/errors';
import { INSTALL_ID_HEADER, installIdSchema } from '@lodgepole/core/api/installId';
import type { FastifyRequest } from 'fastify';

/** Null when the header is absent or not a UUID. */
export function findInstallId(request: FastifyRequest): string | null {
  return installIdSchema.safeParse(request.headers[INSTALL_ID_HEADER]).data ?? null;
}

export function requireInstallId(request: FastifyRequest): string {
  const installId = findInstallId(request);
  if (!installId) throw new ApiError('install_id_required', 'Header X-Install-Id must be a UUID');
  return installId;
}
