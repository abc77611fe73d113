import type { TrailDetail } from '@lodgepole/core/api/trails';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

/** Renders nothing for a trail with no photos. */
export function PhotoGallery({ trail }: { trail: TrailDetail }): ReactElement | null {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { photos, name } = trail;
  if (photos.length === 0) return null;
  return (
    <Section title="Photos" caption={photos.length > 1 ? `${photos.length} photos` : undefined}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {photos.map(({ thumbnailUrl, credit }, index) => (
          <Touchable
            key={thumbnailUrl}
            aria-label={`Open photo ${index + 1} by ${credit}`}
            onPress={() => setOpenIndex(index)}
            style={styles.tile}
          >
            <View style={styles.frame}>
              <PhotoImage
                url={thumbnailUrl}
                fallback={<Icon name="cloud-offline-outline" size={28} color="textMuted" />}
              />
            </View>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {credit}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer
          trailName={name}
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { marginHorizontal: -SCREEN_MARGIN },
  stripContent: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
  tile: { width: 232, gap: SPACING.xs },
  frame: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
