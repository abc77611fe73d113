import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import type { Fix } from '@lodgepole/core/track/fix';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';

import type { Services } from '../services';
import { showToast } from '../toast/toastStore';
import { selectContacts } from './contacts';
import type { ShareOptions } from './shareActions';
import { getActiveShare, getShareStore, updateActiveShare } from './shareStore';

// Bodies are ASCII: one curly quote would more than double the number of SMS segments.

/** With its date, because a text can wait for hours before it is delivered. */
function formatTime(timeMs: number): string {
  return format(timeMs, "p 'on' MMM d");
}

function describeFix(fix: Fix | null): string {
  if (!fix) return 'My phone has no location yet.';
  return `My location at ${formatTime(fix.timeMs)}: ${formatCoordinates(fix)}`;
}

function describeReturn(expectedReturnAtMs: number | null): string | null {
  return expectedReturnAtMs === null
    ? null
    : `I plan to be back by ${formatTime(expectedReturnAtMs)}.`;
}

/** Opens the composer, or copies the text where there is none. False if nothing was sent. */
async function textContacts(
  services: Services,
  contactIds: string[],
  lines: (string | null)[],
): Promise<boolean> {
  const contacts = selectContacts(getShareStore(services).getState().contacts, contactIds);
  const body = compact(lines).join('\n');
  try {
    const { isCanceled } = await services.sms.composeMessage({
      phones: contacts.map(({ phone }) => phone),
      body,
    });
    return !isCanceled;
  } catch (error) {
    console.warn('SMS composer failed', error);
    await services.system.copyText(body);
    showToast(
      services,
      'Couldn’t open a text. The message is copied, to paste in any app.',
      'error',
    );
    return false;
  }
}

export async function textShareLink(services: Services): Promise<void> {
  const share = getActiveShare(services);
  if (!share) return;
  const isSent = await textContacts(services, share.contactIds, [
    "I'm going hiking.",
    describeReturn(share.expectedReturnAtMs),
    `Follow my location: ${share.link}`,
  ]);
  if (isSent) updateActiveShare(services, share.id, { isLinkSent: true });
}

export async function copyShareLink(services: Services): Promise<void> {
  const share = getActiveShare(services);
  if (!share) return;
  await services.system.copyText(share.link);
  updateActiveShare(services, share.id, { isLinkSent: true });
  showToast(services, 'Link copied');
}

/** `link` is null for a share that has ended. */
export async function textSos(
  services: Services,
  { contactIds, link }: { contactIds: string[]; link: string | null },
  fix: Fix | null,
): Promise<void> {
  await textContacts(services, contactIds, [
    'SOS. I need help.',
    describeFix(fix),
    link,
    SOS_DISCLAIMER,
  ]);
}

/** For a hiker who has too little signal to start a share. */
export async function textCoordinates(
  services: Services,
  options: ShareOptions,
  fix: Fix | null,
): Promise<void> {
  await textContacts(services, options.contactIds, [
    "I'm going hiking.",
    describeReturn(options.expectedReturnAtMs),
    describeFix(fix),
  ]);
}
