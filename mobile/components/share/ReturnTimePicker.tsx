import { SPACING } from '@lodgepole/core/design/layout';
import { formatDuration, MS_PER_SECOND } from '@lodgepole/core/units/time';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '../../lib/clock/useNowMs';
import {
  formatReturnDay,
  RETURN_TIME_STEP_MS,
  suggestReturnTimeMs,
} from '../../lib/share/returnTime';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import { Toggle } from '../ui/Toggle';

const DEFAULT_HIKE_HOUR_COUNT = 4;
const REFRESH_INTERVAL_MS = 10 * MS_PER_SECOND;

interface ReturnTimePickerProps {
  timeMs: number | null;
  onChange: (timeMs: number | null) => void;
}

export function ReturnTimePicker({ timeMs, onChange }: ReturnTimePickerProps): ReactElement {
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const earliestMs = suggestReturnTimeMs(nowMs, 0);
  const selectTime = (nextTimeMs: number): void => onChange(Math.max(nextTimeMs, earliestMs));
  return (
    <Card style={styles.card}>
      <ListRow
        icon="time-outline"
        title="Return time"
        subtitle="If it passes, your link shows Overdue, even if your phone dies."
        control={
          <Toggle
            accessibilityLabel="Return time"
            isOn={timeMs !== null}
            onChange={(isOn) =>
              onChange(isOn ? suggestReturnTimeMs(nowMs, DEFAULT_HIKE_HOUR_COUNT) : null)
            }
          />
        }
      />
      {timeMs !== null && (
        <View style={styles.steppers}>
          <Stepper
            size="compact"
            caption={`In ${formatDuration((timeMs - nowMs) / MS_PER_SECOND)}`}
            valueText={format(timeMs, 'p')}
            decrementLabel="30 minutes earlier"
            incrementLabel="30 minutes later"
            canDecrement={timeMs > earliestMs}
            onStep={(direction) => selectTime(timeMs + direction * RETURN_TIME_STEP_MS)}
          />
          <Stepper
            size="compact"
            valueText={upperFirst(formatReturnDay(timeMs, nowMs))}
            decrementLabel="A day earlier"
            incrementLabel="A day later"
            canDecrement={!isSameDay(timeMs, earliestMs)}
            onStep={(direction) => selectTime(addDays(timeMs, direction).getTime())}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  steppers: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
