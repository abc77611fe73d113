import { SPACING } from '@lodgepole/core/design/layout';
import type { Course } from '@lodgepole/core/following/course';
import { toProfileDistanceM } from '@lodgepole/core/following/remaining';
import { buildLiveProfile } from '@lodgepole/core/track/liveDrawing';
import { toDistanceQuantity } from '@lodgepole/core/units/length';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectFollowedCourse } from '../../lib/recording/following';
import { useLiveTrack } from '../../lib/recording/liveTrack';
import { useRecording } from '../../lib/recording/recordingStore';
import { useUnits } from '../../lib/settings/settingsStore';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { Text } from '../ui/Text';

const DISTANCE_DIGIT_COUNT = 2;

/** The distance walked, beside the profile of the followed course, or else of the track so far. */
export function DistanceFigure(): ReactElement {
  const distanceM = useLiveTrack(({ filter }) => filter.distanceM);
  const course = useRecording(selectFollowedCourse);
  const { value, unit } = toDistanceQuantity(distanceM, useUnits(), DISTANCE_DIGIT_COUNT);
  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={`Distance: ${value} ${unit}`} style={styles.figure}>
        <Text variant="display" isTabular>
          {value}
        </Text>
        <Text variant="cardTitle" color="textSecondary">
          {unit}
        </Text>
      </View>
      <View style={styles.profile}>
        {course && course.elevationProfile.length > 0 ? (
          <CourseProfile course={course} />
        ) : (
          <TrackProfile />
        )}
      </View>
    </View>
  );
}

function CourseProfile({ course }: { course: Course }): ReactElement {
  const alongM = useRecording(({ following }) => following.position?.alongM);
  return (
    <ElevationProfile
      variant="compact"
      profile={course.elevationProfile}
      markerDistanceM={alongM === undefined ? undefined : toProfileDistanceM(course, alongM)}
    />
  );
}

function TrackProfile(): ReactElement {
  const blocks = useLiveTrack((track) => track.blocks);
  const profile = useMemo(() => buildLiveProfile(blocks), [blocks]);
  return <ElevationProfile variant="compact" profile={profile} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  // The padding keeps the marker, which overhangs the curve, inside the scroll view.
  profile: { flex: 1, paddingRight: SPACING.sm },
});
