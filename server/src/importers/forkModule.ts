import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

const TYPESCRIPT_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs a TypeScript module in a child process, with `request` as JSON in its first argument. */
export function forkModule(
  modulePath: string,
  request: object,
  options: ForkOptions,
): ChildProcess {
  return fork(modulePath, [JSON.stringify(request)], {
    execArgv: ['--import', TYPESCRIPT_LOADER_URL],
    ...options,
  });
}
