import { afterAll, expect, it, vi } from 'vitest';

import { createShareApi } from '../../share/__tests__/shareApi';

// The logger writes through process.stdout only if that is replaced before the server is built.
const writeOutput = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
const { server, startShare, close } = await createShareApi({ logLevel: 'debug' });
afterAll(close);

it.each(['', '/state', '/state?mapRevision=x', '/unknown', '%'])(
  'logs a request for /watcher/:token%s without the token',
  async (suffix) => {
    const { token } = await startShare();
    writeOutput.mockClear();

    await server.inject(`/watcher/${token}${suffix}`);

    const output = writeOutput.mock.calls.join('');
    expect(output).toContain('incoming request');
    expect(output).not.toContain(token);
  },
);
