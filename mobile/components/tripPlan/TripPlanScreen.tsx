import { type ReactElement, useState } from 'react';

import { useHasFeature } from '../../lib/billing/useTier';
import { useTripPlan } from '../../lib/companion/tripPlan';
import { LockedAiFeature } from '../companion/LockedAiFeature';
import { StackHeader } from '../navigation/StackHeader';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { Itinerary } from './Itinerary';
import { TripPlanForm } from './TripPlanForm';

export function TripPlanScreen(): ReactElement {
  const isUnlocked = useHasFeature('tripPlan');
  const plan = useTripPlan();
  const [isEditing, setIsEditing] = useState(false);

  function renderContent(): ReactElement {
    if (!isUnlocked) return <LockedAiFeature feature="tripPlan" />;
    if (plan && !isEditing) return <Itinerary plan={plan} />;
    return <TripPlanForm previousRequest={plan?.request} onPlanned={() => setIsEditing(false)} />;
  }

  return (
    <Screen>
      <StackHeader
        title="Trip plan"
        control={
          isUnlocked &&
          plan && (
            <TextButton
              label={isEditing ? 'Cancel' : 'New plan'}
              onPress={() => setIsEditing(!isEditing)}
            />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
