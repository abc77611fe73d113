import type { Trail } from '@lodgepole/core/api/trails';
import { type ReactElement, useState } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import { useAsk } from '../../lib/companion/useAsk';
import { useDictation } from '../../lib/companion/useDictation';
import { stopSpeech } from '../../lib/companion/voice';
import { useIsKeyboardVisible } from '../../lib/keyboard/useIsKeyboardVisible';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import { TierLock } from '../billing/TierLock';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { NeedsConnectionNotice } from './AiNotices';
import { AnswerCard } from './AnswerCard';
import { DictationFeedback } from './DictationFeedback';
import { HoldToAskButton } from './HoldToAskButton';
import { QuestionForm } from './QuestionForm';

export function AskAboutTrailRow({ trail }: { trail: Trail }): ReactElement {
  const services = useServices();
  const isUnlocked = useHasFeature('companion');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="sparkles-outline"
        title="Ask about this trail"
        subtitle="Answers from its data and recent reports"
        accessory={isUnlocked ? undefined : <TierLock feature="companion" />}
        onPress={() => openPaidFeature(services, 'companion', () => setIsOpen(true))}
      />
      {isOpen && <AskSheet trail={trail} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function AskSheet({ trail, onClose }: { trail: Trail; onClose: () => void }): ReactElement {
  const services = useServices();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The hiker may be far from the trail, so the context is the trail's, not their position's.
  const { mutation, askQuestion } = useAsk({ trailId: trail.id, position: null });
  const dictation = useDictation(askQuestion);

  function handleQuestion(question: string): void {
    dictation.resetStatus();
    askQuestion(question);
  }

  function handleClose(): void {
    if (mutation.isSuccess) stopSpeech(services);
    onClose();
  }

  return (
    <Sheet
      overline={trail.name}
      title="Ask about this trail"
      onClose={handleClose}
      footer={
        isKeyboardVisible ? undefined : (
          <HoldToAskButton dictation={dictation} onHoldStart={mutation.reset} />
        )
      }
    >
      {!isOnline && <NeedsConnectionNotice />}
      <DictationFeedback dictation={dictation} />
      <AnswerCard mutation={mutation} onRetry={handleQuestion} />
      <QuestionForm topic="trail" onAsk={handleQuestion} />
    </Sheet>
  );
}
