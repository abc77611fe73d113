import { MAX_STARS } from '@lodgepole/core/api/ratings';
import { MIN_TOUCH_TARGET } from '@lodgepole/core/design/layout';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface StarPickerProps {
  /** 0 when nothing is chosen. */
  stars: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ stars, onChange }: StarPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Your rating" style={styles.picker}>
      {range(1, MAX_STARS + 1).map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={value === 1 ? '1 star' : `${value} stars`}
          aria-checked={value === stars}
          onPress={() => onChange(value)}
          style={styles.star}
        >
          <Icon
            name={value <= stars ? 'star' : 'star-outline'}
            size={32}
            color={value <= stars ? 'accentText' : 'textMuted'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row' },
  star: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
