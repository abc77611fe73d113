import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@lodgepole/core/units/time';
import { useNowMs } from '@lodgepole/mobile/lib/clock/useNowMs';
import type { ReactElement } from 'react';

import type { FakeServices } from '../../fakes/services';
import { PanelSection } from './controls';

const CLOCK_STEPS = [
  { label: '+1 min', durationMs: MS_PER_MINUTE },
  { label: '+10 min', durationMs: 10 * MS_PER_MINUTE },
  { label: '+1 h', durationMs: MS_PER_HOUR },
  { label: '+8 days', durationMs: 8 * MS_PER_DAY },
];

export function ClockSection({ services }: { services: FakeServices }): ReactElement {
  const nowMs = useNowMs(MS_PER_SECOND);
  return (
    <PanelSection title="Clock">
      <p>{new Date(nowMs).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'medium' })}</p>
      <div className="buttons">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => services.clock.advanceTime(durationMs)}>
            {label}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
