import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useUnits } from '../../lib/settings/settingsStore';
import { useExplore } from '../../lib/trails/exploreStore';
import {
  FILTER_IDS,
  type FilterId,
  formatFilterLabel,
  getFilters,
} from '../../lib/trails/trailFilters';
import { Chip } from '../ui/Chip';
import { FilterSheet } from './FilterSheet';

export function FilterBar(): ReactElement {
  const filters = getFilters(useUnits());
  const filterSelection = useExplore((state) => state.filterSelection);
  const setFilterSelection = useExplore((state) => state.setFilterSelection);
  const [openFilterId, setOpenFilterId] = useState<FilterId | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {FILTER_IDS.map((filterId) => (
          <Chip
            key={filterId}
            label={formatFilterLabel(filters[filterId], filterSelection[filterId])}
            trailingIcon="chevron-down"
            isSelected={filterSelection[filterId].length > 0}
            onPress={() => setOpenFilterId(filterId)}
          />
        ))}
      </ScrollView>
      {openFilterId && (
        <FilterSheet
          filter={filters[openFilterId]}
          values={filterSelection[openFilterId]}
          onChange={(values) => setFilterSelection({ ...filterSelection, [openFilterId]: values })}
          onClose={() => setOpenFilterId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN } });
