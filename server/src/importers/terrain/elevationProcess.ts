// The entry point of the child process that runs one elevation task.

import { OperatorError } from '../../errors';
import { ELEVATION_TASKS, type TaskMessage, type TaskRequest } from './elevationTasks';

function sendMessage(kind: TaskMessage['kind'], text: string): void {
  process.send?.({ kind, text } satisfies TaskMessage);
}

const { taskName, ...inputs } = JSON.parse(process.argv[2] ?? '') as TaskRequest;
const progress = { setStatus: (status: string) => sendMessage('status', status) };

try {
  sendMessage('summary', await ELEVATION_TASKS[taskName]({ ...inputs, progress }));
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  sendMessage('operatorError', error.message);
}
