import { type TrailSort, trailSortSchema } from '@lodgepole/core/api/trails';
import { MIN_TOUCH_TARGET, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExplore } from '../../lib/trails/exploreStore';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OptionRow } from './OptionRow';

const SORT_LABELS: Record<TrailSort, string> = {
  distance: 'Nearest first',
  length: 'Shortest first',
  rating: 'Top rated',
};

/** The label shares one line with the sheet's title. */
const MAX_LABEL_SCALE = 1.3;

export function SortButton(): ReactElement {
  const sort = useExplore((state) => state.sort);
  const setSort = useExplore((state) => state.setSort);
  const [isOpen, setIsOpen] = useState(false);

  function selectSort(nextSort: TrailSort): void {
    setSort(nextSort);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`Sort: ${SORT_LABELS[sort]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="swap-vertical-outline" size={16} color="textSecondary" />
        <Text
          variant="footnote"
          weight="medium"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {SORT_LABELS[sort]}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title="Sort trails" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Sort trails" style={styles.options}>
            {trailSortSchema.options.map((option) => (
              <OptionRow
                key={option}
                label={SORT_LABELS[option]}
                role="radio"
                isSelected={option === sort}
                onPress={() => selectSort(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  options: { gap: SPACING.sm },
});
