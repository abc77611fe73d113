import { getAreaBbox } from '@lodgepole/core/alerts/areaGeometry';
import type { Alert } from '@lodgepole/core/api/alerts';
import type { MapPadding } from '@lodgepole/core/map/camera';
import { buildAlertOverlay } from '@lodgepole/core/map/overlays/alertOverlays';
import { buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { capitalize, compact } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatSourceAndAge } from '../../lib/alerts/alertWording';
import type { OpenedAlert } from '../../lib/alerts/openedAlert';
import { AGE_REFRESH_INTERVAL_MS, findCheckFailure, isExpired } from '../../lib/alerts/snapshot';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { useTheme } from '../../lib/theme/theme';
import { TopoMap } from '../map/TopoMap';
import { TrailDetailLayout } from '../trails/TrailDetailLayout';
import { TrailTopBar } from '../trails/TrailTopBar';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TONE_COLORS } from '../ui/tone';
import { SEVERITY_TONES } from './alertAppearance';
import { AlertFigures } from './AlertFigures';
import { AlertSource } from './AlertSource';
import { GuidanceSection, OfficialTextSection } from './AlertText';
import { CheckFailureNotice } from './CheckFailureNotice';

function AreaMap({ alert, padding }: { alert: Alert; padding: Partial<MapPadding> }): ReactElement {
  const { scheme } = useTheme();
  const location = useUserLocation();
  const areaOverlay = useMemo(() => buildAlertOverlay('alert', [alert], scheme), [alert, scheme]);
  const userOverlay = useMemo(() => location && buildUserOverlay(location), [location]);
  const camera = useMemo(() => ({ bbox: getAreaBbox(alert) }), [alert]);
  return (
    <TopoMap
      initialCamera={camera}
      overlays={compact([areaOverlay, userOverlay])}
      padding={padding}
      accessibilityLabel={`Map of ${alert.headline}`}
    />
  );
}

export function AlertDetail({ opened }: { opened: OpenedAlert }): ReactElement {
  const { alert, snapshot, isWithdrawn } = opened;
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const failure = findCheckFailure([snapshot], nowMs, [alert.feed]);
  return (
    <>
      <TrailDetailLayout renderMap={(padding) => <AreaMap alert={alert} padding={padding} />}>
        <View>
          <Text variant="overline" color={TONE_COLORS[SEVERITY_TONES[alert.severity]].foreground}>
            {capitalize(alert.severity)}
          </Text>
          <Text variant="pageTitle" role="heading">
            {alert.headline}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatSourceAndAge(opened, nowMs)}
          </Text>
        </View>
        {(isWithdrawn || isExpired(opened, nowMs)) && (
          <Notice
            tone="neutral"
            icon="time-outline"
            title="This alert is no longer current"
            message="A newer one may have replaced it."
          />
        )}
        {failure && <CheckFailureNotice failure={failure} />}
        <AlertFigures alert={alert} />
        <GuidanceSection alert={alert} />
        <OfficialTextSection alert={alert} />
        <AlertSource received={opened} nowMs={nowMs} />
      </TrailDetailLayout>
      <BottomInset />
      <TrailTopBar />
    </>
  );
}

function BottomInset(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: bottom, backgroundColor: colors.surface }} />;
}
