import { changeDraft } from '@lodgepole/core/routes/draft';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { noop } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { buildRouteResponse, ROUTE_REQUEST } from '../../../__tests__/support/routingFixtures';
import { getAppDatabase } from '../../database/appDatabase';
import { readRoute } from '../../routes/routeRepository';
import type { Services } from '../../services';
import { getDraftStore, updateDraft } from '../draftStore';
import { buildUnsavedRoute, saveDraft } from '../saveDraft';

const ROUTE = buildUnsavedRoute(
  { ...ROUTE_REQUEST, avoidPrivateLand: false },
  buildRouteResponse(),
);

async function createServicesWithDraft() {
  const services = createTestServices();
  await getDraftStore(services).hydration;
  updateDraft(services, null, (draft) => changeDraft(draft, ROUTE_REQUEST));
  return services;
}

function listDraftRequests(services: Services) {
  return Object.values(getDraftStore(services).getState().drafts).map(({ request }) => request);
}

describe('a draft', () => {
  it('survives a restart', async () => {
    const services = createTestServices(await createServicesWithDraft());

    await getDraftStore(services).hydration;

    expect(listDraftRequests(services)).toEqual([ROUTE_REQUEST]);
  });

  it('survives an edit of a saved route', async () => {
    const services = await createServicesWithDraft();

    updateDraft(services, { ...ROUTE, id: 'saved' }, (draft) => changeDraft(draft, { stops: [] }));

    expect(listDraftRequests(services)).toContainEqual(ROUTE_REQUEST);
  });
});

describe('saveDraft', () => {
  it('stores the route with its stops and option', async () => {
    const services = await createServicesWithDraft();

    const id = saveDraft(services, ROUTE);

    expect(readRoute(services, String(id))).toEqual({ ...ROUTE, id });
  });

  it('deletes the draft', async () => {
    const services = await createServicesWithDraft();

    saveDraft(services, ROUTE);

    expect(listDraftRequests(services)).toEqual([]);
  });

  it('keeps the draft if the write fails', async () => {
    const services = await createServicesWithDraft();
    vi.spyOn(console, 'warn').mockImplementation(noop);
    getAppDatabase(services).execute('DROP TABLE routes');

    saveDraft(services, ROUTE);

    expect(listDraftRequests(services)).toEqual([ROUTE_REQUEST]);
  });
});
