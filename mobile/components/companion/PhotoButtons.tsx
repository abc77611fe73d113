import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoPicker } from '../../lib/companion/usePhotoPicker';
import { useIsOnline } from '../../lib/network/connectivityStore';
import type { PhotoOrigin, PickedPhoto } from '../../lib/platform/camera';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { NeedsConnectionNotice, PermissionDeniedNotice } from './AiNotices';

interface PhotoButtonsProps {
  /** The callback of the render in which the hiker pressed the button. */
  onPhoto: (photo: PickedPhoto, origin: PhotoOrigin) => void;
}

export function PhotoButtons({ onPhoto }: PhotoButtonsProps): ReactElement {
  const isOnline = useIsOnline();
  const { problem, pickPhoto } = usePhotoPicker();
  const isCameraDenied = problem === 'denied';

  async function handlePress(origin: PhotoOrigin): Promise<void> {
    const photo = await pickPhoto(origin);
    if (photo) onPhoto(photo, origin);
  }

  return (
    <View style={styles.buttons}>
      {!isOnline && <NeedsConnectionNotice />}
      {isCameraDenied && (
        <PermissionDeniedNotice
          icon="camera"
          title="Camera access is off"
          message="Allow it in Settings, or choose a photo you’ve taken."
        />
      )}
      {problem === 'unreadable' && (
        <Notice tone="error" title="Couldn’t open that photo" message="Try another one." />
      )}
      <Button
        label="Take a photo"
        icon="camera"
        variant={isCameraDenied ? 'secondary' : 'primary'}
        isDisabled={!isOnline}
        onPress={() => void handlePress('camera')}
      />
      <Button
        label="Choose from library"
        icon="images-outline"
        variant={isCameraDenied ? 'primary' : 'secondary'}
        isDisabled={!isOnline}
        onPress={() => void handlePress('library')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
