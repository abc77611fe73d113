import type { Alert } from '../../api/alerts';
import type { Hazard } from '../hazards';
import { EMERGENCY_GUIDANCE } from './emergency';
import { FIRE_AND_AIR_GUIDANCE } from './fireAndAir';
import { WATER_GUIDANCE } from './water';
import { WEATHER_GUIDANCE } from './weather';

const GUIDANCE: Record<Hazard, [summary: string, ...steps: string[]]> = {
  ...WEATHER_GUIDANCE,
  ...WATER_GUIDANCE,
  ...FIRE_AND_AIR_GUIDANCE,
  ...EMERGENCY_GUIDANCE,
};

const WATCH_NOTE = 'A watch means it’s possible, so plan for it now.';

/** The value of `Alert.guidance`. */
export function getGuidance({ hazard, headline }: Pick<Alert, 'hazard' | 'headline'>): string {
  const [summary, ...steps] = GUIDANCE[hazard];
  return [headline.endsWith(' Watch') ? `${summary} ${WATCH_NOTE}` : summary, ...steps].join('\n');
}
