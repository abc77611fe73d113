import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { formatAge } from '@lodgepole/core/units/time';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../lib/services';
import { stopShare } from '../../lib/share/shareActions';
import type { ActiveShare } from '../../lib/share/shareStore';
import { useShareHealth } from '../../lib/share/useShareHealth';
import { createStyleHook } from '../../lib/theme/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { RecipientsRow } from './RecipientsRow';
import { ReturnTimeRow } from './ReturnTimeRow';
import { ShareWarnings } from './ShareWarnings';
import { SosSection } from './SosSection';

export function ActiveShareCard({ share }: { share: ActiveShare }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="cardTitle" role="heading">
            Sharing your location
          </Text>
          <UploadStatus share={share} />
        </View>
        <StopButton isSosActive={share.sos?.isActive ?? false} />
      </View>
      <SosSection share={share} />
      <ShareWarnings share={share} />
      <View>
        <Divider />
        <RecipientsRow share={share} />
        <Divider />
        <ReturnTimeRow share={share} />
      </View>
    </Card>
  );
}

function UploadStatus({ share }: { share: ActiveShare }): ReactElement {
  const styles = useStyles();
  const { nowMs, hasSignal } = useShareHealth(share);
  return (
    <View style={styles.status}>
      <View style={[styles.dot, !hasSignal && styles.warningDot]} />
      <Text
        variant="footnote"
        color={hasSignal ? 'textMuted' : 'warningText'}
        style={styles.heading}
      >
        {hasSignal ? 'Live' : 'No signal'} · Last sent {formatAge(nowMs - share.lastUploadAtMs)}
      </Text>
    </View>
  );
}

function StopButton({ isSosActive }: { isSosActive: boolean }): ReactElement {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmStop(): void {
    services.haptics.playEffect('impact');
    void stopShare(services);
  }

  return (
    <>
      <Button
        label="Stop"
        variant="secondary"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={isSosActive ? 'Stop sharing and cancel SOS?' : 'Stop sharing?'}
          message={
            isSosActive
              ? `Your contacts will see that you canceled SOS, and no new locations. ${SOS_DISCLAIMER}`
              : 'Your contacts will see that you stopped. The link expires 24 hours later, and your locations are then deleted.'
          }
          confirmLabel="Stop sharing"
          cancelLabel="Keep sharing"
          isDestructive={isSosActive}
          onConfirm={confirmStop}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.successText },
  warningDot: { backgroundColor: colors.warningText },
}));
