import { type Alert, feedIdSchema } from '@lodgepole/core/api/alerts';

import type { SavedSnapshot } from '../../lib/alerts/snapshotStore';

export const SERVER_TIME = '2027-07-17T16:00:00.000Z';

/** A square of 0.2° with its west edge at `west`, around latitude 39. */
export function buildArea(west: number): Alert['area'] {
  const east = west + 0.2;
  return {
    type: 'MultiPolygon',
    coordinates: [
      [
        [
          [west, 38.9],
          [east, 38.9],
          [east, 39.1],
          [west, 39.1],
          [west, 38.9],
        ],
      ],
    ],
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'nws-1',
    feed: 'nws',
    kind: 'weather',
    hazard: 'fireWeather',
    severity: 'severe',
    headline: 'Red Flag Warning',
    text: '* WIND...Gusts up\nto 45 mph.',
    guidance: 'Fires spread fast.\nNo campfires.',
    issuer: 'NWS Reno NV',
    issuedAt: '2027-07-17T14:00:00.000Z',
    startsAt: null,
    expires: '2027-07-18T00:00:00.000Z',
    area: buildArea(-120.1),
    labelPosition: [-120, 39],
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<SavedSnapshot> = {}): SavedSnapshot {
  return {
    areaId: 'nearby',
    bbox: [-121, 38, -119, 40],
    alerts: [buildAlert()],
    isTruncated: false,
    feeds: feedIdSchema.options.map((id) => ({ id, succeededAt: SERVER_TIME })),
    serverTime: SERVER_TIME,
    receivedAtMs: Date.parse(SERVER_TIME),
    ...overrides,
  };
}
