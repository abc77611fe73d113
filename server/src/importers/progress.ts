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

/** Stages that run at the same time share one spinner. */
const spinner = ora({ discardStdin: false });
const statusesByTitle = new Map<string, string>();

function renderStatuses(): void {
  spinner.text = [...statusesByTitle.values()].join(' · ');
  if (statusesByTitle.size === 0) spinner.stop();
  else if (process.stderr.isTTY && !spinner.isSpinning) spinner.start();
}

export const reportToTerminal: ProgressReporter = async (title, run) => {
  const startedAtMs = performance.now();
  statusesByTitle.set(title, title);
  // Without a terminal, this prints the title as a line.
  spinner.start(title);
  try {
    const summary = await run({
      setStatus: (status) => {
        statusesByTitle.set(title, `${title}: ${status}`);
        renderStatuses();
      },
      reportWarning: (message) => {
        spinner.clear();
        console.warn(`  ${message}`);
      },
    });
    const durationS = (performance.now() - startedAtMs) / MS_PER_SECOND;
    spinner.succeed(`${title}: ${summary} (${durationS.toFixed(1)} s)`);
  } finally {
    statusesByTitle.delete(title);
    renderStatuses();
  }
};
