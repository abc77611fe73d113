import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { range } from 'es-toolkit';
import fastify, { type FastifyReply } from 'fastify';
import { strToU8, zipSync } from 'fflate';

import { buildDem, buildGnisText, buildMapFeature } from '../../../__tests__/support/mapFiles';
import { buildFeature, PARK_FIELDS, toGeoJson } from '../../../land/__tests__/support/landFixtures';
import { FEATURES_PER_REQUEST } from '../../arcGisLayer';
import type { PublisherUrls } from '../../publisherUrls';

export const TRAIL_SEGMENT_COUNT = FEATURES_PER_REQUEST + 10;

const PARK_BBOX: Bbox = [-77.06, 38.93, -77.03, 38.97];

/** Consecutive parts of one trail. The index of each is its object id. */
const TRAIL_SEGMENTS = range(TRAIL_SEGMENT_COUNT).map((index) => {
  const coordinates = [index, index + 1].map((step) => [-77.05, 38.94 + step / 10_000]);
  return buildMapFeature({ type: 'LineString', coordinates }, { TRLNAME: 'Valley Trail' });
});

const PARK = buildFeature(PARK_FIELDS, [
  [-77.06, 38.93],
  [-77.03, 38.93],
  [-77.05, 38.97],
  [-77.06, 38.93],
]);

const GNIS_TEXT = buildGnisText([['Valley Hill', 'Summit', 'District of Columbia', 38.95, -77.04]]);

function buildZipArchive(memberName: string, text: string) {
  return Buffer.from(zipSync({ [memberName]: strToU8(text) }));
}

/** The District of Columbia spans two 3DEP tiles, and this has the western one only. */
const FILES_BY_URL: Record<string, Buffer> = {
  '/tnm/GeographicNames/DomesticNames/DomesticNames_DC_Text.zip': buildZipArchive(
    'Text/DomesticNames_DC.txt',
    GNIS_TEXT,
  ),
  '/tnm/Elevation/1/TIFF/current/n39w078/USGS_1_n39w078.tif': Buffer.from(
    buildDem(PARK_BBOX, () => 60),
  ),
  '/padus?name=PADUS4_1_State_DC_GDB_KMZ.zip': buildZipArchive('padus.geojson', toGeoJson([PARK])),
};

export type Fault = (reply: FastifyReply) => unknown;

/** A local stand-in for all publishers, with data for the state code DC. */
export async function startPublisherServer() {
  const server = fastify({ forceCloseConnections: true });
  const requestedUrls: string[] = [];
  const faults: { urlPart: string; sendFault: Fault; remainingCount: number }[] = [];

  server.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  server.addHook('preHandler', (request, reply, done) => {
    requestedUrls.push(request.url);
    const fault = faults.find(({ urlPart }) => request.url.includes(urlPart));
    if (fault && fault.remainingCount-- > 0) fault.sendFault(reply);
    else done();
  });
  server.post('/usfs/query', () => ({ objectIds: null }));
  server.post<{ Body: string }>('/nps/query', ({ body }) => {
    const objectIds = new URLSearchParams(body).get('objectIds');
    if (objectIds === null) return { objectIds: range(TRAIL_SEGMENT_COUNT) };
    const features = objectIds.split(',').map((id) => TRAIL_SEGMENTS[Number(id)]);
    return { type: 'FeatureCollection', features };
  });
  server.get('*', ({ url }, reply) => FILES_BY_URL[url] ?? reply.callNotFound());

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const urls: PublisherUrls = {
    USFS_TRAILS_URL: `${origin}/usfs`,
    NPS_TRAILS_URL: `${origin}/nps`,
    NATIONAL_MAP_URL: `${origin}/tnm`,
    PADUS_URL: `${origin}/padus`,
  };
  return {
    urls,
    countRequests: (urlPart: string) => requestedUrls.filter((url) => url.includes(urlPart)).length,
    /** Answers the next `requestCount` requests whose URL contains `urlPart` with `sendFault`. */
    injectFault(urlPart: string, sendFault: Fault, requestCount = Infinity) {
      faults.push({ urlPart, sendFault, remainingCount: requestCount });
    },
    close: () => server.close(),
  };
}
