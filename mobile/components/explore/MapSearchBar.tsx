import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { useExplore } from '../../lib/trails/exploreStore';
import { SEARCH_PROMPT } from '../search/SearchField';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The bar keeps the height of the buttons beside it. */
const MAX_LABEL_SCALE = 1.4;

export function MapSearchBar(): ReactElement {
  const styles = useStyles();
  const place = useExplore((state) => state.place);
  const clearPlace = useExplore((state) => state.clearPlace);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={place ? `Search: ${place.name}` : SEARCH_PROMPT}
        onPress={() => router.navigate('/search')}
        style={styles.field}
      >
        <Icon name="search-outline" color="onAccent" />
        <Text
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {place?.name ?? SEARCH_PROMPT}
        </Text>
      </Touchable>
      {place && (
        <Touchable aria-label="Remove pin" onPress={clearPlace} style={styles.clearButton}>
          <Icon name="close-circle" color="onAccent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: colors.mapControlBorder,
    backgroundColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
  field: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
  clearButton: { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
