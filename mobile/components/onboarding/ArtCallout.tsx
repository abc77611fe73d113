import { FLOATING_SHADOW, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tone';

export interface ArtCalloutProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** An example notification. It is part of the picture, so it is neither read aloud nor scaled. */
export function ArtCallout({ icon, tone, title, message }: ArtCalloutProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.callout}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="bodySmall" weight="semibold" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary" allowFontScaling={false}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: SPACING.xl,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
