import type { ReactElement } from 'react';

import { cancelWayBack, followWayBack } from '../../lib/recording/following';
import { useLiveTrack } from '../../lib/recording/liveTrack';
import { useRecording } from '../../lib/recording/recordingStore';
import { useServices } from '../../lib/services';
import { Chip } from '../ui/Chip';

/** Switches the guidance to the recorded track in reverse. It appears once there is a track. */
export function WayBackChip(): ReactElement | null {
  const services = useServices();
  const hasTrack = useLiveTrack(({ blocks }) => blocks.length > 0);
  const isFollowing = useRecording(({ wayBack }) => wayBack !== null);
  if (!hasTrack) return null;
  return (
    <Chip
      role="checkbox"
      label="Way back"
      icon="arrow-undo-outline"
      isSelected={isFollowing}
      onPress={() => (isFollowing ? cancelWayBack(services) : followWayBack(services))}
    />
  );
}
