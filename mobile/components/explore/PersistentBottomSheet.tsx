import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface PersistentBottomSheetProps extends Omit<BottomSheetProps, 'index' | 'onChange'> {
  /** The index that `onSnap` last reported. The sheet reappears there. */
  restingIndex: number;
  isHidden: boolean;
  onSnap: (index: number) => void;
}

/**
 * A `BottomSheet` that keeps its snap point while it or its screen is hidden. A hidden view has a
 * height of 0, from which the library derives a wrong index, so the sheet is unmounted meanwhile.
 */
export function PersistentBottomSheet({
  restingIndex,
  isHidden,
  onSnap,
  ...sheetProps
}: PersistentBottomSheetProps): ReactElement {
  const isFocused = useRef(false);
  const [hasHeight, setHasHeight] = useState(true);
  // The library snaps whenever `index` changes, so it changes only between mounts.
  const [mountIndex, setMountIndex] = useState(restingIndex);
  const isMounted = hasHeight && !isHidden;
  if (!isMounted && mountIndex !== restingIndex) setMountIndex(restingIndex);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );

  function handleChange(index: number): void {
    // The library can see the height of 0 before this component does.
    if (isFocused.current) onSnap(index);
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
    >
      {isMounted && <BottomSheet {...sheetProps} index={mountIndex} onChange={handleChange} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
