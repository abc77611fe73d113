import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useCheckInPhase } from '../../lib/checkIn/checkInAlarm';
import { resumeHike } from '../../lib/recording/pause';
import { isHikeInProgress, useRecording } from '../../lib/recording/recordingStore';
import {
  findUnsavedHikeId,
  finishInterruptedHike,
  getRecoveryStore,
} from '../../lib/recording/recovery';
import { useFinishHike } from '../../lib/recording/useFinishHike';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DistanceFigure } from './DistanceFigure';
import { LiveMetrics } from './LiveMetrics';

/** After the app was killed, offers to resume the hike in progress, or reopens an unsaved summary. */
export function HikeRecovery(): ReactElement | null {
  const services = useServices();
  const [launchPathname] = useState(usePathname());
  const hike = useRecording((state) => state.hike);
  const interruptedHikeId = useStore(
    getRecoveryStore(services),
    (state) => state.interruptedHikeId,
  );
  const isCheckInDue = useCheckInPhase() !== 'waiting';

  useEffect(() => {
    if (isHikeInProgress(services)) return;
    const hikeId = findUnsavedHikeId(services);
    if (hikeId && launchPathname !== `/hikes/${hikeId}`) router.navigate(`/hikes/${hikeId}`);
  }, [services, launchPathname]);

  if (!hike || hike.id !== interruptedHikeId || isCheckInDue) return null;
  return <RecoverySheet hikeName={hike.name} />;
}

function RecoverySheet({ hikeName }: { hikeName: string }): ReactElement {
  const services = useServices();
  const { isFinishing, finishAndOpenSummary } = useFinishHike(finishInterruptedHike);

  /** The hike stays as it is: recording, or paused. */
  function closeSheet(): void {
    getRecoveryStore(services).setState({ interruptedHikeId: null });
  }

  function resumeRecording(): void {
    closeSheet();
    void resumeHike(services);
    router.navigate('/recorder');
  }

  return (
    <Sheet
      overline="Hike in progress"
      title={hikeName}
      onClose={closeSheet}
      footer={
        <>
          <Button label="Resume" icon="play" onPress={resumeRecording} />
          <Button
            label="Finish"
            icon="flag-outline"
            variant="secondary"
            isPending={isFinishing}
            onPress={finishAndOpenSummary}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Lodgepole was closed during your hike. Everything it recorded is still here.
      </Text>
      <Card>
        <DistanceFigure />
        <LiveMetrics />
      </Card>
    </Sheet>
  );
}
