import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SimulatedHiker } from '../../fakes/hiker';
import type { FakeServices } from '../../fakes/services';
import { Checkbox, PanelSection, Select } from './controls';

const LOW_BATTERY_LEVEL = 0.08;

const CAPACITY_OPTIONS = [
  { value: 32e9, label: '32 GB' },
  { value: 220e6, label: '220 MB' },
  { value: 150e6, label: '150 MB' },
  { value: 0, label: 'None' },
];

interface PhoneSectionProps {
  services: FakeServices;
  hiker: SimulatedHiker;
}

export function PhoneSection({ services, hiker }: PhoneSectionProps): ReactElement {
  const { network, location, battery, files, system } = services;
  const { isOnline } = useStore(network.store);
  const isLocationEnabled = useStore(location.store, (state) => state.isEnabled);
  const isLocationPrecise = useStore(location.store, (state) => state.isPrecise);
  const hasGpsSignal = useStore(hiker.store, (state) => state.hasGpsSignal);
  const { level } = useStore(battery.store);
  const { capacityBytes } = useStore(files.store);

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
      <Select
        label="Free space"
        options={CAPACITY_OPTIONS}
        value={capacityBytes}
        onChange={(value) => files.store.setState({ capacityBytes: value })}
      />
    </PanelSection>
  );
}
