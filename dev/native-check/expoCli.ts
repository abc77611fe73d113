import path from 'node:path';

import { execa } from 'execa';

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile');

/** `example.com` is reserved for documentation, and nothing here sends a request to it. */
const ENVIRONMENT = {
  API_BASE_URL: 'https://api.example.com',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_GIT_STATUS: '1',
};

/** Runs one of Expo's command-line tools without a network, and returns its output. */
export async function runExpoTool(
  projectDirectory: string,
  toolName: string,
  toolArguments: string[],
): Promise<string> {
  const { stdout } = await execa(toolName, toolArguments, {
    cwd: projectDirectory,
    env: ENVIRONMENT,
    preferLocal: true,
  });
  return stdout;
}
