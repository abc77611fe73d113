/**
 * A `serializerCompiler` that skips the response schema. Validating thousands of positions takes
 * longer than the query that reads them.
 */
export function compilePlainSerializer(): (response: unknown) => string {
  return (response) => JSON.stringify(response);
}
