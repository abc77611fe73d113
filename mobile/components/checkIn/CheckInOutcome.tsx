import type { ReactElement } from 'react';

import { type ActiveShare, useActiveShare } from '../../lib/share/shareStore';
import { useShareHealth } from '../../lib/share/useShareHealth';
import { Text } from '../ui/Text';

/** Says who learns of an unanswered check-in. */
export function CheckInOutcome({ isUnanswered }: { isUnanswered: boolean }): ReactElement {
  const share = useActiveShare();
  if (share) return <SharedOutcome share={share} />;
  return (
    <Text color="onAccent" align="center">
      {isUnanswered
        ? 'Nobody else has been told.'
        : 'If you don’t answer, the alarm keeps sounding. Nobody else is told.'}
    </Text>
  );
}

function describeSharedOutcome({ sos }: ActiveShare, hasSignal: boolean): string {
  if (!sos?.isActive) {
    return hasSignal
      ? 'If you don’t answer, SOS is sent to your share link.'
      : 'You have no signal. If you don’t answer, SOS will be sent when signal returns.';
  }
  const delivery = sos.isAcknowledged
    ? 'SOS was sent to your share link.'
    : 'Not sent yet. SOS will be sent when signal returns.';
  return `${delivery}\n${sos.cause === 'check_in' ? '“I’m OK” cancels it.' : 'It stays on when you answer.'}`;
}

function SharedOutcome({ share }: { share: ActiveShare }): ReactElement {
  const { hasSignal } = useShareHealth(share);
  return (
    <Text color="onAccent" weight="semibold" align="center" aria-live="polite">
      {describeSharedOutcome(share, hasSignal)}
    </Text>
  );
}
