import axios from 'axios';
import { noop } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';

import { startRecording } from '../../../__tests__/support/recordingPhone';
import { encodeLevelTile } from '../../../__tests__/support/terrainTile';
import { getCatalogVersionStore } from '../../catalog/catalogVersion';
import { readTrack, readTrackPoints } from '../../hikes/readTrack';

function serveTile(data: Uint8Array) {
  return vi
    .spyOn(axios, 'get')
    .mockResolvedValue({ data, headers: { 'content-type': 'image/png' } });
}

async function recordWalk() {
  const { services, hiker, hikeId } = await startRecording();
  getCatalogVersionStore(services).setState({
    version: { dataVersion: 'v1', trailCount: 0, credits: [] },
  });
  await hiker.walk(100);
  return { points: readTrackPoints(services, hikeId), track: await readTrack(services, hikeId) };
}

afterEach(() => vi.restoreAllMocks());

it('stores terrain elevations from one download of the tile', async () => {
  const getTile = serveTile(await encodeLevelTile(2100));

  const { points } = await recordWalk();

  expect(points.at(-1)?.terrainAltM).toBeCloseTo(2100);
  expect(getTile).toHaveBeenCalledTimes(1);
});

it('records with GPS altitude while the download stalls', async () => {
  vi.spyOn(axios, 'get').mockReturnValue(new Promise(noop));

  expect((await recordWalk()).track.gainM).toBeCloseTo(10, 0);
});

it('records with GPS altitude when the tile is corrupt', async () => {
  vi.spyOn(console, 'warn').mockImplementation(noop);
  serveTile(new Uint8Array([1, 2, 3]));

  expect((await recordWalk()).track.gainM).toBeCloseTo(10, 0);
});
