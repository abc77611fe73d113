import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** One line of chips. It scrolls sideways, out to the edges of a parent with the screen margin. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  row: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
