import { MAX_PLAN_DAY_COUNT, type PlanRequest } from '@lodgepole/core/api/ai';
import type { Place } from '@lodgepole/core/api/search';
import { difficultySchema } from '@lodgepole/core/api/trails';
import { METERS_PER_KILOMETER, METERS_PER_MILE } from '@lodgepole/core/units/length';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayCount, generateTripPlan } from '../../lib/companion/tripPlan';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { DIFFICULTY_LABELS } from '../../lib/trails/trailLabels';
import { AiFailureNotice, NeedsConnectionNotice } from '../companion/AiNotices';
import { IntroCard } from '../companion/IntroCard';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ScreenContent } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stepper } from '../ui/Stepper';
import { RegionSearchSheet } from './RegionSearchSheet';

const DEFAULT_DAY_COUNT = 2;
const DIFFICULTY_OPTIONS = difficultySchema.options.map((value) => ({
  value,
  label: DIFFICULTY_LABELS[value],
}));

/** In whole miles or kilometers, within the API's range of 1 to 60 km. */
const DAILY_DISTANCE_SCALES = {
  imperial: { unit: 'mi', metersPerUnit: METERS_PER_MILE, min: 1, max: 30 },
  metric: { unit: 'km', metersPerUnit: METERS_PER_KILOMETER, min: 2, max: 48 },
};
const DEFAULT_DAILY_DISTANCE_M = 10_000;

interface TripPlanFormProps {
  previousRequest?: PlanRequest;
  onPlanned: () => void;
}

export function TripPlanForm({ previousRequest, onPlanned }: TripPlanFormProps): ReactElement {
  const services = useServices();
  const isOnline = useIsOnline();
  const units = useUnits();
  const { unit, metersPerUnit, min, max } = DAILY_DISTANCE_SCALES[units];

  const [region, setRegion] = useState(previousRequest?.region);
  const [dayCount, setDayCount] = useState(previousRequest?.dayCount ?? DEFAULT_DAY_COUNT);
  const [difficulty, setDifficulty] = useState(previousRequest?.difficulty ?? 'moderate');
  const [dailyDistance, setDailyDistance] = useState(
    Math.round((previousRequest?.distancePerDayM ?? DEFAULT_DAILY_DISTANCE_M) / metersPerUnit),
  );
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);

  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (request: PlanRequest) => generateTripPlan(services, request),
    onSuccess({ status }) {
      if (status === 'planned') onPlanned();
    },
  });

  function submitForm(): void {
    if (!region) return setIsChoosingRegion(true);
    mutate({ region, dayCount, difficulty, distancePerDayM: dailyDistance * metersPerUnit, units });
  }

  function selectRegion({ name, lat, lon, bbox }: Place): void {
    setRegion({ name, lat, lon, bbox });
    setIsChoosingRegion(false);
  }

  function renderStatus(): ReactElement | null {
    if (!isOnline) return <NeedsConnectionNotice />;
    if (error) return <AiFailureNotice error={error} onRetry={submitForm} />;
    if (data?.status !== 'too_few_trails') return null;
    return (
      <Notice
        tone="warning"
        title="Too few trails fit"
        message={`We found ${data.matchingTrailCount || 'none'}. Try fewer days, another distance or a harder level.`}
      />
    );
  }
  const status = renderStatus();

  return (
    <>
      <ScreenContent>
        <ListGroup>
          <ListRow
            icon="location-outline"
            title={region?.name ?? 'Choose a region'}
            subtitle={region ? 'Region' : 'A park, forest, town, lake or peak'}
            onPress={() => setIsChoosingRegion(true)}
          />
        </ListGroup>
        <Section title="Length">
          <Stepper
            caption="On the trail"
            valueText={formatDayCount(dayCount)}
            decrementLabel="Fewer days"
            incrementLabel="More days"
            canDecrement={dayCount > 1}
            canIncrement={dayCount < MAX_PLAN_DAY_COUNT}
            onStep={(direction) => setDayCount(dayCount + direction)}
          />
          <Stepper
            caption="Distance per day"
            valueText={`${dailyDistance} ${unit}`}
            decrementLabel="Shorter days"
            incrementLabel="Longer days"
            canDecrement={dailyDistance > min}
            canIncrement={dailyDistance < max}
            onStep={(direction) => setDailyDistance(dailyDistance + direction)}
          />
        </Section>
        <Section title="Difficulty" caption="The hardest you’d take on">
          <SegmentedControl
            accessibilityLabel="Difficulty"
            options={DIFFICULTY_OPTIONS}
            value={difficulty}
            onChange={setDifficulty}
          />
        </Section>
        <IntroCard
          title="What you’ll get"
          message="A hike on real trails for each day. Open each one to save its map before you go."
        />
      </ScreenContent>
      <ActionBar>
        {status && <View style={styles.fullWidth}>{status}</View>}
        <Button
          label={isPending ? 'Planning your trip' : 'Plan my trip'}
          icon="sparkles"
          isPending={isPending}
          isDisabled={!isOnline}
          onPress={submitForm}
          style={styles.fullWidth}
        />
      </ActionBar>
      {isChoosingRegion && (
        <RegionSearchSheet onSelect={selectRegion} onClose={() => setIsChoosingRegion(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
