import { ApiError } from '@lodgepole/core/api/errors';
import { nearbyTrailsQuerySchema } from '@lodgepole/core/api/trails';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { mapValues } from 'es-toolkit';
import { beforeEach, expect, it, vi } from 'vitest';

import { requestApi } from '../../api/apiClient';
import { loadNearbyTrails, loadTrail } from '../trailRepository';

vi.mock('../../api/apiClient');

beforeEach(() => {
  vi.resetAllMocks();
});

it('writes a nearby query that the API schema reads back unchanged', async () => {
  const query = {
    lat: 39,
    lon: -120,
    difficulty: ['easy', 'hard'],
    routeType: ['loop'],
    maxGainM: 152.4,
    sort: 'length',
    limit: 30,
  };
  vi.mocked(requestApi).mockResolvedValue({ trails: [] });

  await loadNearbyTrails(createTestServices(), query);

  const [, request] = vi.mocked(requestApi).mock.lastCall;
  expect(nearbyTrailsQuerySchema.parse(mapValues(request.query, String))).toEqual(query);
});

it('returns null for a trail that the API does not have', async () => {
  vi.mocked(requestApi).mockRejectedValue(new ApiError('not_found', 'no such trail'));

  expect(await loadTrail(createTestServices(), 'summit')).toBeNull();
});

it('throws any other refusal', async () => {
  vi.mocked(requestApi).mockRejectedValue(new ApiError('unavailable', 'no catalog'));

  await expect(loadTrail(createTestServices(), 'summit')).rejects.toThrow('no catalog');
});

it('sends no request for a trailId that is not a single path segment', async () => {
  await loadTrail(createTestServices(), '../version');

  expect(requestApi).not.toHaveBeenCalled();
});

it('dates reports on the phone’s clock when it differs from the server’s', async () => {
  const services = createTestServices();
  const reports = [{ createdAt: '2020-07-17T09:00:00Z' }];
  vi.mocked(requestApi).mockResolvedValue({ servedAt: '2020-07-17T12:00:00Z', reports });

  const trail = await loadTrail(services, 'summit');

  expect(services.clock.getNowMs() - Date.parse(trail.reports[0].createdAt)).toBe(3 * MS_PER_HOUR);
});
