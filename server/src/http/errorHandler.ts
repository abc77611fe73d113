import { ApiError, type ErrorResponse, STATUS_BY_ERROR_CODE } from '@lodgepole/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { getErrorCode } from '../errors';

/** System errors and SQLSTATE classes 08, 53 and 57: the database is down, full or restarting. */
const DATABASE_OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|53...|57...)$/;

function isDatabaseOutage(error: Error): boolean {
  const isConnectFailure = 'syscall' in error && error.syscall === 'connect';
  return isConnectFailure || DATABASE_OUTAGE_CODE.test(getErrorCode(error) ?? '');
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseOutage(error)) return new ApiError('unavailable', 'The database is unavailable');
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal_error', 'Internal server error');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toApiError(error);
  const statusCode = STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500 && !(error instanceof ApiError)) {
    // Other fields of a PostgreSQL error, such as `detail`, can quote install IDs and positions.
    request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  }
  void reply.status(statusCode).send({ error: { code, message, details } } satisfies ErrorResponse);
}
