import type { Trail } from '@lodgepole/core/api/trails';
import { DIFFICULTY_COLORS } from '@lodgepole/core/design/colors';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { MapThumbnail } from '../map/MapThumbnail';
import { PhotoImage } from '../photos/PhotoImage';

interface TrailThumbnailProps {
  trail: Trail;
  style: StyleProp<ViewStyle>;
}

/** The trail's first photo, or a map of it where it has none or the photo does not load. */
export function TrailThumbnail({ trail, style }: TrailThumbnailProps): ReactElement {
  const { scheme } = useTheme();
  const [photoUrl] = trail.photoUrls;
  const mapThumbnail = (
    <MapThumbnail
      positions={trail.geometry.coordinates}
      color={DIFFICULTY_COLORS[scheme][trail.difficulty ?? 'unrated']}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      {photoUrl === undefined ? (
        mapThumbnail
      ) : (
        <PhotoImage url={photoUrl} fallback={mapThumbnail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { pointerEvents: 'none' } });
