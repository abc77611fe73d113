import { OperatorError } from '@lodgepole/server/errors';
import { execa } from 'execa';

export interface MetroOptions {
  projectDirectory: string;
  expoArguments: string[];
  environment: Record<string, string>;
  /** Gives Expo the terminal, for its QR code and key commands. */
  isInteractive: boolean;
}

/** Expo warns on each start that EXPO_NO_TYPESCRIPT_SETUP is set. */
function* omitSetupWarning(line: unknown): Generator<unknown> {
  if (!String(line).includes('EXPO_NO_TYPESCRIPT_SETUP')) yield line;
}

/** Runs Metro until `signal` aborts, and rejects if it fails before that. */
export async function runMetro(
  { projectDirectory, expoArguments, environment, isInteractive }: MetroOptions,
  signal: AbortSignal,
): Promise<void> {
  const result = await execa('expo', ['start', ...expoArguments], {
    cwd: projectDirectory,
    preferLocal: true,
    env: {
      // Without these two, Expo contacts its own servers on each start.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root tsconfig.json covers dev/, and Expo would write a second one.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
    stdin: isInteractive ? 'inherit' : 'ignore',
    stdout: isInteractive ? 'inherit' : 'ignore',
    stderr: [omitSetupWarning, 'inherit'],
    buffer: false,
    cancelSignal: signal,
    reject: false,
  });
  if (result.failed && !signal.aborted) {
    throw new OperatorError(
      `Metro stopped with ${result.signal ?? `exit code ${result.exitCode}`}.`,
    );
  }
}
