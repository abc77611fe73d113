import { MAX_SEARCH_LENGTH, type Place } from '@lodgepole/core/api/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { formatPlaceDetails } from '../../lib/search/placeDisplay';
import { useSearch } from '../../lib/search/useSearch';
import { useUnits } from '../../lib/settings/settingsStore';
import { PLACE_ICONS } from '../search/placeIcons';
import { ListRow } from '../ui/ListRow';
import { LoadFailure } from '../ui/LoadFailure';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { TextField } from '../ui/TextField';

/** Keeps the sheet from jumping as results come and go. */
const MIN_RESULTS_HEIGHT = 280;

interface RegionSearchSheetProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function RegionSearchSheet({ onSelect, onClose }: RegionSearchSheetProps): ReactElement {
  const units = useUnits();
  const [text, setText] = useState('');
  const { query, isSearching } = useSearch({ text: text.trim(), origin: useUserLocation() });
  const places = query.data?.places ?? [];

  function renderResults(): ReactNode {
    if (places.length > 0) {
      return places.map((place) => (
        <ListRow
          key={place.id}
          icon={PLACE_ICONS[place.kind]}
          tone="neutral"
          title={place.name}
          subtitle={formatPlaceDetails(place, units)}
          onPress={() => onSelect(place)}
        />
      ));
    }
    if (isSearching) return <Skeleton height={56} />;
    if (query.isError) return <LoadFailure subject="places" onRetry={() => void query.refetch()} />;
    // Rows, because the keyboard would cover a centered empty state.
    return query.data ? (
      <ListRow
        icon="search-outline"
        tone="neutral"
        title="No places found"
        subtitle="Check the spelling, or try a town nearby."
      />
    ) : (
      <ListRow
        icon="map-outline"
        title="Search for a place"
        subtitle="We’ll look for trails in and around it."
      />
    );
  }

  return (
    <Sheet title="Where to?" onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        label="Region"
        placeholder="Park, forest, town, lake or peak"
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.results}>{renderResults()}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ results: { minHeight: MIN_RESULTS_HEIGHT } });
