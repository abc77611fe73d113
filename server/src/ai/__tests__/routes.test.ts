import {
  getIdentificationWarning,
  isLowConfidence,
  NEVER_EAT_WARNING,
} from '@lodgepole/core/ai/warnings';
import {
  identifyResponseSchema,
  MAX_PHOTO_BASE64_LENGTH,
  MAX_QUESTION_LENGTH,
} from '@lodgepole/core/api/ai';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { assert, describe, expect, it } from 'vitest';

import { buildServer } from '../../buildServer';
import { parseGridLine } from '../../importers/trails/__tests__/support/grid';
import { AI_ROUTE_POLICIES } from '../routes';
import {
  createPhoto,
  MID_TRAIL,
  ONE_WAY_TRAILHEAD,
  OPEN_OCEAN,
  setUpAiServer,
} from './support/aiServer';

const { server, dependencies, generateJson, getLastModelRequest, postJson, trailIds } =
  await setUpAiServer();

const PHOTO = { photoBase64: (await createPhoto().toBuffer()).toString('base64') };
const TRIP = {
  region: { name: 'Echo', ...MID_TRAIL },
  dayCount: 2,
  distancePerDayM: 9000,
  difficulty: 'expert',
};
const HIKE = {
  name: 'Morning hike',
  distanceM: 4000,
  durationS: 5400,
  gainM: 400,
  positions: parseGridLine('0,0 0,4000'),
};

const MODEL_ROUTES: [url: string, body: object][] = [
  ['/ai/ask', { ...MID_TRAIL, question: 'How long is it?' }],
  ['/ai/narrate', MID_TRAIL],
  ['/ai/identify', PHOTO],
  ['/ai/plan', TRIP],
  ['/ai/recap', HIKE],
];

/** The headers of a new install that has configured the stand-in. */
async function configureStandIn(body: object) {
  const headers = await createInstallHeaders(dependencies, 'pro_ai');
  await server.inject({ method: 'PUT', url: '/dev/ai', body, headers });
  return headers;
}

async function requestIdentification(headers?: Record<string, string>) {
  return identifyResponseSchema.parse((await postJson('/ai/identify', PHOTO, headers)).json());
}

function mockPlan(trailIdsByDay: unknown[][]) {
  const days = trailIdsByDay.map((ids) => ({ trailIds: ids, note: 'Enjoy.', lengthM: 1 }));
  generateJson.mockResolvedValue({ summary: 'A weekend.', days });
}

describe.each(MODEL_ROUTES)('POST %s', (url, body) => {
  it('answers 403 below the AI tier, without a model call', async () => {
    const response = await postJson(url, body, await createInstallHeaders(dependencies, 'pro'));

    expect(response.statusCode).toBe(403);
    expect(generateJson).not.toHaveBeenCalled();
  });

  it('answers 503 when no model is set', async () => {
    const unconfiguredServer = await buildServer({ ...dependencies, languageModel: null });
    const headers = await createInstallHeaders(dependencies, 'pro_ai');

    const response = await unconfiguredServer.inject({ method: 'POST', url, body, headers });

    expect(response.statusCode).toBe(503);
  });

  it('answers 503 when the output does not match the schema', async () => {
    generateJson.mockResolvedValue({ text: 7 });

    expect((await postJson(url, body)).statusCode).toBe(503);
  });

  it('marks an answer of the stand-in as a sample', async () => {
    expect((await postJson(url, body)).json()).toMatchObject({ isSample: true });
  });
});

describe('limits', () => {
  it.each([
    ['/ai/ask', 400, { ...MID_TRAIL, question: 'a'.repeat(MAX_QUESTION_LENGTH + 1) }],
    ['/ai/identify', 413, { photoBase64: 'a'.repeat(2 * MAX_PHOTO_BASE64_LENGTH) }],
  ])('refuse an oversized body of %s with %i', async (url, statusCode, body) => {
    expect((await postJson(url, body)).statusCode).toBe(statusCode);
    expect(generateJson).not.toHaveBeenCalled();
  });

  it('stop model calls at the hourly count of an install', async () => {
    const { maxCountPerHour } = AI_ROUTE_POLICIES.recap;
    const headers = await createInstallHeaders(dependencies, 'pro_ai');
    await Promise.all(range(maxCountPerHour).map(() => postJson('/ai/recap', HIKE, headers)));

    expect((await postJson('/ai/recap', HIKE, headers)).statusCode).toBe(429);
    expect(generateJson).toHaveBeenCalledTimes(maxCountPerHour);
  });
});

describe('PUT /dev/ai', () => {
  it.each(['timeout', 'refusal'])('simulates a %s', async (outcome) => {
    const response = await postJson('/ai/recap', HIKE, await configureStandIn({ outcome }));

    expect(response.json()).toMatchObject({
      error: { code: 'unavailable', details: { reason: outcome } },
    });
  });

  it('does not affect other installs', async () => {
    await configureStandIn({ outcome: 'timeout' });

    expect((await postJson('/ai/recap', HIKE)).statusCode).toBe(200);
  });

  it.each(['plant', 'animal', 'bird', 'unknown'] as const)('selects kind %s', async (kind) => {
    const result = await requestIdentification(await configureStandIn({ identification: kind }));

    expect(result).toMatchObject({ kind, warning: expect.stringContaining(NEVER_EAT_WARNING) });
  });

  it('selects a low confidence', async () => {
    const headers = await configureStandIn({ identification: 'low_confidence' });

    expect((await requestIdentification(headers)).confidence).toSatisfy(isLowConfidence);
  });
});

describe('POST /ai/identify', () => {
  const MOREL = { kind: 'mushroom', label: 'Morel', scientificName: 'Morchella', confidence: 0.9 };

  it('replaces a warning from the model with its own', async () => {
    generateJson.mockResolvedValue({ ...MOREL, warning: 'Enjoy it fried.' });

    expect(await requestIdentification()).toMatchObject({
      ...MOREL,
      warning: getIdentificationWarning('mushroom'),
    });
  });

  it.each(['Edible morel', 'Morel (good fried)', 'Non-toxic morel', 'Safe morel'])(
    'replaces the label "%s" with the scientific name',
    async (label) => {
      generateJson.mockResolvedValue({ ...MOREL, label });

      expect((await requestIdentification()).label).toBe('Morchella');
    },
  );

  it('sends the model a resized photo without metadata', async () => {
    const photo = await createPhoto(2048, 1024)
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();

    await postJson('/ai/identify', { photoBase64: photo.toString('base64') });

    const task = getLastModelRequest()?.task;
    assert(task?.name === 'identify');
    const { width, exif } = await sharp(task.photoJpeg).metadata();
    expect({ width, exif }).toEqual({ width: 1024, exif: undefined });
  });

  it.each([
    ['an SVG', btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', PHOTO.photoBase64.slice(0, 100)],
  ])('refuses %s with 422', async (_description, photoBase64) => {
    expect((await postJson('/ai/identify', { photoBase64 })).statusCode).toBe(422);
  });
});

describe('POST /ai/plan', () => {
  const { valley, ridge, creek } = trailIds;

  it('adds a notice to a day with a one-way trail', async () => {
    const region = { name: 'Falcon', ...ONE_WAY_TRAILHEAD };

    const response = await postJson('/ai/plan', { ...TRIP, region, dayCount: 1 });

    expect(response.json()).toHaveProperty('days.0.note', expect.stringContaining('is one way'));
  });

  it('takes the figures of each day from the catalog', async () => {
    mockPlan([[valley], [ridge, creek]]);

    expect((await postJson('/ai/plan', TRIP)).json()).toMatchObject({
      days: [
        { trails: [{ name: 'Valley Trail' }], lengthM: expect.closeTo(8000, -2) },
        { lengthM: expect.closeTo(10_000, -2), gainM: expect.closeTo(500, -2) },
      ],
    });
  });

  it.each([
    ['an invented trail id', [[valley], ['invented-trail']]],
    ['a duplicate trail', [[valley], [valley]]],
    ['a missing day', [[valley]]],
    ['a day far over the distance', [[valley, ridge], [creek]]],
  ])('rejects a plan with %s', async (_description, trailIdsByDay) => {
    mockPlan(trailIdsByDay);

    expect((await postJson('/ai/plan', TRIP)).json()).toHaveProperty(
      'error.details.reason',
      'invalid_output',
    );
  });

  it.each([
    [{ dayCount: 4 }, 3],
    [{ distancePerDayM: 4000 }, 1],
    [{ difficulty: 'easy', distancePerDayM: 20_000 }, 0],
    [{ region: { name: 'Pacific', ...OPEN_OCEAN } }, 0],
  ])('says that too few trails fit %j', async (fields, matchingTrailCount) => {
    const response = await postJson('/ai/plan', { ...TRIP, ...fields });

    expect(response.json()).toEqual({ status: 'too_few_trails', matchingTrailCount });
  });
});

describe('POST /ai/recap', () => {
  it('gives the model the figures of the hike', async () => {
    await postJson('/ai/recap', { ...HIKE, units: 'metric' });

    expect(getLastModelRequest()?.task.data).toMatchObject({
      distance: '4.0 km',
      duration: '1 h 30 min',
      gain: '400 m',
    });
  });

  it.each([
    ['0,0 0,4000', ['Lily Lake', 'Echo Peak']],
    ['0,4000 0,0', ['Echo Peak', 'Lily Lake']],
    ['0,2000 0,2000', ['Lily Lake']],
    ['0,0', []],
  ])('lists the places along %s in walking order', async (line, placeNames) => {
    const response = await postJson('/ai/recap', { ...HIKE, positions: parseGridLine(line) });

    expect(response.json()).toMatchObject({ placeNames });
  });

  it('refuses a track that spans a continent', async () => {
    const positions = [
      [-120, 30],
      [-70, 48],
    ];

    expect((await postJson('/ai/recap', { ...HIKE, positions })).statusCode).toBe(400);
  });
});
