import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { goBack } from '../../lib/navigation/goBack';
import { useSearch } from '../../lib/search/useSearch';
import { useExplore } from '../../lib/trails/exploreStore';
import { IconButton } from '../ui/IconButton';
import { Screen, ScreenContent } from '../ui/Screen';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const userLocation = useUserLocation();
  const center = useExplore((state) => state.center);
  const search = useSearch({ text: text.trim(), origin: userLocation ?? center });
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          accessibilityLabel="Back"
          onPress={goBack}
        />
        <SearchField text={text} isSearching={search.isSearching} onChangeText={setText} />
      </View>
      <ScreenContent keyboardDismissMode="on-drag">
        {text.trim() === '' ? (
          <SearchSuggestions onSearch={setText} />
        ) : (
          <SearchResults search={search} hasDistances={userLocation !== null} />
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SCREEN_MARGIN,
  },
});
