import type { ConditionTag } from '@lodgepole/core/api/reports';

import type { IconName } from '../ui/Icon';

export const CONDITION_TAGS: Record<ConditionTag, { label: string; icon: IconName }> = {
  mud: { label: 'Mud', icon: 'footsteps-outline' },
  snow: { label: 'Snow', icon: 'snow-outline' },
  flooded: { label: 'Flooded', icon: 'water-outline' },
  blowdown: { label: 'Blowdown', icon: 'warning-outline' },
  bugs: { label: 'Bugs', icon: 'bug-outline' },
  ice: { label: 'Ice', icon: 'cube-outline' },
  overgrown: { label: 'Overgrown', icon: 'leaf-outline' },
  closed: { label: 'Closed', icon: 'remove-circle-outline' },
};
