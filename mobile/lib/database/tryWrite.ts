import type { Services } from '../services';
import { showToast } from '../toast/toastStore';

/** Runs a write that the hiker asked for. If it throws, shows `failureMessage` and returns false. */
export function tryWrite(services: Services, failureMessage: string, write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    console.warn('Database write failed', error);
    showToast(services, `${failureMessage} Your phone may be out of storage.`, 'error');
    return false;
  }
}
