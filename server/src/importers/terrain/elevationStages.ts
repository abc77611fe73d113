import { once } from 'node:events';
import path from 'node:path';

import { OperatorError } from '../../errors';
import { forkModule } from '../forkModule';
import type { ImportContext, ImportStage } from '../stage';
import {
  ELEVATION_TASKS,
  type TaskMessage,
  type TaskName,
  type TaskRequest,
} from './elevationTasks';

export const terrainStage: ImportStage = {
  title: 'Terrain',
  version: 2,
  run: (context) => runElevationTask('terrain', context),
};

export const contourStage: ImportStage = {
  title: 'Contours',
  version: 2,
  run: (context) => runElevationTask('contours', context),
};

/** The tasks only compute, so a child process gives them a core of their own. */
async function runElevationTask(taskName: TaskName, context: ImportContext): Promise<string> {
  const { catalog, bbox, progress, signal } = context;
  const datasets = context.datasets.filter(({ format }) => format === 'dem');
  // An empty tileset is written sooner than a process starts.
  if (datasets.length === 0) return ELEVATION_TASKS[taskName](context);

  const request: TaskRequest = {
    taskName,
    catalog: { directory: catalog.directory },
    datasets,
    bbox,
  };
  const child = forkModule(path.join(import.meta.dirname, 'elevationProcess.ts'), request, {
    signal,
  });
  let lastMessage: TaskMessage | undefined;
  child.on('message', (message: TaskMessage) => {
    lastMessage = message;
    if (message.kind === 'status') progress.setStatus(message.text);
  });
  await once(child, 'close');

  if (lastMessage?.kind === 'summary') return lastMessage.text;
  if (lastMessage?.kind === 'operatorError') throw new OperatorError(lastMessage.text);
  throw new Error(
    `The ${taskName} process ended with ${child.signalCode ?? `exit code ${child.exitCode}`}`,
  );
}
