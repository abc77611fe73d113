import type { LandPointResponse } from '@lodgepole/core/api/land';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { describeSource } from '@lodgepole/core/land/wording';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useLandAtPoint } from '../../lib/land/landQueries';
import type { LandInspector, LandSelection } from '../../lib/land/useLandInspector';
import { useAndroidBack } from '../../lib/navigation/useAndroidBack';
import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';
import { LoadFailure } from '../ui/LoadFailure';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { CompactTextScale } from '../ui/textScale';
import { AccessNotice } from './AccessNotice';
import { LandActions } from './LandActions';
import { LandFacts } from './LandFacts';
import { LandFigures } from './LandFigures';
import { LandHeading } from './LandHeading';

interface LandCardProps {
  inspector: LandInspector;
  /** The home indicator's height, on a screen without a tab bar. */
  bottomInset?: number;
}

function LandSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading land details" style={styles.skeleton}>
      <Skeleton height={16} width="35%" />
      <Skeleton height={36} width="70%" />
      <Skeleton height={58} borderRadius={RADIUS.control} />
      <Skeleton height={46} />
      <Skeleton height={64} />
    </View>
  );
}

function LandDetails({
  land,
  selection,
}: {
  land: LandPointResponse;
  selection: LandSelection;
}): ReactElement {
  return (
    <>
      <LandHeading land={land} />
      <AccessNotice ownership={land} />
      <LandFigures land={land} point={selection.coordinate} />
      <LandFacts land={land} />
      <LandActions selection={selection} />
    </>
  );
}

/** Describes the selected point. It is not modal, so the hiker can go on tapping the map. */
export function LandCard(props: LandCardProps): ReactElement | null {
  const { selection } = props.inspector;
  return selection && <OpenLandCard {...props} selection={selection} />;
}

function OpenLandCard({
  inspector: { clearSelection, setCardHeight },
  selection,
  bottomInset = 0,
}: LandCardProps & { selection: LandSelection }): ReactElement {
  const styles = useStyles();
  const { data: land, isPending, isLoadingError, refetch } = useLandAtPoint(selection.coordinate);
  const [isExpanded, setIsExpanded] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  useAndroidBack(true, clearSelection);

  const { lat, lon } = selection.coordinate;
  const canResize = isExpanded || contentHeight - SPACING.sm > viewportHeight;
  return (
    <View
      role="region"
      aria-label="Land details"
      style={[styles.card, isExpanded && styles.expandedCard, { paddingBottom: bottomInset }]}
      onLayout={({ nativeEvent }) => {
        // The expanded card leaves too little of the map to center the point in.
        if (!isExpanded) setCardHeight(nativeEvent.layout.height);
      }}
    >
      {/* The key starts each point's details at the top. */}
      <ScrollView
        key={`${lat},${lon}`}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {isPending && <LandSkeleton />}
        {isLoadingError && <LoadFailure subject="land details" onRetry={() => void refetch()} />}
        {land && <LandDetails land={land} selection={selection} />}
      </ScrollView>
      {land && land.status !== 'no_data' && (
        <View style={styles.footer}>
          <CompactTextScale>
            <Text variant="caption" color="textMuted" style={styles.source}>
              {describeSource(land.parcel)}
            </Text>
            {canResize && (
              <TextButton
                label={isExpanded ? 'Less' : 'More'}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </CompactTextScale>
        </View>
      )}
      <View style={styles.closeButton}>
        <IconButton icon="close" accessibilityLabel="Close land details" onPress={clearSelection} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '52%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  expandedCard: { maxHeight: '84%' },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  skeleton: { gap: SPACING.md, paddingBottom: SPACING.sm },
  source: { flex: 1, paddingVertical: SPACING.xs },
  footer: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  closeButton: { position: 'absolute', top: SCREEN_MARGIN, right: SCREEN_MARGIN },
}));
