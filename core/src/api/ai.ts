import { z } from 'zod';

import { getBbox } from '../geo/bbox';
import { bboxSchema, latLonSchema, type Position, positionSchema } from '../geo/coordinates';
import { difficultySchema, trailIdSchema, trailSchema } from './trails';

/** The server's limit on one model call. A client's timeout must be longer. */
export const MODEL_TIMEOUT_MS = 25_000;

export const MAX_QUESTION_LENGTH = 500;
const MAX_NARRATED_ID_COUNT = 500;
export const MAX_SUBJECT_ID_LENGTH = 100;
/** About 1.5 MB of JPEG, several times a photo of 1,024 px. */
export const MAX_PHOTO_BASE64_LENGTH = 2_000_000;
export const MAX_PLAN_DAY_COUNT = 7;
export const MAX_RECAP_POSITION_COUNT = 500;

const MAX_NAME_LENGTH = 200;
/** About 500 km. It bounds the search for the places along a track. */
const MAX_TRACK_SPAN_DEG = 5;

/** The units of the figures in the answer's text. */
const unitsSchema = z.enum(['imperial', 'metric']).default('imperial');

const modelResponseSchema = z.object({
  /** True when a stand-in wrote the answer. The app must label it as a sample. */
  isSample: z.boolean(),
});

/** `details` of a 503 from a route that calls the model. */
export const modelFailureDetailsSchema = z.object({
  reason: z.enum(['not_configured', 'timeout', 'refusal', 'busy', 'invalid_output', 'failed']),
});
export type ModelFailureReason = z.infer<typeof modelFailureDetailsSchema>['reason'];

/** Without `lat` and `lon`, the context is that of the trail's start. */
export const askRequestSchema = latLonSchema
  .partial()
  .extend({
    question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
    trailId: trailIdSchema.nullish(),
    units: unitsSchema,
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'lat and lon must be given together',
  });
export type AskRequest = z.infer<typeof askRequestSchema>;

export const sourceKindSchema = z.enum(['trail', 'places', 'land', 'conditions', 'alerts']);
export type SourceKind = z.infer<typeof sourceKindSchema>;

/** `label` is ready to show, such as `Mount Tallac Trail` or `2 condition reports`. */
const answerSourceSchema = z.object({ kind: sourceKindSchema, label: z.string() });
export type AnswerSource = z.infer<typeof answerSourceSchema>;

export const askResponseSchema = modelResponseSchema.extend({
  /** `unknown` is "I don't know". `warning` replaces a verdict on eating or handling. */
  kind: z.enum(['answer', 'unknown', 'warning']),
  text: z.string(),
  /** What the answer was based on. Empty unless `kind` is `answer`. */
  sources: z.array(answerSourceSchema),
});
export type AskResponse = z.infer<typeof askResponseSchema>;

export const narrateRequestSchema = latLonSchema.extend({
  trailId: trailIdSchema.nullish(),
  /** The `subjectId` of each narration that the hiker has heard. */
  narratedIds: z
    .array(z.string().max(MAX_SUBJECT_ID_LENGTH))
    .max(MAX_NARRATED_ID_COUNT)
    .default([]),
  units: unitsSchema,
});
export type NarrateRequest = z.infer<typeof narrateRequestSchema>;

const narrationSchema = z.object({
  subjectId: z.string(),
  /** The name of the trail, place or area. */
  title: z.string(),
  text: z.string(),
});
export type Narration = z.infer<typeof narrationSchema>;

export const narrateResponseSchema = modelResponseSchema.extend({
  /** Null when nothing new is near. */
  narration: narrationSchema.nullable(),
});
export type NarrateResponse = z.infer<typeof narrateResponseSchema>;

export const identifyRequestSchema = latLonSchema.partial().extend({
  /** A JPEG, PNG or WebP file, without a `data:` prefix. */
  photoBase64: z.string().min(1).max(MAX_PHOTO_BASE64_LENGTH),
});
export type IdentifyRequest = z.infer<typeof identifyRequestSchema>;

/** `unknown`: the photo shows no organism that the model can name. */
export const organismKindSchema = z.enum(['plant', 'animal', 'bird', 'mushroom', 'unknown']);
export type OrganismKind = z.infer<typeof organismKindSchema>;

export const identifyResponseSchema = modelResponseSchema.extend({
  kind: organismKindSchema,
  label: z.string(),
  scientificName: z.string().nullable(),
  confidence: z.number().min(0).max(1),
  /** Written by our code. It always starts with `NEVER_EAT_WARNING`. */
  warning: z.string(),
});
export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;

export const peaksRequestSchema = latLonSchema.extend({
  /** Clockwise from true north. */
  headingDeg: z.number().min(0).max(360),
  /** Horizontal. A client that lets the hiker drag the labels asks for more than the photo's. */
  fieldOfViewDeg: z.number().positive().max(360),
});
export type PeaksRequest = z.infer<typeof peaksRequestSchema>;

const visiblePeakSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Clockwise from true north. */
  bearingDeg: z.number(),
  /** Above the horizontal at the hiker's eye, with earth curvature and refraction. */
  verticalAngleDeg: z.number(),
  distanceM: z.number(),
  elevationM: z.number(),
});
export type VisiblePeak = z.infer<typeof visiblePeakSchema>;

export const peaksResponseSchema = z.object({
  /** The highest in the view first, so a client with little room labels a prefix. */
  peaks: z.array(visiblePeakSchema),
  /** `none`: no elevation data at the position. `partial`: some summits could not be checked. */
  elevationCoverage: z.enum(['full', 'partial', 'none']),
});
export type PeaksResponse = z.infer<typeof peaksResponseSchema>;

export const planRequestSchema = z.object({
  /** A `Place` from search fits. Without `bbox`, the region is the area around the point. */
  region: latLonSchema.extend({
    name: z
      .string()
      .max(MAX_NAME_LENGTH)
      .refine((name) => !name.includes('\0'), { error: 'expected no NUL character' }),
    bbox: bboxSchema.nullish(),
  }),
  dayCount: z.int().min(1).max(MAX_PLAN_DAY_COUNT),
  distancePerDayM: z.number().min(1000).max(60_000),
  /** The hardest that the hiker accepts. */
  difficulty: difficultySchema,
  units: unitsSchema,
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

const planDaySchema = z.object({
  /** Catalog records, with simplified lines. */
  trails: z.array(trailSchema).min(1),
  note: z.string(),
  /** Sums over `trails`. `gainM` is null if that of any trail is. */
  lengthM: z.number(),
  gainM: z.number().nullable(),
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const planResponseSchema = z.discriminatedUnion('status', [
  modelResponseSchema.extend({
    status: z.literal('planned'),
    summary: z.string(),
    days: z.array(planDaySchema),
  }),
  z.object({ status: z.literal('too_few_trails'), matchingTrailCount: z.int() }),
]);
export type PlanResponse = z.infer<typeof planResponseSchema>;

function isWithinTrackSpan(positions: Position[]): boolean {
  if (positions.length === 0) return true;
  const [west, south, east, north] = getBbox(positions);
  return Math.max(east - west, north - south) <= MAX_TRACK_SPAN_DEG;
}

export const recapRequestSchema = z.object({
  name: z.string().max(MAX_NAME_LENGTH),
  trailId: trailIdSchema.nullish(),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  movingTimeS: z.number().nonnegative().nullish(),
  gainM: z.number().nonnegative().nullish(),
  maxElevationM: z.number().nullish(),
  /** The simplified track. */
  positions: z
    .array(positionSchema)
    .max(MAX_RECAP_POSITION_COUNT)
    .refine(isWithinTrackSpan, {
      error: `expected a span of at most ${MAX_TRACK_SPAN_DEG} degrees`,
    }),
  units: unitsSchema,
});
export type RecapRequest = z.infer<typeof recapRequestSchema>;

export const recapResponseSchema = modelResponseSchema.extend({
  text: z.string(),
  /** The places that the track passed, in walking order. */
  placeNames: z.array(z.string()),
});
export type RecapResponse = z.infer<typeof recapResponseSchema>;
