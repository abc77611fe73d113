/** A failure that the operator can fix. Commands print its one-line message without a stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** The `code` of a Node system error, or the SQLSTATE of a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
