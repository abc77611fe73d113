import { RADIUS } from '@lodgepole/core/design/layout';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  getIdentificationPhotoUri,
  type Identification,
} from '../../lib/companion/identifications';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { IdentificationResult } from './IdentificationResult';

interface FindSheetProps {
  identification: Identification;
  onDelete: () => void;
  onClose: () => void;
}

export function FindSheet({ identification, onDelete, onClose }: FindSheetProps): ReactElement {
  const { id, createdAtMs, result } = identification;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      overline={format(createdAtMs, 'MMM d, yyyy · h:mm a')}
      title="Your find"
      onClose={onClose}
      footer={
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Image
        source={getIdentificationPhotoUri(useServices(), id)}
        accessibilityLabel="Your photo"
        cachePolicy="memory"
        style={styles.photo}
      />
      <IdentificationResult result={result} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this find?"
          message="The result and its photo will be removed from Lodgepole."
          confirmLabel="Delete find"
          onConfirm={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.button } });
