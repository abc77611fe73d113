import { formatCount } from '@lodgepole/core/units/quantity';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../../fakes/services';
import { PanelSection } from './controls';

/** What the app handed to the phone, which a browser has no place to show. */
export function OutputSection({ services }: { services: FakeServices }): ReactElement {
  const { health, notifications } = services;
  const { delivered } = useStore(notifications.store);
  const { isAlarmPlaying } = useStore(services.audio.store);
  const { clipboardText, openedUrls } = useStore(services.system.store);
  const { workouts } = useStore(health.store);
  return (
    <PanelSection title="Outside the app">
      {isAlarmPlaying && <p role="alert">The alarm is sounding.</p>}
      {delivered.length === 0 && <p>No notifications.</p>}
      {delivered.map(({ id, kind, title, body }) => (
        <article key={id}>
          <strong>{title}</strong>
          <p>{body}</p>
          <div className="buttons">
            <button onClick={() => notifications.tapNotification(id)}>Open</button>
            {kind === 'alarm' && (
              <button onClick={() => notifications.tapNotification(id, 'confirm')}>
                Answer OK
              </button>
            )}
            <button onClick={() => notifications.dismissNotification(id)}>Dismiss</button>
          </div>
        </article>
      ))}
      {workouts.length > 0 && (
        <p>
          {health.storeName}: {formatCount(workouts.length, 'workout')}
        </p>
      )}
      {clipboardText !== null && <p>Clipboard: {clipboardText}</p>}
      {openedUrls.length > 0 && <p>Opened: {openedUrls.at(-1)}</p>}
    </PanelSection>
  );
}
