import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useNowMs } from '../../lib/clock/useNowMs';
import type { Hike } from '../../lib/hikes/hike';
import { invalidateHikeList, useHikeOverview, useSavedHikes } from '../../lib/hikes/hikeQueries';
import { buildHikeSections } from '../../lib/hikes/hikeSections';
import { useServices } from '../../lib/services';
import { TabHeader } from '../navigation/TabHeader';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { HikeCard } from './HikeCard';
import { HikeOptionsSheet } from './HikeOptionsSheet';
import { MyHikesPlaceholder } from './MyHikesPlaceholder';
import { YearTotals } from './YearTotals';

/** In screen heights. Each card draws a map, so fewer stay mounted than the default 21. */
const LIST_WINDOW_SIZE = 5;

export function MyHikesScreen(): ReactElement {
  const services = useServices();
  const nowMs = useNowMs(MS_PER_HOUR);
  const currentYear = new Date(nowMs).getFullYear();
  const [year, setYear] = useState(currentYear);
  const [optionsHike, setOptionsHike] = useState<Hike | null>(null);
  const overview = useHikeOverview(year);
  const savedHikes = useSavedHikes();

  // The recorder finishes hikes outside React, while this tab stays mounted.
  useFocusEffect(useCallback(() => void invalidateHikeList(services), [services]));

  const hikes =
    overview.data && savedHikes.data ? [...overview.data.unsavedHikes, ...savedHikes.data] : [];
  return (
    <Screen>
      <SectionList
        sections={buildHikeSections(hikes, year)}
        keyExtractor={(hike) => hike.id}
        windowSize={LIST_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        onEndReached={() => void savedHikes.fetchNextPage()}
        onEndReachedThreshold={0.5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabHeader
              overline={year === currentYear ? 'This year' : `In ${year}`}
              title="My hikes"
            />
            {overview.data && (
              <YearTotals
                overview={overview.data}
                year={year}
                nowMs={nowMs}
                onChangeYear={setYear}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <MyHikesPlaceholder
            isPending={overview.isPending || savedHikes.isPending}
            isError={overview.isError || savedHikes.isError}
          />
        }
        renderSectionHeader={({ section }) => (
          <Text variant="sectionTitle" role="heading" style={styles.sectionTitle}>
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <HikeCard hike={item} onOpenOptions={setOptionsHike} />
          </View>
        )}
      />
      {optionsHike && <HikeOptionsSheet hike={optionsHike} onClose={() => setOptionsHike(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
  header: { gap: SPACING.lg },
  sectionTitle: { paddingTop: SPACING.xl },
  item: { paddingTop: SPACING.md },
});
