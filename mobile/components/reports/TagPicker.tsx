import { type ConditionTag, conditionTagSchema } from '@lodgepole/core/api/reports';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CONDITION_TAGS } from './conditionTags';

/** With larger text, "Overgrown" needs the width of two columns. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.05;

interface TagPickerProps {
  tags: ConditionTag[];
  error?: string;
  onChange: (tags: ConditionTag[]) => void;
}

export function TagPicker({ tags, error, onChange }: TagPickerProps): ReactElement {
  const styles = useStyles();
  const flexBasis = PixelRatio.getFontScale() > MAX_FOUR_COLUMN_FONT_SCALE ? '45%' : '22%';
  return (
    <View role="group" aria-label="Conditions" style={styles.picker}>
      <Text variant="footnote" weight="semibold" color="textSecondary">
        What’s on the trail now? Pick all that apply.
      </Text>
      <View style={styles.grid}>
        {conditionTagSchema.options.map((tag) => {
          const { label, icon } = CONDITION_TAGS[tag];
          const isSelected = tags.includes(tag);
          const color = isSelected ? 'accentText' : 'text';
          return (
            <Touchable
              key={tag}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(xor(tags, [tag]))}
              style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
            >
              <Icon name={icon} size={26} color={color} />
              <Text variant="caption" weight="semibold" color={color}>
                {label}
              </Text>
              {isSelected && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark-circle" size={16} color="accentText" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      {error !== undefined && (
        <Text variant="footnote" color="errorText" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picker: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  checkmark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
