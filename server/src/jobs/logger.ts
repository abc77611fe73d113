import { Logger } from 'graphile-worker';

const LOGGED_LEVELS: string[] = ['error', 'warning'];

export const jobLogger = new Logger(() => (level, message) => {
  if (LOGGED_LEVELS.includes(level)) console.error(`Job worker: ${message}`);
});
