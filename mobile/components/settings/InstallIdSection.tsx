import type { Tier } from '@lodgepole/core/tiers/features';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getEntitlementStore } from '../../lib/billing/entitlementStore';
import { TIER_NAMES } from '../../lib/billing/plans';
import { getInstallId } from '../../lib/installId/installId';
import { resetInstall } from '../../lib/installId/resetInstall';
import { useServices } from '../../lib/services';
import { showToast } from '../../lib/toast/toastStore';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function describeReset(tier: Tier): string {
  const planLoss = tier === 'free' ? '' : `You will lose your ${TIER_NAMES[tier]} plan. `;
  return `${planLoss}Your ratings and reports will no longer be yours to change. Hikes, routes and saved maps stay on this phone. This can’t be undone.`;
}

export function InstallIdSection(): ReactElement {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: installId = '' } = useQuery({
    queryKey: ['installId'],
    queryFn: () => getInstallId(services),
  });
  const reset = useMutation({
    mutationFn: () => resetInstall(services),
    onSettled: () => setIsConfirming(false),
    onSuccess: () => showToast(services, 'Install ID reset'),
    onError: () => showToast(services, 'Couldn’t reset the install ID', 'error'),
  });

  async function copyInstallId(): Promise<void> {
    await services.system.copyText(installId);
    showToast(services, 'Install ID copied');
  }

  return (
    <Section title="This install">
      <ListGroup>
        <ListRow
          icon="finger-print-outline"
          tone="neutral"
          title="Install ID"
          subtitle={installId}
          control={
            <IconButton
              icon="copy-outline"
              variant="plain"
              accessibilityLabel="Copy install ID"
              onPress={() => void copyInstallId()}
            />
          }
        />
        <ListRow
          icon="refresh-outline"
          tone="error"
          title="Reset install ID"
          subtitle="Start over with a new anonymous ID"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Reset install ID?"
          // The stored tier, because a plan whose cache has expired offline is lost too.
          message={describeReset(
            getEntitlementStore(services).getState().entitlement?.tier ?? 'free',
          )}
          confirmLabel="Reset"
          isDestructive
          onConfirm={() => reset.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
