import { SPACING } from '@lodgepole/core/design/layout';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useHasFeature } from '../../lib/billing/useTier';
import { identifyPhoto, useHasIdentifications } from '../../lib/companion/identifications';
import { getNarrationStore } from '../../lib/companion/narrationStore';
import { useAsk } from '../../lib/companion/useAsk';
import { useDictation } from '../../lib/companion/useDictation';
import { useIsKeyboardVisible } from '../../lib/keyboard/useIsKeyboardVisible';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { useIsOnline } from '../../lib/network/connectivityStore';
import type { PickedPhoto } from '../../lib/platform/camera';
import { useRecording } from '../../lib/recording/recordingStore';
import { useServices } from '../../lib/services';
import { TabHeader } from '../navigation/TabHeader';
import { Screen, ScreenContent } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { NeedsConnectionNotice } from './AiNotices';
import { AnswerCard } from './AnswerCard';
import { CompanionToolbar } from './CompanionToolbar';
import { DictationFeedback } from './DictationFeedback';
import { FindsSection } from './FindsSection';
import { HoldToAskButton } from './HoldToAskButton';
import { IdentifyCard } from './IdentifyCard';
import { IntroCard } from './IntroCard';
import { LockedAiFeature } from './LockedAiFeature';
import { NarrationCard } from './NarrationCard';
import { PhotoButtons } from './PhotoButtons';
import { QuestionForm } from './QuestionForm';

export function CompanionScreen(): ReactElement {
  return <Screen>{useHasFeature('companion') ? <CompanionTools /> : <LockedCompanion />}</Screen>;
}

/** Finds stay available after the tier has lapsed. */
function LockedCompanion(): ReactElement {
  const hasFinds = useHasIdentifications();
  return (
    <ScreenContent>
      <TabHeader overline="Around you" title="Companion" />
      {hasFinds && <FindsSection />}
      <LockedAiFeature feature="companion" />
    </ScreenContent>
  );
}

function CompanionTools(): ReactElement {
  const services = useServices();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const position = useUserLocation();
  const course = useRecording((state) => state.course);
  const hasNarration = useStore(
    getNarrationStore(services),
    ({ endsAtMs, transcript }) => endsAtMs !== null && transcript.length > 0,
  );
  const scrollView = useRef<ScrollView>(null);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);

  const ask = useAsk({ trailId: course?.trailId ?? null, position });
  const dictation = useDictation(ask.askQuestion);
  const identify = useMutation({
    mutationFn: (photo: PickedPhoto) => identifyPhoto(services, photo, position),
  });
  const hasResult = !ask.mutation.isIdle || !identify.isIdle || dictation.status !== 'idle';

  /** One result shows at a time, at the top of the page. */
  function clearResult(): void {
    ask.mutation.reset();
    identify.reset();
    dictation.resetStatus();
    scrollView.current?.scrollTo({ y: 0 });
  }

  function handleQuestion(question: string): void {
    clearResult();
    ask.askQuestion(question);
  }

  function handlePhoto(photo: PickedPhoto): void {
    setIsChoosingPhoto(false);
    clearResult();
    identify.mutate(photo);
  }

  function handleDeletion(id: string): void {
    if (identify.data?.id === id) identify.reset();
  }

  return (
    <>
      <ScreenContent ref={scrollView}>
        <TabHeader overline={course?.name ?? 'Around you'} title="Companion" />
        {!isOnline && <NeedsConnectionNotice />}
        <NarrationCard isCollapsed={hasResult} />
        {!hasResult && !hasNarration && (
          <IntroCard
            title="Curious about something?"
            message="Ask out loud, identify a find from a photo, or name the peaks on the skyline."
          />
        )}
        {isOnline && <DictationFeedback dictation={dictation} />}
        <AnswerCard mutation={ask.mutation} onRetry={handleQuestion} />
        <IdentifyCard
          mutation={identify}
          onLayout={({ nativeEvent }) =>
            scrollView.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.sm })
          }
        />
        <QuestionForm topic={course?.trailId ? 'trail' : 'surroundings'} onAsk={handleQuestion} />
        <FindsSection onDelete={handleDeletion} />
      </ScreenContent>
      {!isKeyboardVisible && (
        <CompanionToolbar onIdentify={() => setIsChoosingPhoto(true)}>
          <HoldToAskButton dictation={dictation} onHoldStart={clearResult} />
        </CompanionToolbar>
      )}
      {isChoosingPhoto && (
        <Sheet
          overline="Identify"
          title="What did you find?"
          onClose={() => setIsChoosingPhoto(false)}
        >
          <Text variant="bodySmall" color="textSecondary">
            Fill the frame with one plant, mushroom, bird or animal. Zoom in rather than getting
            close to wildlife.
          </Text>
          <PhotoButtons onPhoto={handlePhoto} />
        </Sheet>
      )}
    </>
  );
}
