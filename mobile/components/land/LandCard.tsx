import type { LandPointResponse } from '@lodgepole/core/api/land';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import { OWNER_CLASSES } from '@lodgepole/core/land/ownerClasses';
import { describeSource, getManagerName, getOwnershipTitle } from '@lodgepole/core/land/wording';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLandAtPoint } from '../../lib/land/landQueries';
import type { LandSelection } from '../../lib/layers/useMapInspector';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { MapCard, MapCardHeading, type MapCardHostProps } from '../layers/MapCard';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { AccessNotice } from './AccessNotice';
import { LandActions } from './LandActions';
import { LandFacts } from './LandFacts';
import { LandFigures } from './LandFigures';
import { LandLegend } from './LandLegend';
import { OwnershipSwatch } from './Swatch';

const DEFAULT_OVERLINE = 'Land ownership';

/** Whose rules apply: those of a wilderness, else those of the manager. */
function getSubtitle({ parcel, designations }: LandPointResponse): string | undefined {
  if (!parcel || parcel.access === 'private' || parcel.ownerClass === 'unknown') return undefined;
  const wildernessName = designations.find(({ kind }) => kind === 'wilderness')?.name;
  if (wildernessName) return `In ${wildernessName}`;
  const managerName = getManagerName(parcel);
  return managerName === null ? undefined : `Manager: ${managerName}`;
}

function LandHeading({ land }: { land: LandPointResponse }): ReactElement {
  const title = getOwnershipTitle(land, land.designations);
  const kind = land.parcel && OWNER_CLASSES[land.parcel.ownerClass].title;
  return (
    <MapCardHeading
      symbol={<OwnershipSwatch ownership={land} />}
      overline={kind && kind !== title ? kind : DEFAULT_OVERLINE}
      title={title}
      subtitle={getSubtitle(land)}
    />
  );
}

function CoordinateHeading({ coordinate }: { coordinate: LatLon }): ReactElement {
  return (
    <MapCardHeading
      symbol={<Icon name="location-outline" size={18} color="textSecondary" />}
      overline={DEFAULT_OVERLINE}
      title={formatCoordinates(coordinate)}
    />
  );
}

function LandSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading land details" style={styles.skeleton}>
      <Skeleton height={58} borderRadius={RADIUS.control} />
      <Skeleton height={45} />
    </View>
  );
}

function LookupFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return useIsOnline() ? (
    <Notice
      tone="warning"
      title="Couldn’t load land details"
      message="This land may be private."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  ) : (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title="You’re offline"
      message="This land may be private. Details work offline only in your saved regions."
    />
  );
}

function LegendCard(hostProps: MapCardHostProps): ReactElement {
  return (
    <MapCard
      {...hostProps}
      accessibilityLabel="Legend"
      heading={
        <MapCardHeading
          symbol={<Icon name="list-outline" size={18} color="textSecondary" />}
          overline={DEFAULT_OVERLINE}
          title="Legend"
        />
      }
      contentKey="legend"
      isInitiallyExpanded
      footnote="Open land has a color and no pattern."
    >
      <LandLegend />
    </MapCard>
  );
}

export function LandCard({
  selection,
  ...hostProps
}: MapCardHostProps & { selection: LandSelection }): ReactElement {
  const { coordinate } = selection;
  const { data: land, isPending, isLoadingError, refetch } = useLandAtPoint(coordinate);
  // The legend belongs to the selection that opened it, so the next tap shows details again.
  const [legendSelection, setLegendSelection] = useState<LandSelection | null>(null);
  if (legendSelection === selection) {
    return <LegendCard {...hostProps} onClose={() => setLegendSelection(null)} />;
  }
  return (
    <MapCard
      {...hostProps}
      accessibilityLabel="Land details"
      heading={land ? <LandHeading land={land} /> : <CoordinateHeading coordinate={coordinate} />}
      contentKey={formatCoordinates(coordinate)}
      footnote={land && land.status !== 'no_data' ? describeSource(land.parcel) : undefined}
    >
      {isPending && <LandSkeleton />}
      {isLoadingError && <LookupFailureNotice onRetry={() => void refetch()} />}
      {land && <AccessNotice ownership={land} />}
      {land && <LandFigures land={land} point={coordinate} />}
      <LandActions selection={selection} onOpenLegend={() => setLegendSelection(selection)} />
      {land && <LandFacts land={land} />}
    </MapCard>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
