import { z } from 'zod';

import { MS_PER_DAY } from '../units/time';

export const REPORT_LIFETIME_DAYS = 14;
export const REPORT_LIFETIME_MS = REPORT_LIFETIME_DAYS * MS_PER_DAY;

export const conditionTagSchema = z.enum([
  'mud',
  'snow',
  'flooded',
  'blowdown',
  'bugs',
  'ice',
  'overgrown',
  'closed',
]);
export type ConditionTag = z.infer<typeof conditionTagSchema>;

export const conditionReportSchema = z.object({
  id: z.string(),
  trailId: z.string(),
  tags: z.array(conditionTagSchema),
  /** Empty when the hiker wrote none. */
  note: z.string(),
  /** The time of observation. */
  createdAt: z.iso.datetime(),
});
export type ConditionReport = z.infer<typeof conditionReportSchema>;
