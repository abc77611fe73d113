import { tryWrite } from '../database/tryWrite';
import { syncHikeToHealth } from '../health/healthSync';
import type { Services } from '../services';
import { getSettingsStore } from '../settings/settingsStore';
import { showToast } from '../toast/toastStore';
import type { Hike } from './hike';
import { invalidateHikeList, invalidateHikes } from './hikeQueries';
import { deleteHikeRow, markHikeSaved, updateHikeName } from './hikeRepository';

/** Saves on the phone first, so that no answer of the health store can lose the hike. */
export async function saveHike(services: Services, hikeId: string, name: string): Promise<void> {
  const isSaved = tryWrite(services, 'Couldn’t save this hike.', () =>
    markHikeSaved(services, hikeId, name),
  );
  if (!isSaved) return;
  services.haptics.playEffect('success');
  showToast(services, 'Hike saved');
  void invalidateHikes(services);
  const { isHealthSyncEnabled } = getSettingsStore(services).getState();
  if (isHealthSyncEnabled) await syncHikeToHealth(services, hikeId);
}

export function renameHike(services: Services, hikeId: string, name: string): void {
  tryWrite(services, 'Couldn’t save the name.', () => updateHikeName(services, hikeId, name));
  void invalidateHikeList(services);
}

/** Returns false if the hike could not be deleted. */
export function deleteHike(services: Services, { id, state }: Hike): boolean {
  return tryWrite(services, 'Couldn’t delete this hike.', () => {
    deleteHikeRow(services, id);
    showToast(services, state === 'saved' ? 'Hike deleted' : 'Hike discarded');
    void invalidateHikeList(services);
  });
}
