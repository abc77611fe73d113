import type { Trail } from '@lodgepole/core/api/trails';
import { formatDistance } from '@lodgepole/core/units/length';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatDayCount, type TripPlan } from '../../lib/companion/tripPlan';
import { useUnits } from '../../lib/settings/settingsStore';
import { formatLengthAndGain } from '../../lib/trails/trailLabels';
import { AnswerDisclosure } from '../companion/AnswerDisclosure';
import { TrailCard } from '../trails/TrailCard';
import { Card } from '../ui/Card';
import { PageHeader } from '../ui/PageHeader';
import { ScreenContent } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function openTrail({ id }: Trail): void {
  router.push(`/trails/${id}`);
}

export function Itinerary({ plan }: { plan: TripPlan }): ReactElement {
  const units = useUnits();
  const { summary, days, isSample } = plan.response;
  const totalDistance = formatDistance(
    sumBy(days, ({ lengthM }) => lengthM),
    units,
  );

  return (
    <ScreenContent>
      <Card>
        <PageHeader
          variant="sheetTitle"
          overline={`${formatDayCount(days.length)} · ${totalDistance}`}
          title={plan.request.region.name}
        />
        <Text variant="bodySmall" color="textSecondary">
          {summary}
        </Text>
        <AnswerDisclosure isSample={isSample} />
      </Card>
      {days.map((day, index) => (
        <Section key={index} title={`Day ${index + 1}`} caption={formatLengthAndGain(day, units)}>
          <Text variant="bodySmall" color="textSecondary">
            {day.note}
          </Text>
          {day.trails.map((trail) => (
            <TrailCard key={trail.id} trail={trail} userLocation={null} onPress={openTrail} />
          ))}
        </Section>
      ))}
      <Text variant="footnote" color="textMuted">
        Check permits, closures and the weather before you go.
      </Text>
    </ScreenContent>
  );
}
