import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import {
  startNarration,
  stopNarration,
  useIsNarrationFailing,
} from '../../lib/companion/narration';
import { getNarrationStore } from '../../lib/companion/narrationStore';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { ensurePermission } from '../../lib/permissions/ensurePermission';
import { usePermission } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';
import { PermissionDeniedNotice } from './AiNotices';
import { TranscriptItem, TranscriptSheet } from './TranscriptSheet';

/** `isCollapsed` hides the latest narration, to leave room for a result below the card. */
export function NarrationCard({ isCollapsed }: { isCollapsed: boolean }): ReactElement {
  const services = useServices();
  const { location } = services;
  const isOnline = useIsOnline();
  const { endsAtMs, transcript } = useStore(getNarrationStore(services));
  const isFailing = useIsNarrationFailing();
  const permissionState = usePermission(location.foregroundPermission).state;
  const [wasRefused, setWasRefused] = useState(false);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const isOn = endsAtMs !== null;
  const [latestEntry] = transcript;

  async function toggleNarration(shouldNarrate: boolean): Promise<void> {
    if (!shouldNarrate) return stopNarration(services);
    const isGranted = (await ensurePermission(location.foregroundPermission)) === 'granted';
    setWasRefused(!isGranted);
    if (isGranted) await startNarration(services);
  }

  function describeStatus(): string {
    if (!isOn) return 'Geology, ecology and history';
    if (!isOnline) return 'Paused without a signal';
    return isFailing ? 'Unavailable. Trying again soon' : 'Speaks as you walk';
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="headset-outline"
          title="Narration"
          subtitle={describeStatus()}
          control={
            <Toggle
              accessibilityLabel="Narration"
              isOn={isOn}
              isDisabled={!isOnline && !isOn}
              onChange={(shouldNarrate) => void toggleNarration(shouldNarrate)}
            />
          }
        />
        {latestEntry && isOn && !isCollapsed && <TranscriptItem entry={latestEntry} />}
        {latestEntry && (
          <ListRow
            icon="document-text-outline"
            tone="neutral"
            title={`Transcript (${transcript.length})`}
            onPress={() => setIsTranscriptOpen(true)}
          />
        )}
      </ListGroup>
      {(isOn || wasRefused) && permissionState !== null && permissionState !== 'granted' && (
        <PermissionDeniedNotice
          icon="location"
          title="Location access is off"
          message="Narration needs it to know what’s near you."
        />
      )}
      {isTranscriptOpen && (
        <TranscriptSheet transcript={transcript} onClose={() => setIsTranscriptOpen(false)} />
      )}
    </>
  );
}
