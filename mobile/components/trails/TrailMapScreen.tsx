import type { TrailDetail } from '@lodgepole/core/api/trails';
import { MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';
import { Text } from '../ui/Text';
import { TrailLoader } from './TrailLoader';
import { TrailMap } from './TrailMap';
import { TrailProfile } from './TrailProfile';
import { TrailTopBar } from './TrailTopBar';

/** One trail on a full-screen map, above its elevation profile. */
export function TrailMapScreen(): ReactElement {
  return <TrailLoader renderTrail={(trail) => <TrailMapPage key={trail.id} trail={trail} />} />;
}

function TrailMapPage({ trail }: { trail: TrailDetail }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [scrubDistanceM, setScrubDistanceM] = useState<number | null>(null);
  return (
    <>
      <TrailMap
        trail={trail}
        scrubDistanceM={scrubDistanceM}
        padding={{ top: insets.top + SPACING.sm + MIN_TOUCH_TARGET, bottom: RADIUS.card }}
      />
      <TrailTopBar />
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
        <Text variant="cardTitle" role="heading" numberOfLines={2}>
          {trail.name}
        </Text>
        <TrailProfile trail={trail} onScrub={setScrubDistanceM} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    marginTop: -RADIUS.card,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
