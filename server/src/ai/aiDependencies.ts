import type { Catalog } from '../catalog/catalog';
import type { ServerDependencies } from '../dependencies';
import { type LanguageModel, ModelError } from './model/languageModel';

/** The dependencies of one request, which reads one catalog throughout. */
export interface AiDependencies extends Pick<ServerDependencies, 'database' | 'getNow'> {
  catalog: Catalog;
  languageModel: LanguageModel;
}

export async function resolveAiDependencies({
  database,
  getNow,
  catalogs,
  languageModel,
}: ServerDependencies): Promise<AiDependencies> {
  if (!languageModel) throw new ModelError('not_configured', 'AI_BASE_URL is not set');
  return { database, getNow, languageModel, catalog: await catalogs.getLive() };
}
