import { router, usePathname } from 'expo-router';
import { useState } from 'react';

import { type Services, useServices } from '../services';
import { showToast } from '../toast/toastStore';
import { getRecordingStore } from './recordingStore';

interface FinishControl {
  isFinishing: boolean;
  finishAndOpenSummary: () => void;
}

/** Runs `finishHike`, and then opens the hike's summary in place of the Recorder. */
export function useFinishHike(finishHike: (services: Services) => Promise<void>): FinishControl {
  const services = useServices();
  const isOnRecorder = usePathname() === '/recorder';
  const [isFinishing, setIsFinishing] = useState(false);

  async function finishAndOpenSummary(): Promise<void> {
    const { hike } = getRecordingStore(services).getState();
    if (!hike || isFinishing) return;
    setIsFinishing(true);
    try {
      await finishHike(services);
    } catch (error) {
      console.warn(`Finish of hike ${hike.id} failed`, error);
      showToast(services, 'Couldn’t finish your hike. Free up storage and try again.', 'error');
      setIsFinishing(false);
      return;
    }
    services.haptics.playEffect('impact');
    if (isOnRecorder) router.replace(`/hikes/${hike.id}`);
    else router.push(`/hikes/${hike.id}`);
  }

  return { isFinishing, finishAndOpenSummary: () => void finishAndOpenSummary() };
}
