import type { WatcherState } from '@lodgepole/core/api/watcher';
import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';

import type { ShareMap } from '../map/shareMap';
import { Icon } from './Icon';

/** The map's code is most of the page's weight, so it loads after the status is on the screen. */
export function MapPane({ share }: { share: WatcherState }): VNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<ShareMap | null>(null);
  const [creditLine, setCreditLine] = useState('');
  const [status, setStatus] = useState<'loading' | 'drawn' | 'failed'>('loading');

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    import('../map/shareMap')
      .then(({ createShareMap }) =>
        createShareMap({
          container,
          units: share.units,
          onDrawn: () => setStatus('drawn'),
          onCreditChange: setCreditLine,
        }),
      )
      .then(setMap)
      .catch((error: unknown) => {
        console.warn('The map failed to load', error);
        setStatus('failed');
      });
  }, [share.units]);

  // Each poll gives a new `share`, but most leave the map as it is.
  useEffect(() => map?.showShare(share), [map, share.mapRevision, share.latestFix?.t]);
  useEffect(() => () => map?.remove(), [map]);

  return (
    <section class="map-pane" aria-label="Map of the hike" aria-busy={status === 'loading'}>
      <div class="map" ref={containerRef} />
      {!map && status === 'loading' && <p class="map-message">Loading the map…</p>}
      {status === 'failed' && (
        <div class="map-message">
          <p>The map couldn’t load. The rest of this page still updates.</p>
          <button class="pill-button" onClick={() => location.reload()}>
            Try again
          </button>
        </div>
      )}
      {map && (
        <>
          <div class="map-controls">
            <button aria-label="Zoom in" onClick={() => map.changeZoom(1)}>
              <Icon name="add" />
            </button>
            <button aria-label="Zoom out" onClick={() => map.changeZoom(-1)}>
              <Icon name="remove" />
            </button>
            {share.latestFix && (
              <button aria-label="Center on the hiker" onClick={() => map.followHiker()}>
                <Icon name="locate" />
              </button>
            )}
          </div>
          <p class="map-credit">{creditLine}</p>
        </>
      )}
    </section>
  );
}
