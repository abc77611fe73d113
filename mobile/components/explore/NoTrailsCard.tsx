import { SPACING } from '@lodgepole/core/design/layout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { useExplore } from '../../lib/trails/exploreStore';
import { EMPTY_FILTER_SELECTION, hasActiveFilter } from '../../lib/trails/trailFilters';
import type { TrailCards } from '../../lib/trails/useTrailCards';
import { TRAIL_CARD_HEIGHT, TrailCardSkeleton } from '../trails/TrailCard';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { type Action, TextButton } from '../ui/TextButton';
import type { Tone } from '../ui/tone';

/**
 * Replaces the trail cards, at their size, and says why there are none. `cards` is a prop because a
 * failed query runs again for each observer that mounts, which here would loop.
 */
export function NoTrailsCard({ cards }: { cards: TrailCards }): ReactElement {
  const isOnline = useIsOnline();
  const center = useExplore((state) => state.center);
  const filterSelection = useExplore((state) => state.filterSelection);
  const setFilterSelection = useExplore((state) => state.setFilterSelection);
  const searchAction = { label: 'Search by name', onPress: () => router.navigate('/search') };
  const retryAction = { label: 'Try again', onPress: cards.retry };

  if (cards.isLoading) return <TrailCardSkeleton />;
  if (!center) {
    return (
      <MessageCard
        icon="compass-outline"
        title="Where do you want to hike?"
        message="Move the map to see trails."
        action={searchAction}
      />
    );
  }
  if (cards.hasFailed && !isOnline) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        tone="neutral"
        title="You’re offline"
        message="No trails are saved here. Recording still works."
        action={retryAction}
      />
    );
  }
  if (cards.hasFailed) {
    return (
      <MessageCard
        icon="alert-circle-outline"
        tone="error"
        title="Couldn’t load trails"
        message="Check your signal and try again."
        action={retryAction}
      />
    );
  }
  if (hasActiveFilter(filterSelection)) {
    return (
      <MessageCard
        icon="options-outline"
        title="No trails match"
        message="Nothing near here fits your filters."
        action={{
          label: 'Clear filters',
          onPress: () => setFilterSelection(EMPTY_FILTER_SELECTION),
        }}
      />
    );
  }
  return (
    <MessageCard
      icon="trail-sign-outline"
      title="No trails around here"
      message="Move the map to look elsewhere."
      action={searchAction}
    />
  );
}

interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: Action;
}

function MessageCard({ icon, tone, title, message, action }: MessageCardProps): ReactElement {
  return (
    <Card aria-live="polite" style={styles.card}>
      <IconTile icon={icon} tone={tone} shape="circle" />
      <View style={styles.text}>
        <Text variant="sectionTitle" role="heading">
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
        <TextButton {...action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TRAIL_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: 0,
  },
  text: { flex: 1, alignItems: 'flex-start', paddingTop: SPACING.md },
});
