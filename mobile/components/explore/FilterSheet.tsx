import { difficultySchema, routeTypeSchema } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Filter } from '../../lib/trails/trailFilters';
import { DifficultyShape } from '../trails/DifficultyShape';
import { ROUTE_TYPE_ICONS } from '../trails/routeTypeIcons';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { OptionRow } from './OptionRow';

interface FilterSheetProps {
  filter: Filter;
  values: string[];
  onChange: (values: string[]) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, values, onChange, onClose }: FilterSheetProps): ReactElement {
  const { title, note, options, isMultiSelect } = filter;

  function clearFilter(): void {
    onChange([]);
    onClose();
  }

  return (
    <Sheet
      overline="Filter"
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            label="Clear"
            variant="secondary"
            isDisabled={values.length === 0}
            onPress={clearFilter}
            style={styles.clearButton}
          />
          <Button label="Show trails" onPress={onClose} style={styles.showButton} />
        </View>
      }
    >
      {note !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {note}
        </Text>
      )}
      <View role={isMultiSelect ? 'group' : 'radiogroup'} aria-label={title} style={styles.options}>
        {options.map(({ value, label }) => (
          <OptionRow
            key={value}
            label={label}
            symbol={renderSymbol(value)}
            role={isMultiSelect ? 'checkbox' : 'radio'}
            isSelected={values.includes(value)}
            onPress={() => onChange(isMultiSelect ? xor(values, [value]) : [value])}
          />
        ))}
      </View>
    </Sheet>
  );
}

function renderSymbol(value: string): ReactElement | undefined {
  const difficulty = difficultySchema.safeParse(value).data;
  if (difficulty) return <DifficultyShape difficulty={difficulty} />;
  const routeType = routeTypeSchema.safeParse(value).data;
  return routeType && <Icon name={ROUTE_TYPE_ICONS[routeType]} color="textSecondary" />;
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  clearButton: { flexGrow: 1 },
  showButton: { flexGrow: 2 },
});
