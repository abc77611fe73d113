import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '../ui/Button';
import { ArtCallout } from './ArtCallout';
import { OnboardingFooter } from './OnboardingFooter';
import { OnboardingPage, type OnboardingPageProps } from './OnboardingPage';
import { PageIndicator } from './PageIndicator';

const CARDS: OnboardingPageProps[] = [
  {
    art: 'trail',
    overline: 'Lodgepole',
    title: 'Know the trail.\nKnow the land.',
    message: 'Topo maps that work without a signal.\nNo account, no ads.',
  },
  {
    art: 'track',
    overline: 'Free on every hike',
    title: 'Record the hike.\nWe’ll check in.',
    message: 'Track your route, steps and climb. Stop for too long, and we ask if you’re OK.',
    callout: (
      <ArtCallout
        icon="timer-outline"
        tone="accent"
        title="Safety check-in"
        message="You haven’t moved in 20 minutes"
      />
    ),
  },
  {
    art: 'land',
    overline: 'With Lodgepole Pro',
    title: 'See whose land\nyou’re walking on.',
    message: 'Tell public land from private, and get a heads-up before you cross.',
    callout: (
      <ArtCallout
        icon="warning-outline"
        tone="warning"
        title="Private land ahead"
        message="You’re leaving the national forest"
      />
    ),
  },
];

export function IntroScreen(): ReactElement {
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPageIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, CARDS.length - 1));
  }

  function showNextPage(): void {
    if (pageIndex === CARDS.length - 1) router.navigate('/onboarding/disclaimer');
    else pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <>
      <ScrollView
        ref={pagerRef}
        testID="intro-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {CARDS.map((card) => (
          <View key={card.art} style={{ width, height: '100%' }}>
            <OnboardingPage {...card} />
          </View>
        ))}
      </ScrollView>
      <OnboardingFooter>
        <PageIndicator pageIndex={pageIndex} pageCount={CARDS.length} />
        <Button label="Continue" onPress={showNextPage} />
      </OnboardingFooter>
    </>
  );
}
