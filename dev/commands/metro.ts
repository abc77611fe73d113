import { OperatorError } from '@lodgepole/server/errors';
import { execa } from 'execa';

export interface MetroOptions {
  projectDirectory: string;
  expoArguments: string[];
  environment: Record<string, string>;
  /** Gives Expo the terminal, for its QR code and key commands. */
  isInteractive: boolean;
}

/** Runs Metro until `signal` aborts, and rejects if it fails before that. */
export async function runMetro(
  { projectDirectory, expoArguments, environment, isInteractive }: MetroOptions,
  signal: AbortSignal,
): Promise<void> {
  const result = await execa('expo', ['start', ...expoArguments], {
    cwd: projectDirectory,
    preferLocal: true,
    // Without these, Expo contacts its own servers on each start.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
    stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
    cancelSignal: signal,
    reject: false,
  });
  if (result.failed && !signal.aborted) {
    throw new OperatorError(
      `Metro stopped with ${result.signal ?? `exit code ${result.exitCode}`}.`,
    );
  }
}
