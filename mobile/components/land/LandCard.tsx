import type { LandPointResponse } from '@lodgepole/core/api/land';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { describeSource } from '@lodgepole/core/land/wording';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useLandAtPoint } from '../../lib/land/landQueries';
import type { LandInspector, LandSelection } from '../../lib/land/useLandInspector';
import { useAndroidBack } from '../../lib/navigation/useAndroidBack';
import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';
import { LoadFailure } from '../ui/LoadFailure';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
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
export function LandCard({ inspector, bottomInset = 0 }: LandCardProps): ReactElement | null {
  const { selection, clearSelection, setCardHeight } = inspector;
  const styles = useStyles();
  const {
    data: land,
    isPending,
    isLoadingError,
    refetch,
  } = useLandAtPoint(selection?.coordinate ?? null);
  useAndroidBack(selection !== null, clearSelection);
  if (!selection) return null;

  const { lat, lon } = selection.coordinate;
  return (
    <View
      role="region"
      aria-label="Land details"
      style={[styles.card, { paddingBottom: bottomInset }]}
      onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
    >
      {/* The key starts each point's details at the top. */}
      <ScrollView key={`${lat},${lon}`} contentContainerStyle={styles.content}>
        {isPending && <LandSkeleton />}
        {isLoadingError && <LoadFailure subject="land details" onRetry={() => void refetch()} />}
        {land && <LandDetails land={land} selection={selection} />}
      </ScrollView>
      {land && land.status !== 'no_data' && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.source}>
          {describeSource(land.parcel)}
        </Text>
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
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  skeleton: { gap: SPACING.md, paddingBottom: SPACING.sm },
  source: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  closeButton: { position: 'absolute', top: SCREEN_MARGIN, right: SCREEN_MARGIN },
}));
