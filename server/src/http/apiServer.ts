import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { getErrorCode, OperatorError } from '../errors';

/** Fastify with request and response types inferred from zod schemas. */
export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export async function startListening(server: ApiServer, host: string, port: number): Promise<void> {
  try {
    await server.listen({ host, port });
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Stop the process that holds it, or set PORT.`);
  }
}
