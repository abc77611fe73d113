import { SCREEN_MARGIN } from '@lodgepole/core/design/layout';
import type { MapPadding } from '@lodgepole/core/map/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../ui/Notice';

interface MapFailureProps {
  padding: MapPadding;
  onRetry: () => void;
}

export function MapFailure({ padding, onRetry }: MapFailureProps): ReactElement {
  return (
    <View style={[styles.area, padding]}>
      <Notice
        tone="warning"
        title="Couldn’t set up the map"
        message="Your phone may be out of storage. Free up some space and try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'center', padding: SCREEN_MARGIN },
});
