import { SPACING } from '@lodgepole/core/design/layout';
import { toDistanceQuantity, toElevationQuantity } from '@lodgepole/core/units/length';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HikeOverview } from '../../lib/hikes/hikeRepository';
import { useUnits } from '../../lib/settings/settingsStore';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { MetricRow } from '../ui/MetricRow';
import { Text } from '../ui/Text';
import { MonthlyChart } from './MonthlyChart';

interface YearTotalsProps {
  overview: HikeOverview;
  year: number;
  nowMs: number;
  onChangeYear: (year: number) => void;
}

/** Renders nothing until a hike is saved. */
export function YearTotals({
  overview: { firstYear, months },
  year,
  nowMs,
  onChangeYear,
}: YearTotalsProps): ReactElement | null {
  const units = useUnits();
  if (firstYear === null) return null;

  const currentYear = new Date(nowMs).getFullYear();
  const hikeCount = sumBy(months, (month) => month.hikeCount);
  const distanceM = sumBy(months, (month) => month.distanceM);
  const gainM = sumBy(months, (month) => month.gainM);
  return (
    <Card>
      {Math.min(firstYear, year) < currentYear && (
        <View style={styles.yearStepper}>
          <Text variant="sectionTitle" aria-live="polite" style={styles.year}>
            {year}
          </Text>
          <IconButton
            icon="chevron-back"
            variant="plain"
            accessibilityLabel="Previous year"
            isDisabled={year <= firstYear}
            onPress={() => onChangeYear(year - 1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="plain"
            accessibilityLabel="Next year"
            isDisabled={year >= currentYear}
            onPress={() => onChangeYear(year + 1)}
          />
        </View>
      )}
      <MetricRow
        metrics={[
          { label: hikeCount === 1 ? 'Hike' : 'Hikes', value: formatNumber(hikeCount) },
          { label: 'Distance', ...toDistanceQuantity(distanceM, units) },
          { label: 'Gain', ...toElevationQuantity(gainM, units) },
        ]}
      />
      <MonthlyChart months={months} nowMs={nowMs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch targets overhang the card's padding.
  yearStepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.md,
    marginRight: -SPACING.md,
  },
  year: { flex: 1 },
});
