export type GpxErrorCode =
  | 'too_large'
  | 'not_utf8'
  | 'empty'
  | 'not_gpx'
  | 'malformed'
  | 'truncated'
  | 'invalid_coordinate'
  | 'invalid_elevation'
  | 'no_path'
  | 'too_many_routes';

/** A file that cannot be imported. */
export class GpxError extends Error {
  override readonly name = 'GpxError';

  constructor(
    readonly code: GpxErrorCode,
    message: string,
    readonly lineNumber?: number,
  ) {
    super(message);
  }
}
