import { type PeaksRequest, peaksResponseSchema } from '@lodgepole/core/api/ai';
import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { afterAll, describe, expect, it } from 'vitest';

const GLACIER_POINT = { lat: 37.7306, lon: -119.5738 };
const COOKS_MEADOW = { lat: 37.7445, lon: -119.5905 };
const EAST_NORTHEAST = { headingDeg: 67.5, fieldOfViewDeg: 60 };
const FULL_CIRCLE = { headingDeg: 0, fieldOfViewDeg: 360 };

const realCatalog = await openRealCatalog();
const headers = await createInstallHeaders(realCatalog.dependencies, 'pro_ai');

afterAll(() => realCatalog.close());

async function listPeaks(body: PeaksRequest) {
  const response = await realCatalog.server.inject({
    method: 'POST',
    url: '/ai/peaks',
    headers,
    body,
  });
  return peaksResponseSchema.parse(response.json()).peaks;
}

async function listPeakNames(body: PeaksRequest) {
  return (await listPeaks(body)).map(({ name }) => name);
}

describe('peaks in Yosemite', () => {
  it('include Half Dome from Glacier Point facing east-northeast', async () => {
    const peaks = await listPeaks({ ...GLACIER_POINT, ...EAST_NORTHEAST });

    expect(peaks.find(({ name }) => name === 'Half Dome')).toMatchObject({
      bearingDeg: expect.closeTo(65, -1),
      elevationM: expect.closeTo(2694, -2),
      verticalAngleDeg: expect.closeTo(7, 0),
    });
  });

  it('include Half Dome from the valley floor', async () => {
    expect(await listPeakNames({ ...COOKS_MEADOW, ...EAST_NORTHEAST })).toContain('Half Dome');
  });

  it.each(['Mount Hoffmann', 'Mount Clark', 'Mount Lyell'])(
    'include %s from the rim but not from the valley floor',
    async (name) => {
      expect(await listPeakNames({ ...GLACIER_POINT, ...FULL_CIRCLE })).toContain(name);
      expect(await listPeakNames({ ...COOKS_MEADOW, ...FULL_CIRCLE })).not.toContain(name);
    },
  );
});
