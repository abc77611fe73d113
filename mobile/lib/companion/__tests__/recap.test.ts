import { recapRequestSchema } from '@lodgepole/core/api/ai';
import { ApiError } from '@lodgepole/core/api/errors';
import { insertHike } from '@lodgepole/dev/fakes/insertHike';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { buildStoredHike } from '@lodgepole/dev/fakes/storedHike';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import axios from 'axios';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { UNAVAILABLE_RESPONSE } from '../../../__tests__/support/aiFixtures';
import { RIDGE_COURSE } from '../../../__tests__/support/recordingPhone';
import type { Hike } from '../../hikes/hike';
import { readHike } from '../../hikes/readHike';
import { generateRecap, parseRecap } from '../recap';

const RECAP = { text: 'A fine walk.', placeNames: [], isSample: false };

const request = vi.spyOn(axios, 'request');
let services: FakeServices;
let hike: Hike;

beforeEach(() => {
  request.mockReset();
  services = createTestServices();
  hike = insertHike(services);
});

describe('generateRecap', () => {
  it.each([true, false])('saves the text with the hike, with isSample %s', async (isSample) => {
    request.mockResolvedValue({ status: 200, data: { ...RECAP, isSample } });

    await generateRecap(services, hike);

    expect(parseRecap(readHike(services, hike.id)?.recap ?? '')).toEqual({
      text: RECAP.text,
      isSample,
    });
  });

  it('sends a track within the limit of the API', async () => {
    request.mockResolvedValue({ status: 200, data: RECAP });
    const longHike = insertHike(services, buildStoredHike({ id: 'long' }, RIDGE_COURSE));

    await generateRecap(services, longHike);

    expect(recapRequestSchema.safeParse(request.mock.lastCall?.[0].data).error).toBeUndefined();
  });

  it('stores nothing when the answer is unavailable', async () => {
    request.mockResolvedValue(UNAVAILABLE_RESPONSE);

    await expect(generateRecap(services, hike)).rejects.toThrow(ApiError);

    expect(readHike(services, hike.id)?.recap).toBeNull();
  });
});
