import { requestApi } from '@lodgepole/mobile/lib/api/apiClient';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { FakeServices } from '../../fakes/services';
import { DEFAULT_STAND_IN_SETTINGS, type StandInSettings } from '../../server/ai/standInSettings';
import { Checkbox, PanelSection, Select } from './controls';

const OUTCOME_OPTIONS = [
  { value: 'answer', label: 'Answers' },
  { value: 'timeout', label: 'Times out' },
  { value: 'refusal', label: 'Refuses' },
] as const;

const IDENTIFICATION_OPTIONS = [
  { value: 'mushroom', label: 'A mushroom' },
  { value: 'plant', label: 'A plant' },
  { value: 'animal', label: 'An animal' },
  { value: 'bird', label: 'A bird' },
  { value: 'low_confidence', label: 'Something unclear' },
  { value: 'unknown', label: 'Nothing' },
] as const;

export function CompanionSection({ services }: { services: FakeServices }): ReactElement {
  const { compass, dictation, speech } = services;
  const { hasCompass, headingDeg } = useStore(compass.store);
  const { isSupported, transcript } = useStore(dictation.store);
  const { currentText } = useStore(speech.store);
  const [settings, setSettings] = useState(DEFAULT_STAND_IN_SETTINGS);

  function updateStandIn(change: Partial<StandInSettings>): void {
    const body = { ...settings, ...change };
    requestApi(services, { method: 'PUT', path: '/dev/ai', body, responseSchema: z.unknown() })
      .then(() => setSettings(body))
      .catch((error: unknown) => console.warn('PUT /dev/ai failed', error));
  }

  return (
    <PanelSection title="Companion">
      <Select
        label="The model"
        options={OUTCOME_OPTIONS}
        value={settings.outcome}
        onChange={(outcome) => updateStandIn({ outcome })}
      />
      <Select
        label="A photo shows"
        options={IDENTIFICATION_OPTIONS}
        value={settings.identification}
        onChange={(identification) => updateStandIn({ identification })}
      />
      <Checkbox
        label="Recognizes speech"
        isChecked={isSupported}
        onChange={(isChecked) => dictation.store.setState({ isSupported: isChecked })}
      />
      <label className="row">
        You say
        <input
          value={transcript}
          onChange={({ target }) => dictation.store.setState({ transcript: target.value })}
        />
      </label>
      <Checkbox
        label="Has a compass"
        isChecked={hasCompass}
        onChange={(isChecked) => compass.store.setState({ hasCompass: isChecked })}
      />
      <label className="row">
        Heading {headingDeg}°
        <input
          type="range"
          max={359}
          value={headingDeg}
          onChange={({ target }) => compass.store.setState({ headingDeg: target.valueAsNumber })}
        />
      </label>
      {currentText !== null && <p>Speaking: {currentText}</p>}
    </PanelSection>
  );
}
