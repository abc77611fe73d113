import { noop } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { enqueueSnapshot, SNAPSHOT_TIMEOUT_MS } from '../snapshotQueue';

const { signal } = new AbortController();

/** A map view whose first snapshot is running and never settles. */
function createBlockedMapView() {
  const createSnapshot = vi
    .fn()
    .mockReturnValueOnce(new Promise(noop))
    .mockResolvedValue('second.png');
  const mapView = { createSnapshot };
  enqueueSnapshot(mapView, {}, signal).catch(noop);
  return mapView;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('draws one snapshot at a time', async () => {
  const mapView = createBlockedMapView();

  void enqueueSnapshot(mapView, {}, signal);
  await vi.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS - 1);

  expect(mapView.createSnapshot).toHaveBeenCalledOnce();
});

it('continues after a snapshot times out', async () => {
  const snapshot = enqueueSnapshot(createBlockedMapView(), {}, signal);

  await vi.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS);

  expect(await snapshot).toBe('second.png');
});

it('skips a snapshot that was aborted while it waited', async () => {
  const mapView = createBlockedMapView();
  const controller = new AbortController();
  enqueueSnapshot(mapView, {}, controller.signal).catch(noop);

  controller.abort();
  await vi.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS);

  expect(mapView.createSnapshot).toHaveBeenCalledOnce();
});
