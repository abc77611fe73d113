import type { VNode } from 'preact';
import { useLayoutEffect } from 'preact/hooks';

import { buildFaviconUrl } from '../favicon';
import { getHeadline, isUrgent, listNotes } from '../headline';
import type { Snapshot } from '../polling';
import { HikeFacts } from './HikeFacts';
import { MapPane } from './MapPane';
import { NextSteps } from './NextSteps';
import { PositionCard } from './PositionCard';
import { SoundSwitch } from './SoundSwitch';
import { StatusHeader } from './StatusHeader';

export function WatcherPage({ snapshot }: { snapshot: Snapshot }): VNode {
  const { share } = snapshot;
  const nowMs = Date.now() + snapshot.clockOffsetMs;
  const headline = getHeadline(snapshot, nowMs);
  const needsAction = isUrgent(share);

  // A layout effect does not wait for a frame, which a hidden tab never draws.
  useLayoutEffect(() => {
    document.title = `${headline.title} · Lodgepole`;
    document.querySelector('link[rel=icon]')?.setAttribute('href', buildFaviconUrl(needsAction));
  }, [headline.title, needsAction]);

  return (
    <main class={share ? 'page' : 'message-page'} data-tone={headline.tone}>
      <StatusHeader
        headline={headline}
        notes={listNotes(snapshot, nowMs)}
        mentionsSos={Boolean(share?.sos)}
      />
      {share && (
        <>
          <MapPane share={share} />
          <div class="details">
            <PositionCard share={share} nowMs={nowMs} />
            {needsAction && <NextSteps isSos={share.phase === 'sos'} />}
            <HikeFacts share={share} nowMs={nowMs} />
            {!share.end && <SoundSwitch isSos={share.phase === 'sos'} />}
            <p class="footnote">
              Times are in your time zone. Anyone with this link can see this page. Locations can be
              late or wrong.
            </p>
          </div>
        </>
      )}
    </main>
  );
}
