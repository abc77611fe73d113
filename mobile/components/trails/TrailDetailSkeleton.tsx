import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Skeleton } from '../ui/Skeleton';
import { TrailDetailLayout } from './TrailDetailLayout';
import { TrailTopBar } from './TrailTopBar';

export function TrailDetailSkeleton(): ReactElement {
  const frame = useSafeAreaFrame();
  return (
    <>
      <TrailDetailLayout renderMap={() => <Skeleton height={frame.height} borderRadius={0} />}>
        <View accessible role="progressbar" aria-label="Loading trail" style={styles.heading}>
          <Skeleton height={12} width="50%" />
          <Skeleton height={32} width="75%" />
          <Skeleton height={14} width="45%" />
        </View>
        <View style={styles.metrics}>
          <Skeleton height={46} width="30%" />
          <Skeleton height={46} width="30%" />
          <Skeleton height={46} width="30%" />
        </View>
        <Skeleton height={140} borderRadius={RADIUS.control} />
      </TrailDetailLayout>
      <TrailTopBar />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SPACING.xs },
  metrics: { flexDirection: 'row', justifyContent: 'space-between' },
});
