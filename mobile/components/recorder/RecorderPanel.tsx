import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { formatStopwatch } from '@lodgepole/core/units/time';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { pauseHike, resumeHike } from '../../lib/recording/pause';
import { useRecording } from '../../lib/recording/recordingStore';
import { useElapsedTimeS } from '../../lib/recording/useElapsedTimeS';
import { useServices } from '../../lib/services';
import { isSharing } from '../../lib/share/shareStore';
import { createStyleHook } from '../../lib/theme/theme';
import { CheckInRow } from '../checkIn/CheckInRow';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/textScale';
import { DistanceFigure } from './DistanceFigure';
import { FloatingCard } from './FloatingCard';
import { LiveMetrics } from './LiveMetrics';
import { RecordingStatus } from './RecordingStatus';
import { WayBackChip } from './WayBackChip';

/** Fits the expanded panel and a usable map at the default text size. */
const MIN_EXPANDED_LAYOUT_HEIGHT = 480;

interface RecorderPanelProps {
  /** The height that the panel shares with the map. */
  availableHeight: number;
  onFinish: () => void;
}

export function RecorderPanel({ availableHeight, onFinish }: RecorderPanelProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const isPaused = useRecording(({ pause }) => pause !== null);
  const [isExpandedOverride, setIsExpandedOverride] = useState<boolean | null>(null);
  const canFitExpanded = availableHeight >= MIN_EXPANDED_LAYOUT_HEIGHT * useTextScale();
  const isExpanded = isExpandedOverride ?? canFitExpanded;
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function togglePause(): void {
    services.haptics.playEffect('impact');
    void (isPaused ? resumeHike(services) : pauseHike(services));
  }

  function confirmStop(): void {
    setIsConfirmingStop(false);
    onFinish();
  }

  return (
    <FloatingCard style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.status}>
          <View style={styles.statusLabel}>
            <RecordingStatus />
            {!isExpanded && <ElapsedTime />}
          </View>
          <WayBackChip />
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          variant="plain"
          accessibilityLabel={isExpanded ? 'Show more map' : 'Show all figures'}
          onPress={() => setIsExpandedOverride(!isExpanded)}
        />
      </View>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.figures}>
        <DistanceFigure />
        {isExpanded && <LiveMetrics />}
        {isExpanded && (
          <View style={styles.checkIn}>
            <CheckInRow />
          </View>
        )}
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={togglePause}
          style={styles.button}
        />
        <Button
          label="Stop"
          icon="stop"
          variant="inverse"
          onPress={() => setIsConfirmingStop(true)}
          style={styles.button}
        />
      </View>
      {isConfirmingStop && (
        <ConfirmSheet
          title="Finish this hike?"
          message={
            isSharing(services)
              ? 'Recording and check-in will stop. Live share stays on until you stop it in Safety.'
              : 'Recording and check-in will stop. To take a break instead, pause.'
          }
          confirmLabel="Finish hike"
          cancelLabel="Keep hiking"
          onConfirm={confirmStop}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </FloatingCard>
  );
}

function ElapsedTime(): ReactElement {
  return (
    <Text variant="footnote" weight="semibold" color="textSecondary" isTabular>
      {formatStopwatch(useElapsedTimeS())}
    </Text>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { flexShrink: 1, gap: 0, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  statusLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  figures: { gap: SPACING.sm },
  checkIn: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  button: { flexGrow: 1, minWidth: 130 },
}));
