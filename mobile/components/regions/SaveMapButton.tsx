import { SPACING } from '@lodgepole/core/design/layout';
import { formatDataSize } from '@lodgepole/core/units/dataSize';
import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeBlocker, describeCoverageGap } from '../../lib/regions/previewLabels';
import type { OfflineRegion, RegionStatus } from '../../lib/regions/region';
import type { DownloadPreview } from '../../lib/regions/useDownloadPreview';
import { useRegionDisplay } from '../../lib/regions/useRegionDisplay';
import { type MapArea, useSaveMap } from '../../lib/regions/useSaveMap';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { showToast } from '../../lib/toast/toastStore';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const LABELS_BY_STATUS: Partial<Record<RegionStatus, string>> = {
  queued: 'Waiting',
  paused: 'Paused',
  failed: 'Not saved',
};

function openRegionList(): void {
  router.dismissTo('/plan');
}

function BarButton(props: Omit<ComponentProps<typeof Button>, 'variant' | 'style'>): ReactElement {
  return <Button {...props} variant="secondary" style={styles.button} />;
}

function DownloadingButton({ region }: { region: OfflineRegion }): ReactElement {
  const { status, progress } = useRegionDisplay(region);
  return (
    <BarButton
      label={LABELS_BY_STATUS[status] ?? `Saving ${Math.floor((progress ?? 0) * 100)}%`}
      onPress={openRegionList}
    />
  );
}

function UnsavedButton({
  preview: { blocker, estimate, missingSpaceBytes },
  onSave,
}: {
  preview: DownloadPreview;
  onSave: () => void;
}): ReactElement {
  const services = useServices();
  const units = useUnits();
  const [isConfirming, setIsConfirming] = useState(false);
  const coverageGap = estimate && describeCoverageGap(estimate);

  function handlePress(): void {
    // Without an estimate, the download can still wait in the queue for a better signal.
    if (blocker && blocker !== 'estimateFailed') {
      const { title, message } = describeBlocker(blocker, missingSpaceBytes, units);
      showToast(services, `${title}. ${message}`, 'error');
    } else if (coverageGap) {
      setIsConfirming(true);
    } else {
      onSave();
    }
  }

  function confirmSave(): void {
    setIsConfirming(false);
    onSave();
  }

  return (
    <>
      <BarButton
        label="Save map"
        accessibilityLabel={
          estimate ? `Save map, about ${formatDataSize(estimate.sizeBytes)}` : undefined
        }
        icon="download-outline"
        // Only the estimate tells whether the area lacks detail.
        isPending={!estimate && !blocker}
        onPress={handlePress}
      />
      {isConfirming && coverageGap && (
        <ConfirmSheet
          {...coverageGap}
          confirmLabel="Save anyway"
          onConfirm={confirmSave}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** An `ActionBar` button that saves the map around `bbox`, and then leads to the saved regions. */
export function SaveMapButton(area: MapArea): ReactElement {
  const state = useSaveMap(area);
  if (state.kind === 'downloading') return <DownloadingButton region={state.region} />;
  if (state.kind === 'unsaved')
    return <UnsavedButton preview={state.preview} onSave={state.save} />;
  return <BarButton label="Map saved" icon="checkmark" onPress={openRegionList} />;
}

// The narrow padding keeps both of the bar's buttons on one line of a 360-point screen.
const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
