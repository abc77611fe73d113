import { formatDataSize } from '@lodgepole/core/units/dataSize';
import type { ReactElement } from 'react';

import { describeBlocker, describeCoverageGap } from '../../lib/regions/previewLabels';
import type { OfflineRegion } from '../../lib/regions/region';
import type { DownloadPreview } from '../../lib/regions/useDownloadPreview';
import { useRegionDisplay } from '../../lib/regions/useRegionDisplay';
import { type MapArea, useSaveMap } from '../../lib/regions/useSaveMap';
import { useUnits } from '../../lib/settings/settingsStore';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { RegionActionButton } from './RegionActionButton';
import { RegionProgress } from './RegionProgress';
import { STATUS_APPEARANCES } from './statusAppearance';

function DownloadingRow({ region }: { region: OfflineRegion }): ReactElement {
  const display = useRegionDisplay(region);
  const { status } = display;
  return (
    <ListRow
      {...STATUS_APPEARANCES[status]}
      title={status === 'failed' ? 'Map not saved' : 'Saving map'}
      control={<RegionActionButton region={region} status={status} />}
    >
      <RegionProgress {...display} />
    </ListRow>
  );
}

function UnsavedRow({
  preview,
  onSave,
}: {
  preview: DownloadPreview;
  onSave: () => void;
}): ReactElement {
  const units = useUnits();
  const { blocker, estimate, missingSpaceBytes } = preview;
  // Without an estimate, the download can still wait in the queue for a better signal.
  if (blocker && blocker !== 'estimateFailed') {
    const { title, message } = describeBlocker(blocker, missingSpaceBytes, units);
    return (
      <ListRow
        icon="download-outline"
        tone="neutral"
        title="Map not saved"
        subtitle={`${title}. ${message}`}
      />
    );
  }
  const coverageGap = estimate && describeCoverageGap(estimate);
  return (
    <ListRow
      icon="download-outline"
      title="Offline map"
      subtitle={estimate ? `About ${formatDataSize(estimate.sizeBytes)}` : 'Not saved yet'}
      control={<Button label="Save map" variant="tinted" size="compact" onPress={onSave} />}
    >
      {coverageGap && (
        <Text variant="footnote" color="warningText">
          {coverageGap.message}
        </Text>
      )}
    </ListRow>
  );
}

/** A `ListGroup` row that saves the map around `bbox` in one tap, and then shows its progress. */
export function SaveMapRow(area: MapArea): ReactElement {
  const state = useSaveMap(area);
  if (state.kind === 'downloading') return <DownloadingRow region={state.region} />;
  if (state.kind === 'unsaved') return <UnsavedRow preview={state.preview} onSave={state.save} />;
  return (
    <ListRow {...STATUS_APPEARANCES.ready} title="Map saved" subtitle="Works with no signal" />
  );
}
