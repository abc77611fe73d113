import { RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PaidFeature } from '@lodgepole/core/tiers/features';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtCallout } from '../onboarding/ArtCallout';
import { MapArt } from '../onboarding/MapArt';
import { IconButton } from '../ui/IconButton';
import { FEATURE_EXAMPLES } from './paywallCopy';

const MIN_HEIGHT = 84;

/** In less room, the callout would hide the map. */
const MIN_HEIGHT_WITH_CALLOUT = 210;

interface PaywallArtworkProps {
  feature: PaidFeature;
  onClose: () => void;
}

/** A map with an example of `feature`. It takes the height that the offer leaves. */
export function PaywallArtwork({ feature, onClose }: PaywallArtworkProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const { art, ...callout } = FEATURE_EXAMPLES[feature];
  return (
    <View
      style={[
        styles.artwork,
        { minHeight: insets.top + MIN_HEIGHT, paddingTop: insets.top + SPACING.sm },
      ]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MapArt name={art} hasFade={false} />
      {height >= insets.top + MIN_HEIGHT_WITH_CALLOUT && (
        <View style={styles.callout}>
          <ArtCallout {...callout} />
        </View>
      )}
      <IconButton icon="close" variant="map" accessibilityLabel="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, alignItems: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
  callout: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: RADIUS.card - SPACING.md,
    alignItems: 'center',
  },
});
