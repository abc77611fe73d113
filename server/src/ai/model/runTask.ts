import { z } from 'zod';

import { getInstructions } from './instructions';
import { type LanguageModel, ModelError } from './languageModel';
import type { ModelTask } from './modelTask';

/** A refinement stays out of the JSON schema, where some model servers reject `maxLength`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength);
}

/** Over a minute of speech, and twice what the instructions ask for. */
export const paragraphSchema = createTextSchema(1500);

export async function runTask<Output>(
  languageModel: LanguageModel,
  task: ModelTask,
  outputSchema: z.ZodType<Output>,
): Promise<Output> {
  const output = await languageModel.generateJson({
    instructions: getInstructions(task.name),
    task,
    outputJsonSchema: z.toJSONSchema(outputSchema),
  });
  const result = outputSchema.safeParse(output);
  if (result.success) return result.data;
  throw new ModelError('invalid_output', `Model output does not match the ${task.name} schema`);
}
