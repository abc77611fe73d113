import type { Alert } from '@lodgepole/core/api/alerts';
import type { Position } from '@lodgepole/core/geo/coordinates';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { describe, expect, it } from 'vitest';

import {
  buildAlert,
  buildArea,
  buildSnapshot,
  SERVER_TIME,
} from '../../../__tests__/support/alertFixtures';
import { deriveTrailSnapshot, listAreaEntries, listTrailEntries } from '../alertEntries';
import { splitParagraphs } from '../alertWording';
import { getRequestBbox } from '../requestBbox';
import { findCheckFailure, listActiveAlerts } from '../snapshot';
import { getSnapshotStore, saveSnapshot } from '../snapshotStore';

const NOW_MS = Date.parse(SERVER_TIME);
const LOCATION = { lat: 39, lon: -120 };

function buildWatchedArea(alerts: Alert[], regionName: string | null = null) {
  const snapshot = buildSnapshot({ alerts });
  return { areaId: snapshot.areaId, bbox: snapshot.bbox, regionName, snapshot };
}

function listLabels(...areas: ReturnType<typeof buildWatchedArea>[]) {
  return listAreaEntries(areas, LOCATION, 'imperial', NOW_MS).map((entry) => entry.locationLabel);
}

describe('staleness', () => {
  it('reports only weather as stale after 20 minutes', () => {
    const ageMs = 20 * MS_PER_MINUTE;

    expect(findCheckFailure([buildSnapshot()], NOW_MS + ageMs)).toEqual({
      feedIds: ['nws'],
      ageMs,
    });
  });

  it('fails when one of the areas has no snapshot', () => {
    expect(findCheckFailure([buildSnapshot(), undefined], NOW_MS)).toMatchObject({ ageMs: null });
  });

  it('ignores a constant error of the phone clock', () => {
    expect(findCheckFailure([buildSnapshot({ receivedAtMs: 0 })], MS_PER_MINUTE)).toBeNull();
  });

  it('fails after the phone clock is set back', () => {
    expect(findCheckFailure([buildSnapshot()], NOW_MS - MS_PER_HOUR)).not.toBeNull();
  });

  it('drops a saved alert when it expires', () => {
    expect(listActiveAlerts(buildSnapshot(), NOW_MS + 8 * MS_PER_HOUR)).toEqual([]);
  });
});

describe('the list', () => {
  it('orders by severity before distance', () => {
    const alerts = [
      buildAlert({ severity: 'minor' }),
      buildAlert({ id: 'nws-2', area: buildArea(-119.9) }),
    ];

    expect(listLabels(buildWatchedArea(alerts))).toEqual(['5.4 mi away', 'Where you are']);
  });

  it('omits an alert beyond 25 miles', () => {
    expect(listLabels(buildWatchedArea([buildAlert({ area: buildArea(-119.5) })]))).toEqual([]);
  });

  it('names the region of a distant alert', () => {
    const area = buildWatchedArea([buildAlert({ area: buildArea(-110) })], 'Uintas');

    expect(listLabels(area)).toEqual(['Uintas']);
  });

  it('lists an alert of two areas once', () => {
    const alerts = [buildAlert()];

    expect(listLabels(buildWatchedArea(alerts), buildWatchedArea(alerts, 'Tahoe'))).toEqual([
      'Where you are',
    ]);
  });

  it('keeps the nearest plume of a density', () => {
    const plume = buildAlert({ feed: 'hms', hazard: 'lightSmoke' });
    const alerts = [{ ...plume, id: 'hms-2', area: buildArea(-119.9) }, plume];

    expect(listLabels(buildWatchedArea(alerts))).toEqual(['Where you are']);
  });
});

describe('a trail offline', () => {
  const positions: Position[] = [
    [-120.15, 39],
    [-119.85, 39],
  ];

  it.each([
    ['an area between its vertices', {}, ['On this trail']],
    ['no weather beside it', { area: buildArea(-119.8) }, []],
    [
      'a fire beside it',
      { area: buildArea(-119.8), fire: { areaM2: null, containedPercent: null } },
      ['2.7 mi from this trail'],
    ],
  ])('reports %s', (_title, overrides, expectedLabels) => {
    const snapshot = deriveTrailSnapshot(
      [buildSnapshot({ alerts: [buildAlert(overrides)] })],
      positions,
    );

    const entries = listTrailEntries(snapshot, 'trail', 'imperial', NOW_MS);

    expect(entries.map(({ locationLabel }) => locationLabel)).toEqual(expectedLabels);
  });

  it('has no snapshot when the saved area covers only a part of it', () => {
    expect(
      deriveTrailSnapshot([buildSnapshot({ bbox: [-121, 38, -120, 40] })], positions),
    ).toBeUndefined();
  });
});

describe('saved snapshots', () => {
  it('survive a restart', () => {
    const services = createTestServices();

    saveSnapshot(services, buildSnapshot());

    expect(getSnapshotStore(createTestServices(services)).getState().snapshots).toEqual([
      buildSnapshot(),
    ]);
  });

  it('are deleted for a region that no longer exists', () => {
    const services = createTestServices();
    saveSnapshot(services, buildSnapshot({ areaId: 'deleted-region' }));

    saveSnapshot(services, buildSnapshot());

    expect(getSnapshotStore(createTestServices(services)).getState().snapshots).toHaveLength(1);
  });
});

it('limits a request bbox to valid coordinates', () => {
  expect(getRequestBbox([-180, -80, 180, 80], 0.5)).toEqual([-180, -90, 180, 90]);
});

it('unwraps official text and keeps its list items', () => {
  expect(splitParagraphs('* DETAILS...Rain has\nfallen.\n- More is due.\n\nTurn around.')).toEqual([
    { label: 'DETAILS', body: 'Rain has fallen.\n- More is due.' },
    { label: undefined, body: 'Turn around.' },
  ]);
});
