import {
  type CheckIn,
  COUNTDOWN_DURATION_MS,
  getCheckInDeadlines,
} from '@lodgepole/core/checkIn/checkIn';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import { getLastUsablePoint } from '@lodgepole/core/track/trackFilter';
import { formatAge, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { clamp } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { answerCheckIn } from '../../lib/checkIn/checkInTimer';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useLiveTrack } from '../../lib/recording/liveTrack';
import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { SosDisclaimer } from '../share/SosDisclaimer';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { CheckInOutcome } from './CheckInOutcome';
import { CountdownRing } from './CountdownRing';
import { NeedHelpButton } from './NeedHelpButton';

const TICK_INTERVAL_MS = 250;
const RING_HEIGHT_RATIO = 0.28;
/** Leaves room for the coordinates and the SOS button. */
const UNANSWERED_RING_HEIGHT_RATIO = 0.18;

export function CheckInPrompt({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const nowMs = useNowMs(TICK_INTERVAL_MS);
  const lastPoint = useLiveTrack(({ filter }) => getLastUsablePoint(filter));
  const { unansweredAtMs } = getCheckInDeadlines(checkIn);
  const remainingMs = clamp(unansweredAtMs - nowMs, 0, COUNTDOWN_DURATION_MS);
  const isUnanswered = remainingMs === 0;
  const hasRecentFix = lastPoint !== null && nowMs - lastPoint.timeMs < MS_PER_MINUTE;

  function getReason(): string {
    if (isUnanswered) return 'You missed your check-in.';
    return hasRecentFix
      ? `You haven’t moved for ${checkIn.intervalMin} minutes.`
      : `Your phone hasn’t seen you move for ${checkIn.intervalMin} minutes.`;
  }

  function answerPrompt(): void {
    services.haptics.playEffect('success');
    void answerCheckIn(services);
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <CompactTextScale>
          <View style={styles.group}>
            <Text variant="overline" color="onAccent" align="center">
              Safety check-in
            </Text>
            <Text variant="display" color="onAccent" align="center" role="heading">
              Are you OK?
            </Text>
            <Text color="onAccent" align="center">
              {getReason()}
            </Text>
          </View>
        </CompactTextScale>
        <CountdownRing
          size={Math.round(
            height * (isUnanswered ? UNANSWERED_RING_HEIGHT_RATIO : RING_HEIGHT_RATIO),
          )}
          remainingMs={remainingMs}
          durationMs={COUNTDOWN_DURATION_MS}
        />
        <View style={styles.group}>
          <CheckInOutcome isUnanswered={isUnanswered} />
          {isUnanswered && lastPoint && (
            <View>
              <Text variant="metric" color="onAccent" align="center" selectable>
                {formatCoordinates(lastPoint)}
              </Text>
              <Text variant="footnote" color="onAccent" align="center">
                Your location {formatAge(nowMs - lastPoint.timeMs)}
              </Text>
            </View>
          )}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Touchable onPress={answerPrompt} style={styles.button}>
          <Text variant="sheetTitle" color="alarm">
            {"I'm OK"}
          </Text>
        </Touchable>
        <CompactTextScale>
          <NeedHelpButton />
          <SosDisclaimer color="onAccent" />
        </CompactTextScale>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { backgroundColor: colors.alarm },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  group: { gap: SPACING.sm },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  button: {
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.onAccent,
  },
}));
