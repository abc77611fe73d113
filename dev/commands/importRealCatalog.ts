// `npm run test:data` runs this first, because its test files open the catalog in parallel.

import { runCommand } from '@lodgepole/server/commands/runCommand';

import { openRealCatalog } from '../catalog/realCatalog';

await runCommand(async () => {
  const realCatalog = await openRealCatalog();
  await realCatalog.close();
});
