import { ApiError } from '@lodgepole/core/api/errors';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { getErrorMessage } from '../errors';
import type { ApiServer } from '../http/apiServer';

const healthResponseSchema = z.object({ status: z.literal('ok') });

export function registerHealthRoutes(server: ApiServer, { database }: ServerDependencies): void {
  server.get(
    '/health',
    {
      schema: {
        summary: '200 while the database answers, else 503',
        response: { 200: healthResponseSchema },
      },
    },
    async (request) => {
      try {
        await sql`SELECT 1`.execute(database);
      } catch (error) {
        request.log.error(`Health check failed: ${getErrorMessage(error)}`);
        throw new ApiError('unavailable', 'The database is unavailable');
      }
      return { status: 'ok' as const };
    },
  );
}
