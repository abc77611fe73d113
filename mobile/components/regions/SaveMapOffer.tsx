import { SPACING } from '@lodgepole/core/design/layout';
import type { Course } from '@lodgepole/core/following/course';
import { getBbox, getBboxAround } from '@lodgepole/core/geo/bbox';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useRecording } from '../../lib/recording/recordingStore';
import { useElapsedTimeS } from '../../lib/recording/useElapsedTimeS';
import { type MapArea, useSaveMap } from '../../lib/regions/useSaveMap';
import { type Services, useServices } from '../../lib/services';
import { FloatingCard } from '../recorder/FloatingCard';
import { IconButton } from '../ui/IconButton';
import { SaveMapRow } from './SaveMapRow';

/** After this much of the hike, the offer gives its room back to the map. */
const OFFER_DURATION_S = 180;

/** With no course to follow, this is how far a day hike is assumed to reach. */
const FREE_HIKE_RADIUS_M = 5000;

const getDismissalStore = memoizeWeakly((_services: Services) =>
  createStore<{ hikeId?: string }>(() => ({})),
);

function getHikeArea(course: Course | null, start: LatLon): MapArea {
  if (course) return { name: course.name, bbox: getBbox(course.positions) };
  return { bbox: getBboxAround(start, FREE_HIKE_RADIUS_M) };
}

interface OfferCardProps {
  course: Course | null;
  start: LatLon;
  onDismiss: () => void;
}

function OfferCard({ course, start, onDismiss }: OfferCardProps): ReactElement | null {
  // The area stays fixed while the hiker walks.
  const [area] = useState(() => getHikeArea(course, start));
  if (useSaveMap(area).kind === 'saved') return null;
  return (
    <FloatingCard style={styles.card}>
      <View style={styles.row}>
        <SaveMapRow {...area} />
      </View>
      <IconButton icon="close" variant="plain" accessibilityLabel="Not now" onPress={onDismiss} />
    </FloatingCard>
  );
}

/** Offers the map of a hike that has just started. It never delays the recording. */
export function SaveMapOffer(): ReactElement | null {
  const dismissalStore = getDismissalStore(useServices());
  const hikeId = useRecording(({ hike }) => hike?.id);
  const course = useRecording((state) => state.course);
  const isDismissed = useStore(dismissalStore, (state) => state.hikeId === hikeId);
  const hasExpired = useElapsedTimeS() > OFFER_DURATION_S;
  const isOnline = useIsOnline();
  const userLocation = useUserLocation();
  if (isDismissed || hasExpired || !isOnline || !userLocation) return null;
  return (
    <OfferCard
      key={course?.name}
      course={course}
      start={userLocation}
      onDismiss={() => dismissalStore.setState({ hikeId })}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginTop: SPACING.sm,
    paddingVertical: 0,
    paddingRight: SPACING.xs,
  },
  row: { flex: 1 },
});
