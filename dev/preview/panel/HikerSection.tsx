import { latLonQuerySchema } from '@lodgepole/core/api/queryParameters';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import { SECONDS_PER_MINUTE } from '@lodgepole/core/units/time';
import { useRecording } from '@lodgepole/mobile/lib/recording/recordingStore';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../../fakes/services';
import type { Simulation } from '../simulation';
import { PanelSection, Select } from './controls';
import { useShownTrail } from './useShownTrail';

const SPEED_OPTIONS = [5, 30, 120].map((value) => ({ value, label: `${value}× real time` }));
const REST_DURATIONS_MIN = [2, 10, 20];

interface HikerSectionProps {
  services: FakeServices;
  simulation: Simulation;
}

export function HikerSection({ services, simulation }: HikerSectionProps): ReactElement {
  const { speedFactor } = useStore(simulation.store);
  return (
    <PanelSection title="Hiker">
      <PositionForm simulation={simulation} />
      <WalkButton services={services} simulation={simulation} />
      <Select
        label="Walking speed"
        options={SPEED_OPTIONS}
        value={speedFactor}
        onChange={(value) => simulation.store.setState({ speedFactor: value })}
      />
      <div className="row">
        <span>Stand still for</span>
        {REST_DURATIONS_MIN.map((durationMin) => (
          <button
            key={durationMin}
            aria-label={`Stand still for ${durationMin} min`}
            onClick={() => void simulation.standStill(durationMin * SECONDS_PER_MINUTE)}
          >
            {durationMin} min
          </button>
        ))}
      </div>
    </PanelSection>
  );
}

/** Walks what the Recorder follows, or else the trail that the app shows. */
function WalkButton({ services, simulation }: HikerSectionProps): ReactElement {
  const trail = useShownTrail(services);
  const course = useRecording((state) => state.wayBack ?? state.course);
  const { isWalking } = useStore(simulation.store);
  const name = (course ?? trail)?.name.replace(/^The /, 'the ');

  function startWalking(): void {
    if (course) void simulation.walkPath(course);
    else if (trail) void simulation.walkPath({ ...trail, positions: getHikePositions(trail) });
  }

  return isWalking ? (
    <button className="primary" onClick={() => void simulation.standStill(0)}>
      Stop walking
    </button>
  ) : (
    <button className="primary" disabled={!name} onClick={startWalking}>
      {name ? `Walk ${name}` : 'Open a trail in the app to walk it'}
    </button>
  );
}

function PositionForm({ simulation }: Pick<HikerSectionProps, 'simulation'>): ReactElement {
  const { lat, lon } = useStore(simulation.hiker.store, (state) => state.position);
  const [isInvalid, setIsInvalid] = useState(false);

  function submitPosition(form: FormData): void {
    const text = form.get('position');
    const [latText, lonText] =
      typeof text === 'string'
        ? text
            .replaceAll('−', '-')
            .trim()
            .split(/[,\s]+/)
        : [];
    const position = latLonQuerySchema.safeParse({ lat: latText, lon: lonText }).data;
    setIsInvalid(!position);
    if (position) void simulation.setPosition(position);
  }

  return (
    <>
      <form className="row" action={submitPosition}>
        <input
          name="position"
          aria-label="Position"
          placeholder={`${lat.toFixed(5)}, ${lon.toFixed(5)}`}
        />
        <button>Set position</button>
      </form>
      {isInvalid && <p role="alert">Enter a latitude and a longitude, such as 38.92, -120.07.</p>}
    </>
  );
}
