import { OperatorError } from '../../errors';
import { createChatCompletionsModel } from './chatCompletionsModel';
import type { LanguageModel } from './languageModel';

interface ModelEnvironment {
  AI_BASE_URL?: string;
  AI_MODEL?: string;
  AI_API_KEY?: string;
}

/** There is no default host, so this returns null until the operator sets one. */
export function createConfiguredModel({
  AI_BASE_URL: baseUrl,
  AI_MODEL: modelName,
  AI_API_KEY: apiKey,
}: ModelEnvironment): LanguageModel | null {
  if (!baseUrl && !modelName) return null;
  if (!baseUrl || !modelName) {
    throw new OperatorError('Invalid environment. AI_BASE_URL and AI_MODEL must be set together');
  }
  return createChatCompletionsModel({ baseUrl, modelName, apiKey });
}
