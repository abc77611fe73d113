import { SPACING } from '@lodgepole/core/design/layout';
import { hasFeature, isPaidFeature } from '@lodgepole/core/tiers/features';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { closePaywall } from '../../lib/billing/featureGate';
import { TIER_NAMES } from '../../lib/billing/plans';
import { useTier } from '../../lib/billing/useTier';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { PageHeader } from '../ui/PageHeader';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { PaywallOffer } from './PaywallOffer';

export function PaywallScreen(): ReactElement {
  const services = useServices();
  const parameters = useLocalSearchParams();
  const feature = isPaidFeature(parameters.feature) ? parameters.feature : null;
  const tier = useTier();
  const [initialTier] = useState(tier);
  const isUnlocked = feature
    ? hasFeature(tier, feature)
    : tier !== initialTier || tier === 'pro_ai';
  const handleClose = (): void => closePaywall(services, feature);

  if (tier === 'free' || !isUnlocked) {
    return <PaywallOffer key={tier} feature={feature} currentTier={tier} onClose={handleClose} />;
  }
  return (
    <PaywallLayout
      feature={feature}
      footer={<Button label="Continue" onPress={handleClose} style={styles.continueButton} />}
      onClose={handleClose}
    >
      <IconTile icon="checkmark" tone="success" shape="circle" />
      <PageHeader overline="Thank you" title={`You have Lodgepole ${TIER_NAMES[tier]}`} />
      <BenefitList tier={tier} />
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({ continueButton: { marginVertical: SPACING.sm } });
