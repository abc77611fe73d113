import type { Trail } from '@lodgepole/core/api/trails';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { compact } from 'es-toolkit';
import { memo, type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, PixelRatio, View } from 'react-native';

import { useUnits } from '../../lib/settings/settingsStore';
import { createStyleHook } from '../../lib/theme/theme';
import {
  formatLengthAndGain,
  formatTrailArea,
  formatTypicalDuration,
  ROUTE_TYPE_LABELS,
} from '../../lib/trails/trailLabels';
import { formatTrailProximity } from '../../lib/trails/trailProximity';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DifficultyLabel } from './DifficultyLabel';
import { RatingLabel } from './RatingLabel';
import { TrailThumbnail } from './TrailThumbnail';

export const TRAIL_CARD_HEIGHT = 124;
const THUMBNAIL_WIDTH = '33%';

/** With larger text, the words need the thumbnail's width. */
const MAX_THUMBNAIL_FONT_SCALE = 1.15;

/** A card moves with the pointer that drags it, so a drag also ends on the card. */
const MAX_PRESS_TRAVEL = 12;

interface TrailCardProps {
  trail: Trail;
  userLocation: LatLon | null;
  onPress: (trail: Trail) => void;
}

export const TrailCard = memo(function TrailCard({
  trail,
  userLocation,
  onPress,
}: TrailCardProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const area = trail.areaName ?? formatTrailArea(trail);
  const pressStart = useRef<{ pageX: number; pageY: number }>(null);

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    pressStart.current = { pageX, pageY };
  }

  function handlePress({ nativeEvent: end }: GestureResponderEvent): void {
    const start = pressStart.current ?? end;
    pressStart.current = null;
    const isDrag = Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) > MAX_PRESS_TRAVEL;
    if (!isDrag) onPress(trail);
  }

  return (
    <Touchable
      testID="trail-card"
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={styles.card}
    >
      {PixelRatio.getFontScale() <= MAX_THUMBNAIL_FONT_SCALE && (
        <TrailThumbnail trail={trail} style={styles.thumbnail} />
      )}
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={trail.trailhead ? 2 : 1}>
          {trail.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {compact([ROUTE_TYPE_LABELS[trail.routeType], area]).join(' · ')}
        </Text>
        <View style={styles.labels}>
          <DifficultyLabel trail={trail} />
          <RatingLabel trail={trail} />
          {userLocation && (
            <Text variant="caption" color="textMuted">
              {formatTrailProximity(trail, userLocation, units)}
            </Text>
          )}
        </View>
        <Text variant="caption" weight="medium" color="textSecondary">
          {formatLengthAndGain(trail, units)} · {formatTypicalDuration(trail)}
        </Text>
        {!trail.trailhead && (
          <Text variant="caption" color="warningText">
            Walk in not included
          </Text>
        )}
      </View>
    </Touchable>
  );
});

export function TrailCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading trails" style={styles.card}>
      <Skeleton height={TRAIL_CARD_HEIGHT - 2} width={THUMBNAIL_WIDTH} borderRadius={0} />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton height={20} width="80%" />
        <Skeleton height={12} width="55%" />
        <Skeleton height={12} width="90%" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    minHeight: TRAIL_CARD_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: THUMBNAIL_WIDTH },
  text: { flex: 1, justifyContent: 'center', gap: 1, padding: SPACING.sm, paddingLeft: SPACING.md },
  skeletonText: { gap: SPACING.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 3,
  },
}));
