import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import ora from 'ora';

export interface StageProgress {
  /** Replaces the transient status, such as `120 of 480 tiles`. */
  setStatus(status: string): void;
  /** Prints a line that stays, such as a count of skipped records. */
  reportWarning(message: string): void;
}

/** Shows the progress of `run`, and then the summary that it returns. */
export type ProgressReporter = (
  title: string,
  run: (progress: StageProgress) => Promise<string>,
) => Promise<void>;

export const reportToTerminal: ProgressReporter = async (title, run) => {
  const startedAtMs = performance.now();
  const spinner = ora({ text: title, discardStdin: false }).start();
  try {
    const summary = await run({
      setStatus: (status) => {
        spinner.text = `${title}: ${status}`;
      },
      reportWarning: (message) => {
        spinner.clear();
        console.warn(`  ${message}`);
      },
    });
    const durationS = (performance.now() - startedAtMs) / MS_PER_SECOND;
    spinner.succeed(`${title}: ${summary} (${durationS.toFixed(1)} s)`);
  } finally {
    spinner.stop();
  }
};
