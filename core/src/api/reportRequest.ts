import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { conditionTagSchema } from './reports';
import { trailIdSchema } from './trails';

export const MAX_NOTE_CHARACTER_COUNT = 280;

/** The longest emoji has 15 UTF-16 code units. Only stacked combining marks need more. */
const MAX_NOTE_CODE_UNIT_COUNT = MAX_NOTE_CHARACTER_COUNT * 16;

/** Every control character but tab and line feed. PostgreSQL text cannot hold NUL. */
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n]/gu;

function normalizeNote(note: string): string {
  return note.replace(CONTROL_CHARACTERS, '').trim();
}

/** Counts the grapheme clusters that would be stored, so an emoji or accented letter is one. */
export function countNoteCharacters(note: string): number {
  return countGraphemes(normalizeNote(note));
}

export const noteSchema = z
  .string()
  .max(MAX_NOTE_CODE_UNIT_COUNT, { abort: true })
  .refine((note) => countNoteCharacters(note) <= MAX_NOTE_CHARACTER_COUNT, {
    error: `expected at most ${MAX_NOTE_CHARACTER_COUNT} characters`,
  })
  .transform(normalizeNote);

/** What the hiker enters. */
export const reportDraftSchema = z.object({
  tags: z
    .array(conditionTagSchema)
    .min(1)
    .max(conditionTagSchema.options.length)
    .transform((tags) => [...new Set(tags)]),
  note: noteSchema.default(''),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

const timestampSchema = z.iso.datetime({ offset: true });

export const reportRequestSchema = reportDraftSchema.extend({
  /** Chosen by the client, so that a retry is recognized. */
  id: z.guid().toLowerCase(),
  trailId: trailIdSchema,
  createdAt: timestampSchema,
  /** The time of this attempt on the clock that gave `createdAt`. It cancels that clock's error. */
  sentAt: timestampSchema.optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
