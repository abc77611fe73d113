import type { TrailDetail } from '@lodgepole/core/api/trails';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsRecording } from '../../lib/recording/recordingStore';
import { useStartHike } from '../../lib/recording/useStartHike';
import { Button } from '../ui/Button';

/** During a recording, it makes the hike in progress follow `trail`. */
export function StartHikeButton({ trail }: { trail: TrailDetail }): ReactElement {
  const startHike = useStartHike();
  const isRecording = useIsRecording();
  const { id: trailId, name, elevationProfile, routeType } = trail;
  return (
    <Button
      label={isRecording ? 'Follow this trail' : 'Start hike here'}
      icon={isRecording ? 'navigate' : 'play'}
      onPress={() =>
        startHike({
          name,
          trailId,
          positions: getHikePositions(trail),
          elevationProfile,
          routeType,
        })
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 2 } });
