import { z } from 'zod';

import { latLonSchema, positionSchema } from '../geo/coordinates';

const MAX_FIXES_PER_UPLOAD = 1000;
const MAX_COURSE_NAME_LENGTH = 200;
export const MAX_COURSE_POSITION_COUNT = 1000;

const MAX_TIME_MS = Date.UTC(3000, 0);

/** Normalized to UTC. ISO 8601 allows years and offsets that PostgreSQL refuses. */
const timeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((time) => Date.parse(time) >= 0 && Date.parse(time) < MAX_TIME_MS, {
    error: 'expected a year from 1970 to 2999',
  })
  .overwrite((time) => new Date(time).toISOString());

/** Increases with each change on the phone, so that the server can ignore a late request. */
const sequenceSchema = z.int().nonnegative();

export const shareFixSchema = latLonSchema.extend({
  /** By the phone's clock. It identifies the fix within its share. */
  t: timeSchema,
  accuracyM: z.number().nonnegative(),
});
export type ShareFix = z.infer<typeof shareFixSchema>;

export const startShareRequestSchema = z.object({
  /** The phone's clock at the request, from which the server learns how far off that clock is. */
  sentAt: timeSchema.optional(),
  expectedReturnAt: timeSchema.nullish(),
  units: z.enum(['imperial', 'metric']).default('imperial'),
});
export type StartShareRequest = z.infer<typeof startShareRequestSchema>;

export const startedShareSchema = z.object({ id: z.uuid(), token: z.string(), link: z.string() });

export const batterySchema = z.object({ level: z.number().min(0).max(1), isCharging: z.boolean() });

export const fixUploadSchema = z.object({
  /** In any order. Empty when the phone has a connection but no position. */
  fixes: z.array(shareFixSchema).max(MAX_FIXES_PER_UPLOAD),
  status: z
    .object({
      sequence: sequenceSchema,
      sentAt: timeSchema,
      expectedReturnAt: timeSchema.nullable(),
      isPaused: z.boolean(),
      battery: batterySchema.nullable(),
    })
    .optional(),
});
export type FixUpload = z.infer<typeof fixUploadSchema>;

export const sharedCourseSchema = z.object({
  name: z
    .string()
    .max(MAX_COURSE_NAME_LENGTH)
    .refine((name) => !/[\p{Cc}\p{Cs}]/u.test(name), {
      error: 'expected no control characters or lone surrogates',
    }),
  positions: z.array(positionSchema).min(2).max(MAX_COURSE_POSITION_COUNT),
});
export type SharedCourse = z.infer<typeof sharedCourseSchema>;

export const courseRequestSchema = z.object({ course: sharedCourseSchema.nullable() });

export const sosCauseSchema = z.enum(['button', 'check_in']);
export type SosCause = z.infer<typeof sosCauseSchema>;

/** The SOS state that the server holds after the request. */
export const sosAcknowledgementSchema = z.object({
  isActive: z.boolean(),
  sequence: sequenceSchema,
});
export type SosAcknowledgement = z.infer<typeof sosAcknowledgementSchema>;

export const sosRequestSchema = sosAcknowledgementSchema.extend({
  cause: sosCauseSchema.default('button'),
  /** How long the change waited on the phone for a connection. */
  delayS: z.int32().nonnegative().default(0),
});
export type SosRequest = z.infer<typeof sosRequestSchema>;

export const acknowledgementSchema = z.object({ isAcknowledged: z.literal(true) });
