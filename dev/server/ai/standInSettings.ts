import { z } from 'zod';

/** The body of `PUT /dev/ai`. An omitted field keeps its value. */
export const standInSettingsSchema = z
  .object({
    outcome: z.enum(['answer', 'timeout', 'refusal']),
    identification: z.enum(['mushroom', 'plant', 'animal', 'bird', 'low_confidence', 'unknown']),
  })
  .partial();
export type StandInSettings = Required<z.infer<typeof standInSettingsSchema>>;

export const DEFAULT_STAND_IN_SETTINGS: StandInSettings = {
  outcome: 'answer',
  identification: 'mushroom',
};
