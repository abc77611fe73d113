import { once } from 'node:events';
import { createServer } from 'node:net';

import { getErrorCode, OperatorError } from '@lodgepole/server/errors';

/** Fails at once, rather than after an import, when another process holds the port. */
export async function assertPortIsFree(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${port} is in use. Stop the process that holds it, or set ${variableName}.`,
    );
  }
  await once(probe.close(), 'close');
}
