import type { Trail } from '@lodgepole/core/api/trails';
import { DIFFICULTY_COLORS } from '@lodgepole/core/design/colors';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { MapThumbnail } from '../map/MapThumbnail';

interface TrailThumbnailProps {
  trail: Trail;
  style: StyleProp<ViewStyle>;
}

/** A map of the trail, covered by its first photo where it has one and the photo loads. */
export function TrailThumbnail({ trail, style }: TrailThumbnailProps): ReactElement {
  const { scheme } = useTheme();
  const [photoUrl] = trail.photoUrls;
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <MapThumbnail
        positions={trail.geometry.coordinates}
        color={DIFFICULTY_COLORS[scheme][trail.difficulty ?? 'unrated']}
        style={StyleSheet.absoluteFill}
      />
      {photoUrl !== undefined && <Image source={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { pointerEvents: 'none' } });
