import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { expect, it, onTestFinished } from 'vitest';

it('plans a trip to a park on trails inside its boundary', async () => {
  const realServer = await openRealCatalog();
  onTestFinished(() => realServer.close());
  const { server, dependencies } = realServer;
  const [region] = (await server.inject('/search?q=yosemite national park')).json().places;

  const response = await server.inject({
    method: 'POST',
    url: '/ai/plan',
    headers: await createInstallHeaders(dependencies, 'pro_ai'),
    body: { region, dayCount: 7, distancePerDayM: 13_000, difficulty: 'hard', units: 'imperial' },
  });

  const areaNames = response
    .json()
    .days.flatMap(({ trails }) => trails.map(({ areaName }) => areaName));
  expect(areaNames.length).toBeGreaterThanOrEqual(7);
  expect(areaNames.filter((name) => !name.startsWith('Yosemite'))).toEqual([]);
});
