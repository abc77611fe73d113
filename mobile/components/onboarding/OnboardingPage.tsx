import { SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../ui/BrandMark';
import { Text } from '../ui/Text';
import { MapArt, type MapArtName } from './MapArt';

const MIN_ART_HEIGHT = 56;

export interface OnboardingPageProps extends PropsWithChildren {
  art: MapArtName;
  /** Floats over the lower edge of the art. */
  callout?: ReactNode;
  overline: string;
  title: string;
  message?: string;
}

/** The art takes the height that the text leaves, and the page scrolls once none is left. */
export function OnboardingPage({
  art,
  callout,
  overline,
  title,
  message,
  children,
}: OnboardingPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.page}>
      <View style={[styles.art, { paddingTop: insets.top + MIN_ART_HEIGHT }]}>
        <MapArt name={art} />
        {callout}
      </View>
      <View style={styles.content}>
        <View style={styles.brand}>
          <BrandMark size={24} />
          <Text variant="overline" color="accentText" style={styles.overline}>
            {overline}
          </Text>
        </View>
        <Text variant="heroTitle" role="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  art: { flexGrow: 1, justifyContent: 'flex-end', alignItems: 'flex-start' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  overline: { flex: 1 },
});
