import { tierSchema } from '@lodgepole/core/tiers/features';
import { TIER_NAMES } from '@lodgepole/mobile/lib/billing/plans';
import { useTier } from '@lodgepole/mobile/lib/billing/useTier';
import { useIsOnline } from '@lodgepole/mobile/lib/network/connectivityStore';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeBilling } from '../../fakes/billing';
import { PanelSection, Select } from './controls';

const TIER_OPTIONS = tierSchema.options.map((value) => ({ value, label: TIER_NAMES[value] }));

const OUTCOME_OPTIONS = [
  { value: 'success', label: 'Succeeds' },
  { value: 'refusal', label: 'Is refused' },
  { value: 'timeout', label: 'Times out' },
] as const;

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const tier = useTier();
  const isOnline = useIsOnline();
  const { outcome } = useStore(billing.store);
  return (
    <PanelSection title="Billing">
      {isOnline ? (
        <Select
          label="Tier"
          options={TIER_OPTIONS}
          value={tier}
          onChange={(value) => void billing.setTier(value)}
        />
      ) : (
        <p>Go online to change the tier.</p>
      )}
      <Select
        label="A purchase"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => billing.store.setState({ outcome: value })}
      />
    </PanelSection>
  );
}
