import type { ReactElement } from 'react';

import { useHasFeature } from '../../lib/billing/useTier';
import { describeBlocker, describeCoverageGap } from '../../lib/regions/previewLabels';
import type { DownloadBlocker, DownloadPreview } from '../../lib/regions/useDownloadPreview';
import { useUnits } from '../../lib/settings/settingsStore';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import type { Tone } from '../ui/tone';

const BLOCKER_APPEARANCES: Record<DownloadBlocker, { tone: Tone; icon?: IconName }> = {
  tooLarge: { tone: 'error' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  estimateFailed: { tone: 'error' },
  lowStorage: { tone: 'error' },
};

/** Says what blocks the download, else what the area lacks, else what the download holds. */
export function PreviewNotice({ preview }: { preview: DownloadPreview }): ReactElement {
  const units = useUnits();
  const hasLand = useHasFeature('landOwnership');
  const { blocker, estimate, missingSpaceBytes, retry } = preview;
  if (blocker) {
    return (
      <Notice
        {...BLOCKER_APPEARANCES[blocker]}
        {...describeBlocker(blocker, missingSpaceBytes, units)}
        action={blocker === 'estimateFailed' ? { label: 'Try again', onPress: retry } : undefined}
      />
    );
  }
  const coverageGap = estimate && describeCoverageGap(estimate);
  if (coverageGap) return <Notice tone="warning" {...coverageGap} />;
  return (
    <Notice
      tone="neutral"
      icon="airplane"
      title="Works with no signal"
      message={
        hasLand ? 'Map, trails, search and land ownership.' : 'Topo map, trail details and search.'
      }
    />
  );
}
