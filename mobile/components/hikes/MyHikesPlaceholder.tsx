import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { invalidateHikeList } from '../../lib/hikes/hikeQueries';
import { useServices } from '../../lib/services';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailure } from '../ui/StorageFailure';

interface MyHikesPlaceholderProps {
  isPending: boolean;
  isError: boolean;
}

/** What My hikes shows while it has no cards. */
export function MyHikesPlaceholder({ isPending, isError }: MyHikesPlaceholderProps): ReactElement {
  const services = useServices();
  if (isError) {
    return (
      <StorageFailure subject="your hikes" onRetry={() => void invalidateHikeList(services)} />
    );
  }
  if (isPending) {
    return (
      <View style={styles.skeletons}>
        <Skeleton height={180} borderRadius={RADIUS.card} />
        <Skeleton height={102} borderRadius={RADIUS.card} />
        <Skeleton height={102} borderRadius={RADIUS.card} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="footsteps-outline"
      title="Your trail log starts here"
      message="No hikes yet. Tap Record on the map."
      action={{ label: 'Open the map', onPress: () => router.navigate('/') }}
    />
  );
}

const styles = StyleSheet.create({ skeletons: { gap: SPACING.md, marginTop: SPACING.lg } });
