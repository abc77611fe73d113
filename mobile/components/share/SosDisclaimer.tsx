import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import type { ReactElement } from 'react';

import { Text } from '../ui/Text';

/** One sentence a line. */
export function SosDisclaimer({
  color = 'errorText',
}: {
  color?: 'errorText' | 'onAccent' | 'textMuted';
}): ReactElement {
  return (
    <Text
      variant="footnote"
      weight={color === 'textMuted' ? undefined : 'semibold'}
      color={color}
      align="center"
    >
      {SOS_DISCLAIMER.replace('. ', '.\n')}
    </Text>
  );
}
