import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import { generateRecap, parseRecap } from '../../lib/companion/recap';
import type { Hike } from '../../lib/hikes/hike';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import { TierLock } from '../billing/TierLock';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { AiFailureNotice } from './AiNotices';
import { AnswerDisclosure } from './AnswerDisclosure';
import { PendingAnswer } from './PendingAnswer';
import { SpokenHeading } from './SpokenHeading';

export function RecapCard({ hike }: { hike: Hike }): ReactElement {
  const services = useServices();
  const isOnline = useIsOnline();
  const isUnlocked = useHasFeature('hikeRecap');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => generateRecap(services, hike),
  });

  function requestRecap(): void {
    openPaidFeature(services, 'hikeRecap', mutate);
  }

  if (hike.recap !== null) {
    const { text, isSample } = parseRecap(hike.recap);
    return (
      <Card testID="recap-card">
        <SpokenHeading overline="Recap" title="How it went" spokenText={text} />
        <Text selectable>{text}</Text>
        <AnswerDisclosure isSample={isSample} />
      </Card>
    );
  }
  if (isPending || error) {
    return (
      <Card>
        <SpokenHeading overline="Recap" title="How it went" />
        {error ? (
          <AiFailureNotice error={error} onRetry={requestRecap} />
        ) : (
          <PendingAnswer label="Writing your recap" />
        )}
      </Card>
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="sparkles-outline"
        tone={isOnline ? 'accent' : 'neutral'}
        title="Write a recap"
        subtitle={isOnline ? 'The story of this hike and what you passed' : 'Needs a connection'}
        accessory={isUnlocked ? undefined : <TierLock feature="hikeRecap" />}
        onPress={isOnline ? requestRecap : undefined}
      />
    </ListGroup>
  );
}
