import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Trail } from '@lodgepole/core/api/trails';
import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { useOpenCard } from '../../lib/trails/useOpenCard';
import { useTrailCards } from '../../lib/trails/useTrailCards';
import { TrailCard } from '../trails/TrailCard';
import { NoTrailsCard } from './NoTrailsCard';

export function TrailList(): ReactElement {
  const cards = useTrailCards();
  const { trails } = cards;
  const userLocation = useUserLocation();
  const openCard = useOpenCard();
  return (
    <BottomSheetFlatList
      // A new set of trails starts at the top.
      key={trails[0]?.id}
      testID="trail-list"
      data={trails}
      keyExtractor={(trail: Trail) => trail.id}
      renderItem={({ item }: { item: Trail }) => (
        <TrailCard trail={item} userLocation={userLocation} onPress={openCard} />
      )}
      ListEmptyComponent={<NoTrailsCard cards={cards} />}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
