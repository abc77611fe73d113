import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  install_id_required: 401,
  tier_required: 403,
  not_found: 404,
  conflict: 409,
  gone: 410,
  payload_too_large: 413,
  unprocessable: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[];

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    /** Route-specific data, described by the route's own schema module. */
    details: z.unknown().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal by the API. The server throws it, and the app's client rebuilds it from the body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: unknown;

  constructor(code: ApiErrorCode, message: string, details?: unknown) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
