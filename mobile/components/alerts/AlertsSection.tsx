import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { formatAge } from '@lodgepole/core/units/time';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listAreaEntries } from '../../lib/alerts/alertEntries';
import {
  AGE_REFRESH_INTERVAL_MS,
  findCheckFailure,
  getSnapshotAgeMs,
} from '../../lib/alerts/snapshot';
import { useWatchedAreas, type WatchedArea } from '../../lib/alerts/watchedAreas';
import { useHasFeature } from '../../lib/billing/useTier';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { requestOrOpenSettings, usePermission } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { AlertList } from './AlertList';
import { CheckFailureNotice } from './CheckFailureNotice';
import { LockedAlerts } from './LockedAlerts';

function NoLocationNotice(): ReactElement {
  const services = useServices();
  const permission = services.location.foregroundPermission;
  const { state } = usePermission(permission);
  const isWaiting = state === null || state === 'granted';
  const action = {
    label: 'Turn on',
    onPress: () => void requestOrOpenSettings(services, permission),
  };
  return (
    <Notice
      tone="neutral"
      icon="location-outline"
      title={isWaiting ? 'Waiting for your location' : 'Alerts near you need your location'}
      message="Until then, only saved regions are checked."
      action={isWaiting ? undefined : action}
    />
  );
}

function NoAlertsCard({ areas }: { areas: WatchedArea[] }): ReactElement {
  const scopes = compact([
    areas.some(({ regionName }) => regionName === null) && 'near you',
    areas.some(({ regionName }) => regionName !== null) && 'in your saved regions',
  ]);
  return (
    <ListGroup>
      <ListRow
        icon="checkmark-circle-outline"
        tone="success"
        title={`No alerts ${scopes.join(' or ')}`}
        subtitle="Nothing reported for weather, wildfires, smoke or air. Conditions can still change fast."
      />
    </ListGroup>
  );
}

function SkeletonRow(): ReactElement {
  return (
    <View style={styles.skeletonRow}>
      <Skeleton width={40} height={40} borderRadius={RADIUS.control} />
      <View style={styles.skeletonText}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

function formatCheckAge(areas: WatchedArea[], nowMs: number): string {
  const agesMs = areas.flatMap(({ snapshot }) =>
    snapshot ? getSnapshotAgeMs(snapshot, nowMs) : [],
  );
  return `Checked ${formatAge(Math.max(...agesMs))}`;
}

function UnlockedAlertsSection(): ReactElement {
  const units = useUnits();
  const location = useUserLocation();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const { areas, isLoading } = useWatchedAreas(location);
  const entries = listAreaEntries(areas, location, units, nowMs);
  const failure = findCheckFailure(
    areas.map(({ snapshot }) => snapshot),
    nowMs,
  );
  const isCurrent = areas.length > 0 && !failure;
  const isEmpty = entries.length === 0;
  const checkAge = isCurrent ? formatCheckAge(areas, nowMs) : undefined;
  return (
    <Section title="Alerts" caption={isLoading ? 'Checking…' : checkAge}>
      {!location && <NoLocationNotice />}
      {failure &&
        (isLoading && isEmpty ? (
          <ListGroup>
            <SkeletonRow />
            <SkeletonRow />
          </ListGroup>
        ) : (
          <CheckFailureNotice failure={failure} />
        ))}
      {isCurrent && isEmpty && <NoAlertsCard areas={areas} />}
      {!isEmpty && <AlertList entries={entries} nowMs={nowMs} />}
    </Section>
  );
}

export function AlertsSection(): ReactElement {
  if (useHasFeature('alerts')) return <UnlockedAlertsSection />;
  return (
    <Section title="Alerts">
      <LockedAlerts />
    </Section>
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
