import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The resting positions of the nearby sheet, from lowest to highest. */
export const SNAP_INDEXES = { header: 0, carousel: 1, list: 2 };

/** The list replaces the carousel early in a pull, before a gap can open below the cards. */
const MIN_LIST_INDEX = SNAP_INDEXES.carousel + 0.08;

export function useIsListOpen(animatedIndex: SharedValue<number>): boolean {
  const [isListOpen, setIsListOpen] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() > MIN_LIST_INDEX,
    (isOpen, wasOpen) => {
      if (isOpen !== wasOpen) scheduleOnRN(setIsListOpen, isOpen);
    },
  );
  return isListOpen;
}
