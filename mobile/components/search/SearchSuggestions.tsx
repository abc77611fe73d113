import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { clearRecentSearches, getRecentSearchStore } from '../../lib/search/recentSearches';
import { useServices } from '../../lib/services';
import { useTrailCards } from '../../lib/trails/useTrailCards';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { TrailResultRow } from './ResultRows';

const SUGGESTED_TRAIL_COUNT = 4;

/** `text` is the word that names of this kind hold. */
const TOPICS: { label: string; text: string; icon: IconName }[] = [
  { label: 'Lakes', text: 'lake', icon: 'water-outline' },
  { label: 'Peaks', text: 'peak', icon: 'triangle-outline' },
  { label: 'Waterfalls', text: 'falls', icon: 'rainy-outline' },
  { label: 'Meadows', text: 'meadow', icon: 'flower-outline' },
  { label: 'Loops', text: 'loop', icon: 'sync-outline' },
  { label: 'Parks', text: 'park', icon: 'leaf-outline' },
];

/** What Search shows before any typing. */
export function SearchSuggestions({
  onSearch,
}: {
  onSearch: (text: string) => void;
}): ReactElement {
  const services = useServices();
  const recentTexts = useStore(getRecentSearchStore(services), (state) => state.texts);
  const { trails } = useTrailCards();
  return (
    <>
      {recentTexts.length > 0 && (
        <Section
          title="Recent"
          action={{ label: 'Clear', onPress: () => clearRecentSearches(services) }}
        >
          <View style={styles.chips}>
            {recentTexts.map((text) => (
              <Chip
                key={text}
                label={text}
                icon="time-outline"
                numberOfLines={1}
                onPress={() => onSearch(text)}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title="Look for">
        <View style={styles.chips}>
          {TOPICS.map(({ label, text, icon }) => (
            <Chip key={label} label={label} icon={icon} onPress={() => onSearch(text)} />
          ))}
        </View>
      </Section>
      {trails.length > 0 && (
        <Section title="On your map">
          <ListGroup>
            {trails.slice(0, SUGGESTED_TRAIL_COUNT).map((trail) => (
              <TrailResultRow key={trail.id} trail={trail} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
