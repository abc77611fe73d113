import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { format } from 'date-fns/format';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';

import { useServices } from '../../lib/services';
import type { ActiveShare, Sos } from '../../lib/share/shareStore';
import { cancelSos } from '../../lib/share/sos';
import { useTextSos } from '../../lib/share/useTextSos';
import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SosDisclaimer } from './SosDisclaimer';

const CONTACTS_COPY = {
  warning: 'Your contacts may not have the link open.',
  advice: 'Text them too.',
  buttonLabel: 'Text my contacts',
};

const NO_CONTACTS_COPY = {
  warning: 'Only someone with your link open can see this.',
  advice: 'Text someone too.',
  buttonLabel: 'Text for help',
};

export function ActiveSosPanel({ share, sos }: { share: ActiveShare; sos: Sos }): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const textSos = useTextSos(share);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const copy = share.contactIds.length > 0 ? CONTACTS_COPY : NO_CONTACTS_COPY;
  return (
    <>
      <DeliveryStatus sos={sos} />
      <SosDisclaimer />
      <Text variant="bodySmall" color="textSecondary">
        <Text variant="bodySmall" weight="semibold">
          {copy.warning}
        </Text>{' '}
        {copy.advice} A text can get through on a weaker signal.
      </Text>
      <View style={styles.buttons}>
        <Button
          label={copy.buttonLabel}
          icon="chatbubble-outline"
          variant="inverse"
          onPress={textSos}
        />
        <Button
          label="Cancel SOS"
          variant="secondary"
          onPress={() => setIsConfirmingCancel(true)}
        />
      </View>
      {isConfirmingCancel && (
        <ConfirmSheet
          title="Cancel SOS?"
          message={`Your link will show that you canceled it, and sharing continues. ${SOS_DISCLAIMER}`}
          confirmLabel="Yes, cancel SOS"
          cancelLabel="Keep SOS on"
          isDestructive
          onConfirm={() => void cancelSos(services)}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}

function DeliveryStatus({ sos }: { sos: Sos }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const title = sos.isAcknowledged ? 'SOS sent' : 'Not sent yet';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.status}>
      <View style={styles.statusText}>
        <Text variant="overline" color="onAccent">
          {sos.cause === 'check_in' ? 'SOS · Missed check-in' : 'SOS raised'} at{' '}
          {format(sos.changedAtMs, 'p')}
        </Text>
        <Text variant="pageTitle" color="onAccent" role="heading">
          {title}
        </Text>
        <Text variant="footnote" color="onAccent">
          {sos.isAcknowledged
            ? 'Your link shows that you need help.'
            : 'It will be sent as soon as your phone has signal.'}
        </Text>
      </View>
      {sos.isAcknowledged ? (
        <Icon name="checkmark-circle" size={32} color="onAccent" />
      ) : (
        <ActivityIndicator color={colors.onAccent} aria-hidden />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.alarm,
  },
  statusText: { flex: 1, gap: 2 },
  buttons: { gap: SPACING.sm },
}));
