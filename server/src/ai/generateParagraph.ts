import { z } from 'zod';

import { type LanguageModel, ModelError } from './model/languageModel';
import type { ModelTask } from './model/modelTask';
import { paragraphSchema, runTask } from './model/runTask';
import { removeSafetyVerdicts } from './safetyFilters';

const paragraphOutputSchema = z.object({ text: paragraphSchema });

/** Runs a task whose output is one text, and returns that text without safety verdicts. */
export async function generateParagraph(
  languageModel: LanguageModel,
  task: ModelTask,
): Promise<string> {
  const output = await runTask(languageModel, task, paragraphOutputSchema);
  const text = removeSafetyVerdicts(output.text);
  if (!text) throw new ModelError('invalid_output', `Model output for ${task.name} is empty`);
  return text;
}
