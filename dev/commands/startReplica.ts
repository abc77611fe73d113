// A second instance of a running dev API, for browser tests. It sends its URL to the parent process.
import { runCommand } from '@lodgepole/server/commands/runCommand';

import { openDevServer } from '../server/openDevServer';
import { readDevConfig } from './devStack';

await runCommand(async () => {
  const devServer = await openDevServer(readDevConfig('replica'));
  process.send?.(await devServer.server.listen({ host: '127.0.0.1', port: 0 }));
  process.once('disconnect', () => process.exit());
});
