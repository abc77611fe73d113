import path from 'node:path';

import { z } from 'zod';

import { getLocalDatabaseUrl } from './database/localDatabase';
import { OperatorError } from './errors';

const DEFAULT_STORAGE_DIRECTORY = path.resolve(import.meta.dirname, '../../.storage');

export const DEFAULT_MAX_PACK_STORAGE_BYTES = 10e9;

const databaseUrlSchema = z
  .string({ error: 'is required' })
  .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgresql://' });

/** For operator commands and dev tools, where the database defaults to the local server. */
export const commandEnvironmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(() => getLocalDatabaseUrl()),
  STORAGE_DIR: z
    .string()
    .min(1)
    .default(DEFAULT_STORAGE_DIRECTORY)
    .transform((directory) => path.resolve(directory)),
});

export const portSchema = z.coerce.number().int().min(1).max(65_535);

/** The watcher page requests its assets and tiles from the root of this origin. */
export const publicBaseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, { error: 'must be an origin, with no path' })
  .transform((url) => url.origin);

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

export const productionEnvironmentSchema = commandEnvironmentSchema.extend({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: portSchema.default(4000),
  PUBLIC_BASE_URL: publicBaseUrlSchema.optional(),
  MAX_PACK_STORAGE_BYTES: z.coerce
    .number()
    .int()
    .positive()
    .default(DEFAULT_MAX_PACK_STORAGE_BYTES),
  NWS_ALERTS_URL: httpUrlSchema.default('https://api.weather.gov/alerts/active'),
  WFIGS_PERIMETERS_URL: httpUrlSchema.default(
    'https://services3.arcgis.com/T4QMspbfLg3qTGWY/arcgis/rest/services/WFIGS_Interagency_Perimeters_Current/FeatureServer/0/query',
  ),
  HMS_SMOKE_URL: httpUrlSchema.default(
    'https://satepsanone.nesdis.noaa.gov/pub/FIRE/web/HMS/Smoke_Polygons/Shapefile',
  ),
  AIRNOW_AREAS_URL: httpUrlSchema.default(
    'https://files.airnowtech.org/airnow/today/reportingarea.dat',
  ),
  FEED_USER_AGENT: z
    .string()
    .regex(/^[ -~]+$/, { error: 'must be printable ASCII' })
    .default('Lodgepole'),
  AI_BASE_URL: httpUrlSchema.optional(),
  AI_MODEL: z.string().min(1).optional(),
  AI_API_KEY: z
    .string()
    .regex(/^[!-~]*$/, { error: 'must be printable ASCII without spaces' })
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(`Invalid environment. ${problems.join('; ')}`);
}
