import { ApiError } from '@lodgepole/core/api/errors';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import axios from 'axios';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  MUSHROOM_RESULT,
  PHOTO,
  UNAVAILABLE_RESPONSE,
} from '../../../__tests__/support/aiFixtures';
import { ConnectionError } from '../../api/apiClient';
import { getIdentificationLabels } from '../identificationLabels';
import {
  deleteIdentification,
  getIdentificationPhotoUri,
  identifyPhoto,
  readIdentifications,
} from '../identifications';

const request = vi.spyOn(axios, 'request');
let services: FakeServices;

beforeEach(() => {
  request.mockReset().mockResolvedValue({ status: 200, data: MUSHROOM_RESULT });
  services = createTestServices();
});

describe('identifyPhoto', () => {
  it('stores the result with its photo', async () => {
    const identification = await identifyPhoto(services, PHOTO, null);

    const photoUri = getIdentificationPhotoUri(services, identification.id);
    expect(readIdentifications(createTestServices(services))).toEqual([identification]);
    expect(services.files.bytesByUri.get(photoUri)).toEqual(new TextEncoder().encode('jpeg'));
  });

  it('stores nothing when the answer is unavailable', async () => {
    request.mockResolvedValue(UNAVAILABLE_RESPONSE);

    await expect(identifyPhoto(services, PHOTO, null)).rejects.toThrow(ApiError);

    expect(readIdentifications(services)).toEqual([]);
    expect(services.files.bytesByUri.size).toBe(0);
  });

  it('sends no request offline', async () => {
    services.network.setOnline(false);

    await expect(identifyPhoto(services, PHOTO, null)).rejects.toThrow(ConnectionError);

    expect(request).not.toHaveBeenCalled();
  });
});

describe('deleteIdentification', () => {
  it('removes the result and its photo file', async () => {
    const { id } = await identifyPhoto(services, PHOTO, null);

    await deleteIdentification(services, id);

    expect(readIdentifications(services)).toEqual([]);
    expect(services.files.bytesByUri.size).toBe(0);
  });
});

describe('getIdentificationLabels', () => {
  it.each([
    { confidence: 0.87, title: 'Fly agaric', confidencePercent: 87 },
    { confidence: 0.58, title: 'Possibly Fly agaric', confidencePercent: 58 },
  ])('reads "$title" at a confidence of $confidence', ({ confidence, ...expected }) => {
    expect(getIdentificationLabels({ ...MUSHROOM_RESULT, confidence })).toMatchObject(expected);
  });
});
