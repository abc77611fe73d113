import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SimulatedHiker } from '../../fakes/hiker';
import type { FakeServices } from '../../fakes/services';
import { Checkbox, PanelSection } from './controls';

const LOW_BATTERY_LEVEL = 0.08;

interface PhoneSectionProps {
  services: FakeServices;
  hiker: SimulatedHiker;
}

export function PhoneSection({ services, hiker }: PhoneSectionProps): ReactElement {
  const { network, location, battery, system } = services;
  const { isOnline } = useStore(network.store);
  const isLocationEnabled = useStore(location.store, (state) => state.isEnabled);
  const isLocationPrecise = useStore(location.store, (state) => state.isPrecise);
  const hasGpsSignal = useStore(hiker.store, (state) => state.hasGpsSignal);
  const { level } = useStore(battery.store);

  const changeLocationSetting: typeof location.setStatus = (status) => {
    location.setStatus(status);
    system.enterForeground();
  };

  return (
    <PanelSection title="Phone">
      <Checkbox
        label="Offline"
        isChecked={!isOnline}
        onChange={(isOffline) => network.setOnline(!isOffline)}
      />
      <Checkbox
        label="No GPS signal"
        isChecked={!hasGpsSignal}
        onChange={(isLost) => hiker.store.setState({ hasGpsSignal: !isLost })}
      />
      <Checkbox
        label="Location services off"
        isChecked={!isLocationEnabled}
        onChange={(isOff) => changeLocationSetting({ isEnabled: !isOff })}
      />
      <Checkbox
        label="Approximate location"
        isChecked={!isLocationPrecise}
        onChange={(isApproximate) => changeLocationSetting({ isPrecise: !isApproximate })}
      />
      <Checkbox
        label="Low battery"
        isChecked={level === LOW_BATTERY_LEVEL}
        onChange={(isLow) =>
          battery.setStatus(isLow ? { level: LOW_BATTERY_LEVEL } : battery.store.getInitialState())
        }
      />
    </PanelSection>
  );
}
