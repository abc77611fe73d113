import { SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapInspector } from '../../lib/layers/useMapInspector';
import { finishHike } from '../../lib/recording/finishHike';
import { useIsRecording } from '../../lib/recording/recordingStore';
import { useFinishHike } from '../../lib/recording/useFinishHike';
import { SelectionCard } from '../layers/SelectionCard';
import { Screen } from '../ui/Screen';
import { CompactTextScale } from '../ui/textScale';
import { IdleRecorder } from './IdleRecorder';
import { RecorderBanners } from './RecorderBanners';
import { RecorderMap } from './RecorderMap';
import { RecorderPanel } from './RecorderPanel';

export function RecorderScreen(): ReactElement {
  const isRecording = useIsRecording();
  const { isFinishing, finishAndOpenSummary } = useFinishHike(finishHike);
  if (isRecording) return <ActiveRecorder onFinish={finishAndOpenSummary} />;
  // The summary is about to replace this screen.
  return isFinishing ? <Screen /> : <IdleRecorder />;
}

function ActiveRecorder({ onFinish }: { onFinish: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const inspector = useMapInspector();
  const [padding, setPadding] = useState({ top: 0, bottom: 0 });

  function measureUncoveredArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setPadding({ top: layout.y, bottom: frame.height - layout.y - layout.height });
  }

  return (
    <View style={styles.screen}>
      <RecorderMap inspector={inspector} padding={padding} />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.cards,
          {
            paddingTop: insets.top + SPACING.sm,
            paddingBottom: Math.max(insets.bottom, SPACING.md),
          },
        ]}
      >
        <RecorderBanners />
        <View style={styles.uncoveredArea} onLayout={measureUncoveredArea} />
        {!inspector.selection && (
          <CompactTextScale>
            <RecorderPanel availableHeight={frame.height - padding.top} onFinish={onFinish} />
          </CompactTextScale>
        )}
      </View>
      <SelectionCard inspector={inspector} bottomInset={insets.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cards: { paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  // At large text sizes the panel scrolls rather than covering the whole map.
  uncoveredArea: { flexGrow: 1, minHeight: 112, pointerEvents: 'none' },
});
