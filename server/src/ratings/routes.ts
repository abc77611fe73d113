import { ratingRequestSchema, ratingSchema } from '@lodgepole/core/api/ratings';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { requireInstallId } from '../http/installId';
import { assertTrailExists } from '../trails/assertTrailExists';
import { upsertRating } from './queries';

export function registerRatingRoutes(
  server: ApiServer,
  { database, catalogs, getNow }: ServerDependencies,
): void {
  server.post(
    '/ratings',
    {
      schema: {
        summary: "Stores the install's rating of a trail, replacing its earlier one",
        body: ratingRequestSchema,
        response: { 200: ratingSchema },
      },
    },
    async (request) => {
      const installId = requireInstallId(request);
      await assertTrailExists(database, await catalogs.getLive(), request.body.trailId);
      const rating = { ...request.body, createdAt: getNow().toISOString() };
      await upsertRating(database, installId, rating);
      return rating;
    },
  );
}
