import type { Services } from '../services';
import { getSettingsStore } from './settingsStore';

/** Passes the appearance setting to the OS, now and on each change. */
export function startAppearanceSync(services: Services): void {
  const store = getSettingsStore(services);
  services.system.setAppearance(store.getState().appearance);
  store.subscribe(({ appearance }, previous) => {
    if (appearance !== previous.appearance) services.system.setAppearance(appearance);
  });
}
