import type { PaidFeature } from '@lodgepole/core/tiers/features';
import type { ReactElement } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import { useServices } from '../../lib/services';
import { TierLock } from '../billing/TierLock';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';

interface LayerRowProps {
  feature: PaidFeature;
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  /** Also called with true after a purchase, when the row is no longer mounted. */
  onChange: (isOn: boolean) => void;
  /** Must close the sheet, which would cover the Paywall. */
  onOpenPaywall: () => void;
}

/** A map layer's switch, or a lock that opens the Paywall. */
export function LayerRow({
  feature,
  isOn,
  onChange,
  onOpenPaywall,
  ...row
}: LayerRowProps): ReactElement {
  const services = useServices();
  const isUnlocked = useHasFeature(feature);

  function openPaywall(): void {
    onOpenPaywall();
    openPaidFeature(services, feature, () => onChange(true));
  }

  if (!isUnlocked) {
    return (
      <ListRow
        {...row}
        tone="neutral"
        accessory={<TierLock feature={feature} />}
        onPress={openPaywall}
      />
    );
  }
  return (
    <ListRow
      {...row}
      tone={isOn ? 'accent' : 'neutral'}
      control={<Toggle accessibilityLabel={row.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
