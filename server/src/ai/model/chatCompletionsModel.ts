import { MODEL_TIMEOUT_MS } from '@lodgepole/core/api/ai';
import { z } from 'zod';

import { type LanguageModel, ModelError, type ModelRequest } from './languageModel';
import type { ModelTask } from './modelTask';

/** Several times the longest plan, because a reasoning model's hidden tokens count too. */
const MAX_COMPLETION_TOKEN_COUNT = 4000;

interface ChatCompletionsOptions {
  /** The URL that `/chat/completions` is appended to. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  timeoutMs?: number;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

function buildUserContent(task: ModelTask): string | object[] {
  const text = JSON.stringify(task.data);
  if (task.name !== 'identify') return text;
  const url = `data:image/jpeg;base64,${task.photoJpeg.toString('base64')}`;
  return [
    { type: 'text', text },
    { type: 'image_url', image_url: { url } },
  ];
}

function buildRequestBody(modelName: string, request: ModelRequest): object {
  return {
    model: modelName,
    max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
    messages: [
      { role: 'system', content: request.instructions },
      { role: 'user', content: buildUserContent(request.task) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: request.task.name, strict: true, schema: request.outputJsonSchema },
    },
  };
}

async function postCompletion(
  { baseUrl, modelName, apiKey, timeoutMs = MODEL_TIMEOUT_MS }: ChatCompletionsOptions,
  request: ModelRequest,
): Promise<{ status: number; text: string }> {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/$/, '')}/chat/completions`;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(buildRequestBody(modelName, request)),
      // Positions and photos go only to the address that the operator set.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, text: await response.text() };
  } catch {
    if (signal.aborted) throw new ModelError('timeout', `Model call exceeded ${timeoutMs} ms`);
    throw new ModelError('failed', 'Connection to the model server failed');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ModelError('invalid_output', 'Model output is not valid JSON');
  }
}

function parseCompletion(text: string): unknown {
  const choice = completionSchema.safeParse(parseJson(text)).data?.choices[0];
  if (!choice) throw new ModelError('invalid_output', 'Model response is not a chat completion');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ModelError('refusal', 'Model refused the request');
  }
  if (choice.finish_reason === 'length') {
    throw new ModelError('invalid_output', 'Model output was truncated at the token limit');
  }
  return parseJson(choice.message.content ?? '');
}

/** It does not retry: the hiker is waiting, and each attempt is billed. */
export function createChatCompletionsModel(options: ChatCompletionsOptions): LanguageModel {
  return {
    isSample: false,
    async generateJson(request) {
      const { status, text } = await postCompletion(options, request);
      if (status === 200) return parseCompletion(text);
      throw new ModelError(status === 429 ? 'busy' : 'failed', `Model server answered ${status}`);
    },
  };
}
