import { SPACING } from '@lodgepole/core/design/layout';
import {
  hasFeature,
  type PaidFeature,
  type PaidTier,
  type Tier,
  TIER_BY_FEATURE,
} from '@lodgepole/core/tiers/features';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { purchaseTier, restorePurchase } from '../../lib/billing/checkout';
import { PLANS, TIER_NAMES } from '../../lib/billing/plans';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PageHeader } from '../ui/PageHeader';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { BenefitList } from './BenefitList';
import { DEFAULT_HEADING, FAILURE_NOTICES, FEATURE_HEADINGS } from './paywallCopy';
import { PaywallLayout } from './PaywallLayout';
import { PlanOption } from './PlanOption';

/** On a shorter screen, a failure notice and the benefits together would hide the plans. */
const MIN_TALL_SCREEN_HEIGHT = 780;

interface PaywallOfferProps {
  feature: PaidFeature | null;
  currentTier: Tier;
  onClose: () => void;
}

function getSuggestedTier({ feature, currentTier }: PaywallOfferProps): PaidTier {
  if (currentTier !== 'free') return 'pro_ai';
  return feature ? TIER_BY_FEATURE[feature] : 'pro';
}

function getPlanNote(
  tier: PaidTier,
  { feature, currentTier }: PaywallOfferProps,
): string | undefined {
  if (tier === currentTier) return 'Your current plan';
  return feature && !hasFeature(tier, feature) ? 'Without AI features' : undefined;
}

export function PaywallOffer(props: PaywallOfferProps): ReactElement {
  const { feature, currentTier, onClose } = props;
  const services = useServices();
  const isScreenTall = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const [selectedTier, setSelectedTier] = useState(getSuggestedTier(props));
  const checkout = useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      action === 'purchase' ? purchaseTier(services, selectedTier) : restorePurchase(services),
    onSuccess: (outcome) =>
      services.haptics.playEffect(outcome === 'success' ? 'success' : 'warning'),
  });
  const pendingAction = checkout.isPending ? checkout.variables : null;
  const failure = checkout.data === 'success' ? undefined : checkout.data;

  function selectTier(tier: PaidTier): void {
    services.haptics.playEffect('selection');
    setSelectedTier(tier);
    checkout.reset();
  }

  const footer = (
    <>
      {failure ? (
        <Notice {...FAILURE_NOTICES[failure]} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          Maps, recording and check-in stay free.
        </Text>
      )}
      <View>
        <Button
          label={
            pendingAction === 'purchase'
              ? 'Waiting for the store…'
              : `Get ${TIER_NAMES[selectedTier]}`
          }
          isPending={pendingAction === 'purchase'}
          isDisabled={checkout.isPending}
          onPress={() => checkout.mutate('purchase')}
        />
        <TextButton
          label={pendingAction === 'restore' ? 'Restoring…' : 'Restore purchase'}
          isDisabled={checkout.isPending}
          onPress={() => checkout.mutate('restore')}
        />
      </View>
    </>
  );

  return (
    <PaywallLayout feature={feature} footer={footer} onClose={onClose}>
      <PageHeader
        overline={`Lodgepole ${TIER_NAMES[selectedTier]}`}
        title={feature ? FEATURE_HEADINGS[feature] : DEFAULT_HEADING}
      />
      {(!failure || isScreenTall) && <BenefitList tier={selectedTier} />}
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {PLANS.map((plan) => (
          <PlanOption
            key={plan.tier}
            plan={plan}
            note={getPlanNote(plan.tier, props)}
            isSelected={plan.tier === selectedTier}
            isDisabled={plan.tier === currentTier || checkout.isPending}
            onSelect={() => selectTier(plan.tier)}
          />
        ))}
      </View>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({ plans: { gap: SPACING.sm } });
