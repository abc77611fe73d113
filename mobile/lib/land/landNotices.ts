import { PROHIBITED_ACCESSES, type ProhibitedAccess } from '@lodgepole/core/land/access';
import { describeEntryWarning, type EntryWarning } from '@lodgepole/core/land/entryWarning';

import { dismissNotice, showNotice } from '../notifications/notices';
import type { Services } from '../services';
import { getSettingsStore } from '../settings/settingsStore';
import type { OutageReason } from './warningAvailability';

export const OUTAGE_TITLE = 'Private land warnings are off';

const OUTAGE_NOTICE_ID = 'landWarningOutage';

const OUTAGE_CAUSES: Record<OutageReason, string> = {
  tierLapsed: 'Your Pro plan has ended or couldn’t be confirmed.',
  notLoaded: 'Land here can’t load without a signal or a saved region.',
  noData: 'We have no ownership records where you are.',
};

function getEntryNoticeId(access: ProhibitedAccess): string {
  return `${access}Land`;
}

export async function notifyEntry(services: Services, warning: EntryWarning): Promise<void> {
  const settingsStore = getSettingsStore(services);
  await settingsStore.hydration;
  const { headline, detail } = describeEntryWarning(warning, settingsStore.getState().units);
  await showNotice(services, {
    id: getEntryNoticeId(warning.access),
    title: headline,
    body: detail,
  });
}

export function notifyOutage(services: Services, reason: OutageReason): Promise<void> {
  const body = `${OUTAGE_CAUSES[reason]} Watch for signs and fences.`;
  return showNotice(services, { id: OUTAGE_NOTICE_ID, title: OUTAGE_TITLE, body });
}

export function dismissOutageNotice(services: Services): Promise<void> {
  return dismissNotice(services, OUTAGE_NOTICE_ID);
}

export async function dismissLandNotices(services: Services): Promise<void> {
  const ids = [OUTAGE_NOTICE_ID, ...PROHIBITED_ACCESSES.map(getEntryNoticeId)];
  await Promise.all(ids.map((id) => dismissNotice(services, id)));
}
