import type { ProgressReporter } from './progress';
import type { ImportContext, ImportPhase, ImportStage } from './stage';

/** Throws the first failure, once no stage is running any more. */
export async function runPhase(
  phase: ImportPhase,
  inputs: Omit<ImportContext, 'progress' | 'signal'>,
  reportProgress: ProgressReporter,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runStages(stages: ImportStage[]): Promise<void> {
    try {
      for (const stage of stages) {
        signal.throwIfAborted();
        await reportProgress(stage.title, (progress) => stage.run({ ...inputs, progress, signal }));
      }
    } catch (error) {
      controller.abort(error);
    }
  }

  await Promise.all([runStages(phase.stages), runStages([phase.concurrentStage])]);
  signal.throwIfAborted();
}
