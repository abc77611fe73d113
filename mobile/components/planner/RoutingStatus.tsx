import type { RouteProblem, RouteResponse } from '@lodgepole/core/api/routing';
import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeProblem, getProblemStopIndex } from '../../lib/planner/problemText';
import type { Scrub } from '../../lib/planner/usePlannerOverlays';
import type { Routing } from '../../lib/planner/useRouting';
import { useUnits } from '../../lib/settings/settingsStore';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { RouteFigures } from '../routes/RouteFigures';
import { Notice } from '../ui/Notice';
import { NumberedList } from '../ui/NumberedList';
import { Skeleton } from '../ui/Skeleton';

/** The height of the figures and the profile. Every state takes it, so the map stays still. */
const MIN_HEIGHT = 128;

const HINTS = [
  'Tap where your hike begins.',
  'Add stops. We join them along trails.',
  'Tap a stop to move or remove it.',
];

interface RoutingStatusProps {
  routing: Routing;
  selectedStopIndex: number | undefined;
  onScrub: (scrub: Scrub) => void;
  onShowStop: (stopIndex: number) => void;
}

function RouteSummary({
  route,
  onScrub,
}: { route: RouteResponse } & Pick<RoutingStatusProps, 'onScrub'>): ReactElement {
  return (
    <>
      <RouteFigures distanceM={route.distanceM} gainM={route.gainM} />
      <ElevationProfile
        // A different route starts without a cursor.
        key={`${route.distanceM}:${route.gainM}`}
        variant="short"
        profile={route.elevationProfile}
        onScrub={(distanceM) => onScrub({ route, distanceM })}
      />
      {route.gainM === null && (
        <Notice
          tone="neutral"
          title="No elevations for this route"
          message="The time assumes level ground."
        />
      )}
    </>
  );
}

function ProblemNotice({
  problem,
  selectedStopIndex,
  onShowStop,
}: { problem: RouteProblem } & Pick<
  RoutingStatusProps,
  'selectedStopIndex' | 'onShowStop'
>): ReactElement {
  const units = useUnits();
  const stopIndex = getProblemStopIndex(problem);
  const action =
    stopIndex === null || stopIndex === selectedStopIndex
      ? undefined
      : { label: `Fix stop ${stopIndex + 1}`, onPress: () => onShowStop(stopIndex) };
  return <Notice tone="error" {...describeProblem(problem, units)} action={action} />;
}

/** The figures of the route, or the reason that there are none. */
export function RoutingStatus({
  routing,
  onScrub,
  ...noticeProps
}: RoutingStatusProps): ReactElement {
  const { status, result, retry } = routing;
  const problems = status === 'settled' ? result?.failure?.problems : undefined;
  return (
    <View aria-busy={status === 'pending'} style={styles.status}>
      {status === 'idle' && <NumberedList items={HINTS} />}
      {status === 'offline' && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="Planning needs a connection"
          message="Your stops are kept, and we’ll join them when you’re back online. Saved routes still work."
        />
      )}
      {status === 'error' && (
        <Notice
          tone="error"
          title="Couldn’t plan the route"
          message="Your stops are kept."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {status === 'pending' && !result?.route && (
        <>
          <Skeleton height={44} />
          <Skeleton height={64} />
        </>
      )}
      {result?.route && <RouteSummary route={result.route} onScrub={onScrub} />}
      {problems?.map((problem) => (
        <ProblemNotice key={JSON.stringify(problem)} problem={problem} {...noticeProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: MIN_HEIGHT, justifyContent: 'center', gap: SPACING.sm },
});
