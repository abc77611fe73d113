import { NO_DATA_PATTERN } from '@lodgepole/core/land/appearance';
import { expandToGrid } from '@lodgepole/core/land/currentLand';
import { LAND_SOURCE } from '@lodgepole/core/land/tileSource';
import { WORDING_BY_STATUS } from '@lodgepole/core/land/wording';
import type { Viewport } from '@lodgepole/core/map/camera';
import type { ReactElement } from 'react';

import { useLandCoverage } from '../../lib/land/landQueries';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { LoadingBadge } from '../layers/LoadingBadge';
import { Icon } from '../ui/Icon';
import { MapBadge } from './MapBadge';
import { Swatch } from './Swatch';

const COVERAGE_TITLES = {
  none: WORDING_BY_STATUS.no_data.headline,
  partial: 'No land data in gray areas',
};

function FailureBadge({ onRetry }: { onRetry: () => void }): ReactElement {
  return useIsOnline() ? (
    <MapBadge
      tone="warning"
      symbol={<Icon name="warning" size={18} color="warningText" />}
      title="Couldn’t load land data"
      detail="Tap to try again"
      onPress={onRetry}
    />
  ) : (
    <MapBadge
      tone="warning"
      symbol={<Icon name="grid-outline" size={18} color="warningText" />}
      title="Land in gray isn’t loaded"
    />
  );
}

function CoverageStatus({ bbox }: Pick<Viewport, 'bbox'>): ReactElement | null {
  const { data: coverage, isError, refetch } = useLandCoverage(expandToGrid(bbox));
  if (isError) return <FailureBadge onRetry={() => void refetch()} />;
  if (coverage === undefined) return <LoadingBadge title="Loading land data…" />;
  if (coverage === 'full') return null;
  return (
    <MapBadge symbol={<Swatch pattern={NO_DATA_PATTERN} />} title={COVERAGE_TITLES[coverage]} />
  );
}

/** Says why land in view is not drawn. Renders nothing where all of it is. */
export function CoverageBadge({ viewport }: { viewport: Viewport }): ReactElement {
  return viewport.zoom < LAND_SOURCE.minZoom ? (
    <MapBadge symbol={<Icon name="search-outline" size={16} />} title="Zoom in to see land" />
  ) : (
    <CoverageStatus bbox={viewport.bbox} />
  );
}
