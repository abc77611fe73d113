import type { LandCell } from '@lodgepole/core/api/land';
import { getProhibitedAccess } from '@lodgepole/core/land/access';
import {
  type CurrentLand,
  describeCurrentLand,
  findCurrentLand,
} from '@lodgepole/core/land/currentLand';
import { findEntryWarning } from '@lodgepole/core/land/entryWarning';
import { ACCESS_LABELS, describeAccess } from '@lodgepole/core/land/wording';
import type { Fix } from '@lodgepole/core/track/fix';
import { formatProximity } from '@lodgepole/core/units/length';
import { formatAge, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { noop } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import { useNowMs } from '../../lib/clock/useNowMs';
import { OUTAGE_TITLE } from '../../lib/land/landNotices';
import { useNeighborhood } from '../../lib/land/useNeighborhood';
import { useIsRecording, useRecording } from '../../lib/recording/recordingStore';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { Icon } from '../ui/Icon';
import { MapBadge } from './MapBadge';
import { OwnershipSwatch } from './Swatch';

/** In this time a hiker walks about 400 m, and can be on other land. */
const MAX_FIX_AGE_MS = 5 * MS_PER_MINUTE;

interface CurrentLandBadgeProps {
  fix: Fix;
  onPress: (fix: Fix) => void;
}

/** Tells a recording hiker not to expect a warning before private land. */
function OutageBadge(props: { detail: string; onPress?: () => void }): ReactElement | null {
  if (!useIsRecording()) return null;
  return (
    <MapBadge
      {...props}
      tone="warning"
      symbol={<Icon name="notifications-off-outline" size={18} color="warningText" />}
      title={OUTAGE_TITLE}
    />
  );
}

function LapsedTierBadge(): ReactElement | null {
  const services = useServices();
  const hadWarnings = useRecording((state) => state.landWarningAvailability !== null);
  if (!hadWarnings) return null;
  return (
    <OutageBadge
      detail="They need Pro. Tap to renew"
      onPress={() => openPaidFeature(services, 'landOwnership', noop)}
    />
  );
}

function getAccessNote({ parcel }: CurrentLand): string | undefined {
  // Without a parcel, the title does not say that it describes the hiker's position.
  if (!parcel) return 'Where you are now';
  return parcel.access === 'public' ? undefined : describeAccess(parcel).headline;
}

function LoadedBadge({
  cells,
  fix,
  onPress,
}: CurrentLandBadgeProps & { cells: LandCell[] }): ReactElement {
  const units = useUnits();
  const fixAgeMs = useNowMs(MS_PER_MINUTE) - fix.timeMs;
  const land = useMemo(() => findCurrentLand(cells, fix), [cells, fix]);
  const warning = useMemo(() => findEntryWarning(cells, fix), [cells, fix]);
  if (land.status === 'no_data') return <OutageBadge detail="No land data where you are" />;

  const badge = {
    symbol: <OwnershipSwatch ownership={land} />,
    title: describeCurrentLand(land),
    onPress: () => onPress(fix),
  };
  if (fixAgeMs >= MAX_FIX_AGE_MS) {
    return <MapBadge {...badge} tone="warning" detail={`Last GPS fix ${formatAge(fixAgeMs)}`} />;
  }
  const boundaryNote = land.isNearBoundary ? 'Near a boundary' : undefined;
  if (getProhibitedAccess(land.parcel))
    return <MapBadge {...badge} tone="error" detail={boundaryNote} />;
  if (warning) {
    const title = boundaryNote
      ? `${boundaryNote} with ${warning.access} land`
      : `${ACCESS_LABELS[warning.access]} land ${formatProximity(warning.distanceM, units)} away`;
    const symbol = <Icon name="warning" size={18} color="warningText" />;
    return (
      <MapBadge {...badge} tone="warning" symbol={symbol} title={title} detail={badge.title} />
    );
  }
  return <MapBadge {...badge} detail={boundaryNote ?? getAccessNote(land)} />;
}

function UnlockedBadge({ fix, onPress }: CurrentLandBadgeProps): ReactElement | null {
  const { cells, hasFailed } = useNeighborhood(fix);
  if (cells) return <LoadedBadge cells={cells} fix={fix} onPress={onPress} />;
  return hasFailed ? <OutageBadge detail="Land here isn’t loaded" /> : null;
}

/** Whose land the hiker is on, and any boundary or private land close by. */
export function CurrentLandBadge(props: CurrentLandBadgeProps): ReactElement {
  return useHasFeature('landOwnership') ? <UnlockedBadge {...props} /> : <LapsedTierBadge />;
}
