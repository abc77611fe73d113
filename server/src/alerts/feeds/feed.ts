import type { Alert, FeedId } from '@lodgepole/core/api/alerts';
import { latitudeSchema, longitudeSchema } from '@lodgepole/core/geo/coordinates';
import { z } from 'zod';

import type { ServerDependencies } from '../../dependencies';
import type { FeedClient, FeedRequest } from '../feedClient';

/** Ends a paged download whose server never reports a last page. */
export const MAX_PAGE_COUNT = 50;

const ringsSchema = z.array(z.array(z.tuple([longitudeSchema, latitudeSchema], z.number())));

export const polygonalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
]);
export type Polygonal = z.infer<typeof polygonalSchema>;

export type AlertProperties = Omit<
  Alert,
  'id' | 'feed' | 'guidance' | 'area' | 'labelPosition' | 'trailDistanceM'
>;

export interface FeedRecord {
  /** Identifies the record within its feed. */
  sourceId: string;
  properties: AlertProperties;
  /** The alert covers the union of the polygons, or of the rows of `alert_zones`. */
  area: { polygons: Polygonal[] } | { zoneKeys: string[] };
}

export interface Feed {
  id: FeedId;
  /** A cron pattern in UTC. */
  schedule: string;
  /** Returns everything that is current. Throws rather than return a part of it. */
  fetchRecords(dependencies: ServerDependencies): Promise<FeedRecord[]>;
}

export async function downloadText(
  feedClient: FeedClient,
  feedId: FeedId,
  request?: FeedRequest,
): Promise<string> {
  const body = await feedClient.download(feedId, request);
  if (!body) throw new Error('response has status 404');
  return new TextDecoder().decode(body);
}
