import { getPineViewBox, PINE_PATH } from '@lodgepole/core/design/brandMark';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import type { VNode } from 'preact';

import type { Headline } from '../headline';

interface StatusHeaderProps {
  headline: Headline;
  notes: string[];
  mentionsSos: boolean;
}

export function StatusHeader({ headline, notes, mentionsSos }: StatusHeaderProps): VNode {
  return (
    <header class="status">
      <div class="brand">
        <svg viewBox={getPineViewBox(0.7)} aria-hidden="true">
          <path d={PINE_PATH} />
        </svg>
        Lodgepole
        <span class="badge">{headline.label}</span>
      </div>
      <div class="status-text" aria-live={headline.tone === 'sos' ? 'assertive' : 'polite'}>
        <h1>{headline.title}</h1>
        <p>{headline.message}</p>
        {notes.map((note) => (
          <p key={note} class="note">
            {note}
          </p>
        ))}
        {mentionsSos && <p class="disclaimer">{SOS_DISCLAIMER}</p>}
      </div>
    </header>
  );
}
