import type { ModelFailureReason } from '@lodgepole/core/api/ai';
import { ApiError } from '@lodgepole/core/api/errors';

import type { ModelTask } from './modelTask';

export interface ModelRequest {
  /** Constant per task. Text from hikers and datasets is only ever in `task.data`. */
  instructions: string;
  task: ModelTask;
  outputJsonSchema: object;
}

export interface LanguageModel {
  /** True if the output is canned. Responses pass it on, so that the app can label them. */
  isSample: boolean;
  /** Returns parsed but unvalidated JSON, or throws `ModelError`. */
  generateJson(request: ModelRequest): Promise<unknown>;
}

/** Clients receive `message`, so it must not quote the model's output, address or key. */
export class ModelError extends ApiError {
  constructor(reason: ModelFailureReason, message: string) {
    super('unavailable', message, { reason });
  }
}
