import { capitalize } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { COMPOSER_OUTCOMES, type FakeSms } from '../../fakes/sms';
import { PanelSection, Select } from './controls';

const OUTCOME_OPTIONS = COMPOSER_OUTCOMES.map((value) => ({ value, label: capitalize(value) }));

function renderLine(line: string, index: number): ReactNode {
  const [text, url] = line.split(/(https?:\S+)/);
  return (
    <p key={index}>
      {text}
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      )}
    </p>
  );
}

/** The last text as a contact receives it. Its link opens the watcher page. */
export function SmsSection({ sms }: { sms: FakeSms }): ReactElement {
  const { outcome, sentMessages } = useStore(sms.store);
  const message = sentMessages.at(-1);
  return (
    <PanelSection title="Text messages">
      <Select
        label="Next text is"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => sms.store.setState({ outcome: value })}
      />
      {message ? (
        <article>
          <strong>To {message.phones.join(', ') || 'a recipient of your choice'}</strong>
          {message.body.split('\n').map(renderLine)}
        </article>
      ) : (
        <p>No texts. Start a live share on the Safety tab.</p>
      )}
    </PanelSection>
  );
}
