import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { runCommand } from '@lodgepole/server/commands/runCommand';
import { OperatorError } from '@lodgepole/server/errors';

import { readDevConfig, runDevStack } from './devStack';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) {
    throw new OperatorError(
      'This computer has no network address that a phone can reach. Join its Wi-Fi, or set API_BASE_URL.',
    );
  }
  return lanAddress.address;
}

await runCommand(async () => {
  const config = readDevConfig('dev:device');
  const apiUrl = process.env.API_BASE_URL ?? `http://${getLanAddress()}:${config.apiPort}`;
  await runDevStack(config, {
    host: '0.0.0.0',
    apiUrl,
    metro: {
      projectDirectory: path.resolve(import.meta.dirname, '../device'),
      expoArguments: ['--dev-client', '--lan', '--port', String(config.metroPort)],
      environment: {
        API_BASE_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
      },
      isInteractive: true,
    },
    readyMessage: `\nThe API is at ${apiUrl}, open to your whole network. Ctrl-C stops it and Metro.`,
  });
});
