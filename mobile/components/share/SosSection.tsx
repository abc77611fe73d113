import { SPACING } from '@lodgepole/core/design/layout';
import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../lib/services';
import type { ActiveShare, Sos } from '../../lib/share/shareStore';
import { raiseSos } from '../../lib/share/sos';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { ActiveSosPanel } from './ActiveSosPanel';
import { SosButton } from './SosButton';
import { SosDisclaimer } from './SosDisclaimer';

export function SosSection({ share }: { share: ActiveShare }): ReactElement {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { sos } = share;

  function sendSos(): void {
    setIsConfirming(false);
    void raiseSos(services);
  }

  if (sos?.isActive) return <ActiveSosPanel share={share} sos={sos} />;
  return (
    <>
      <SosButton onHoldComplete={sendSos} onAccessibilityActivate={() => setIsConfirming(true)} />
      <View style={styles.captions}>
        <SosDisclaimer />
        <TextButton
          label="Can’t hold? Tap here"
          tone="neutral"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {sos && <CancelNotice sos={sos} />}
      {isConfirming && (
        <ConfirmSheet
          title="Send SOS?"
          message={`Anyone who opens your link will see that you need help. ${SOS_DISCLAIMER}`}
          confirmLabel="Send SOS"
          onConfirm={sendSos}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function CancelNotice({ sos }: { sos: Sos }): ReactElement {
  return sos.isAcknowledged ? (
    <Notice
      tone="success"
      title={`SOS canceled at ${format(sos.changedAtMs, 'p')}`}
      message="Tell anyone you texted, too."
    />
  ) : (
    <Notice
      tone="warning"
      title="Your cancel hasn’t gone out yet"
      message="Your link may show SOS until signal returns."
    />
  );
}

const styles = StyleSheet.create({
  // The text button's touch target supplies the gap below it.
  captions: { marginBottom: -SPACING.md },
});
