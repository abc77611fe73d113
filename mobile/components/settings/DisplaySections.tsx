import type { ReactElement } from 'react';

import { useSetting } from '../../lib/settings/settingsStore';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Miles, feet' },
  { value: 'metric', label: 'Kilometers, meters' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function UnitsSection(): ReactElement {
  const [units, setUnits] = useSetting('units');
  return (
    <Section title="Units">
      <SegmentedControl
        accessibilityLabel="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={setUnits}
      />
    </Section>
  );
}

export function AppearanceSection(): ReactElement {
  const [appearance, setAppearance] = useSetting('appearance');
  return (
    <Section title="Appearance">
      <SegmentedControl
        accessibilityLabel="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
}
