import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { Position } from '@lodgepole/core/geo/coordinates';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { MapThumbnail } from '../map/MapThumbnail';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_SIZE = 84;
const NO_BREAK_SPACE = '\u00A0';

interface SummaryCardProps {
  name: string;
  caption: string;
  figures: string[];
  outline: Position[][];
  onPress: () => void;
  /** Replaces the chevron, outside the card's own touch target. */
  control?: ReactNode;
}

function Thumbnail({ outline }: Pick<SummaryCardProps, 'outline'>): ReactElement {
  const styles = useStyles();
  if (outline.length > 0) return <MapThumbnail segments={outline} style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, styles.emptyThumbnail]}>
      <Icon name="footsteps-outline" size={26} color="accentText" />
    </View>
  );
}

/** A hike or route in a list. */
export function SummaryCard({
  name,
  caption,
  figures,
  outline,
  onPress,
  control,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, caption, ...figures].join(', ')}
        onPress={onPress}
        style={[styles.content, isTextLarge && styles.textOnlyContent]}
      >
        {!isTextLarge && <Thumbnail outline={outline} />}
        <View style={styles.text}>
          <View style={control !== undefined && styles.besideControl}>
            <Text variant="footnote" color="textMuted">
              {caption}
            </Text>
            <Text variant="cardTitle" numberOfLines={2}>
              {name}
            </Text>
          </View>
          <Text variant="footnote" weight="medium" color="textSecondary">
            {figures.map((figure) => figure.replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}
          </Text>
        </View>
        {control === undefined && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      <View style={styles.control}>{control}</View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: 0, gap: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  textOnlyContent: { paddingLeft: SPACING.lg },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  emptyThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 2 },
  besideControl: { paddingRight: SPACING.xxl },
  control: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
