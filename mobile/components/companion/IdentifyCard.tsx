import { SPACING } from '@lodgepole/core/design/layout';
import type { UseMutationResult } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Identification } from '../../lib/companion/identifications';
import { getPhotoDataUri } from '../../lib/companion/usePhotoPicker';
import type { PickedPhoto } from '../../lib/platform/camera';
import { Card } from '../ui/Card';
import { AiFailureNotice } from './AiNotices';
import { IdentificationResult } from './IdentificationResult';
import { PendingAnswer } from './PendingAnswer';

/** The height of the result's text, the toolbar, the tab bar and the status bar. */
const RESERVED_HEIGHT = 470;
const MIN_PHOTO_HEIGHT = 96;
const MAX_PHOTO_HEIGHT = 240;

interface IdentifyCardProps {
  mutation: UseMutationResult<Identification, Error, PickedPhoto>;
  /** Reports the card's offset in the page whenever its layout changes. */
  onLayout: ViewProps['onLayout'];
}

export function IdentifyCard({ mutation, onLayout }: IdentifyCardProps): ReactElement | null {
  const frame = useSafeAreaFrame();
  if (mutation.isIdle) return null;

  const { variables: photo, data: identification, error } = mutation;
  // The photo shrinks on a small phone, so that the warning shows together with the name.
  const height = clamp(frame.height - RESERVED_HEIGHT, MIN_PHOTO_HEIGHT, MAX_PHOTO_HEIGHT);
  return (
    <Card testID="identify-card" onLayout={onLayout} style={styles.card}>
      <Image
        source={getPhotoDataUri(photo)}
        accessibilityLabel="Your photo"
        cachePolicy="none"
        style={{ height }}
      />
      <View style={styles.body}>
        {mutation.isPending && <PendingAnswer label="Taking a close look" />}
        {error && <AiFailureNotice error={error} onRetry={() => mutation.mutate(photo)} />}
        {identification && <IdentificationResult result={identification.result} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  body: { padding: SPACING.lg },
});
