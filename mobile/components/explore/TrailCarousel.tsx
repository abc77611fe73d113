import type { Trail } from '@lodgepole/core/api/trails';
import { SCREEN_MARGIN } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { useServices } from '../../lib/services';
import { useExplore } from '../../lib/trails/exploreStore';
import { useOpenCard } from '../../lib/trails/useOpenCard';
import { useSelectedTrail, useTrailCards } from '../../lib/trails/useTrailCards';
import { TrailCard } from '../trails/TrailCard';
import { Carousel } from './Carousel';
import { NoTrailsCard } from './NoTrailsCard';

export function TrailCarousel(): ReactElement {
  const { haptics } = useServices();
  const cards = useTrailCards();
  const { trails } = cards;
  const selectedTrail = useSelectedTrail(trails);
  const userLocation = useUserLocation();
  const selectCard = useExplore((state) => state.selectCard);
  const openCard = useOpenCard();

  function handleSwipe(trail: Trail): void {
    haptics.playEffect('selection');
    selectCard(trail);
  }

  if (!selectedTrail) {
    return (
      <View style={styles.message}>
        <NoTrailsCard cards={cards} />
      </View>
    );
  }
  return (
    <Carousel
      // A new set of trails starts at its first card, with no scrolling to get there.
      key={trails[0]?.id}
      items={trails}
      activeIndex={trails.indexOf(selectedTrail)}
      renderItem={(trail) => (
        <TrailCard trail={trail} userLocation={userLocation} onPress={openCard} />
      )}
      onSwipe={handleSwipe}
    />
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SCREEN_MARGIN } });
