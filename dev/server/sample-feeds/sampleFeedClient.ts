import type { FeedId } from '@lodgepole/core/api/alerts';
import { type LatLon, type Position, toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { MS_PER_DAY, MS_PER_HOUR } from '@lodgepole/core/units/time';
import type { FeedClient } from '@lodgepole/server/alerts/feedClient';
import CheapRuler from 'cheap-ruler';
import { range } from 'es-toolkit';

import {
  buildNwsMessage,
  buildWfigsPerimeter,
  encodeFeatures,
  encodeHmsArchive,
  formatAirNowLine,
} from './formats';

type VectorKm = [eastKm: number, northKm: number];

const RING_VERTEX_COUNT = 120;
const SAMPLE_HEADLINE = 'Sample data. This is not a real alert.';

function getOffsetPosition(origin: LatLon, offsetKm: VectorKm): Position {
  return new CheapRuler(origin.lat, 'kilometers').offset(toPosition(origin), ...offsetKm);
}

/** A clockwise ellipse with an irregular edge. */
function buildRing(origin: LatLon, centerKm: VectorKm, radiiKm: VectorKm): Position[] {
  return [...range(RING_VERTEX_COUNT), 0].map((index) => {
    const angle = (2 * Math.PI * index) / RING_VERTEX_COUNT;
    const scale =
      1 + 0.14 * Math.sin(3 * angle + 1) + 0.07 * Math.sin(7 * angle) + 0.03 * Math.sin(17 * angle);
    return getOffsetPosition(origin, [
      centerKm[0] + radiiKm[0] * scale * Math.sin(angle),
      centerKm[1] + radiiKm[1] * scale * Math.cos(angle),
    ]);
  });
}

function encodeWeather(origin: LatLon, hourMs: number): Uint8Array {
  const watchCornersKm: VectorKm[] = [
    [-10, -3],
    [-3, -4],
    [1, -9],
    [-8, -11],
    [-10, -3],
  ];
  const watchRing = watchCornersKm.map((cornerKm) => getOffsetPosition(origin, cornerKm));
  return encodeFeatures([
    buildNwsMessage(buildRing(origin, [-2, 2], [8, 6]), hourMs, {
      id: 'urn:sample:red-flag',
      headline: SAMPLE_HEADLINE,
      description:
        '* WIND...Southwest 20 to 30 mph with gusts up to 45 mph, and up\nto 70 mph on ridges.\n\n* HUMIDITY...As low as 9 percent.\n\n* IMPACTS...Any fires that develop will likely spread rapidly.',
      instruction:
        'Avoid outdoor activities that can cause a spark near dry\nvegetation, and follow local fire restrictions.',
    }),
    buildNwsMessage(watchRing, hourMs - MS_PER_HOUR, {
      id: 'urn:sample:flash-flood',
      event: 'Flash Flood Watch',
      severity: 'Moderate',
      onset: new Date(hourMs + 20 * MS_PER_HOUR).toISOString(),
      ends: new Date(hourMs + 30 * MS_PER_HOUR).toISOString(),
      headline: SAMPLE_HEADLINE,
      description:
        '* WHAT...Flash flooding caused by slow-moving thunderstorms is\npossible.\n\n* IMPACTS...Creeks may rise quickly, with debris flows below\nburn scars.',
    }),
  ]);
}

function encodeFires(origin: LatLon, hourMs: number): Uint8Array {
  return encodeFeatures([
    buildWfigsPerimeter(buildRing(origin, [-3, 2.5], [1.5, 1]), hourMs - 3 * MS_PER_HOUR, {
      attr_IncidentSize: 1180,
      attr_PercentContained: 35,
      attr_FireDiscoveryDateTime: hourMs - 4 * MS_PER_DAY,
      attr_IncidentShortDescription: 'Sample data. This is not a real fire.',
      attr_FireBehaviorGeneral: 'Active',
      attr_FireCause: 'Natural',
    }),
  ]);
}

function encodeSmoke(origin: LatLon, hourMs: number): Uint8Array {
  return encodeHmsArchive([
    { ring: buildRing(origin, [3, 4], [8, 2.8]), density: 'Light', endMs: hourMs },
    { ring: buildRing(origin, [0.5, 3.4], [4, 1.4]), density: 'Medium', endMs: hourMs },
  ]);
}

function encodeAir(origin: LatLon, hourMs: number): Uint8Array {
  return Buffer.from(
    formatAirNowLine({
      ...toLatLon(getOffsetPosition(origin, [27, 8])),
      timeMs: hourMs,
      areaName: 'Sample Valley',
      aqi: 128,
      category: 'Unhealthy for Sensitive Groups',
    }),
  );
}

const ENCODERS: Record<FeedId, (origin: LatLon, hourMs: number) => Uint8Array> = {
  nws: encodeWeather,
  wfigs: encodeFires,
  hms: encodeSmoke,
  airnow: encodeAir,
};

/** Fictional feeds around `origin`, dated from the current hour. It opens no connection. */
export function createSampleFeedClient(origin: LatLon): FeedClient {
  return {
    download(feedId) {
      const hourMs = Math.floor(Date.now() / MS_PER_HOUR) * MS_PER_HOUR;
      return Promise.resolve(ENCODERS[feedId](origin, hourMs));
    },
  };
}
