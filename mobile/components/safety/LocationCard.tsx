import { findNextSunEvent } from '@lodgepole/core/following/daylight';
import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import type { Fix } from '@lodgepole/core/track/fix';
import { formatElevation } from '@lodgepole/core/units/length';
import {
  formatAge,
  formatDuration,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@lodgepole/core/units/time';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useNowMs } from '../../lib/clock/useNowMs';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { requestOrOpenSettings, usePermission } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { useTheme } from '../../lib/theme/theme';
import { showToast } from '../../lib/toast/toastStore';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const REFRESH_INTERVAL_MS = 10 * MS_PER_SECOND;

/** The hiker's coordinates and the daylight there. Neither needs a connection. */
export function LocationCard(): ReactElement {
  const fix = useUserLocation();
  return fix ? <KnownLocation fix={fix} /> : <UnknownLocation />;
}

function KnownLocation({ fix }: { fix: Fix }): ReactElement {
  const services = useServices();
  const units = useUnits();
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const ageMs = nowMs - fix.timeMs;
  const isStale = ageMs >= MS_PER_MINUTE;
  const subject = isStale ? `Your location ${formatAge(ageMs)}` : 'Your location';
  const sunEvent = findNextSunEvent(fix, nowMs);

  function copyCoordinates(): void {
    services.system.copyText(formatCoordinates(fix)).then(
      () => showToast(services, 'Coordinates copied'),
      () => showToast(services, 'Couldn’t copy the coordinates', 'error'),
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="location-outline"
        tone={isStale ? 'warning' : 'accent'}
        title={<Text variant="sectionTitle">{formatCoordinates(fix)}</Text>}
        subtitle={`${subject}, within ${formatElevation(fix.accuracyM, units)}`}
        control={
          <IconButton
            icon="copy-outline"
            accessibilityLabel="Copy coordinates"
            onPress={copyCoordinates}
          />
        }
      />
      {sunEvent && (
        <SunRow isSunset={sunEvent.kind === 'sunset'} timeMs={sunEvent.timeMs} nowMs={nowMs} />
      )}
    </ListGroup>
  );
}

interface SunRowProps {
  isSunset: boolean;
  timeMs: number;
  nowMs: number;
}

function SunRow({ isSunset, timeMs, nowMs }: SunRowProps): ReactElement {
  const duration = formatDuration((timeMs - nowMs) / MS_PER_SECOND);
  return (
    <ListRow
      icon={isSunset ? 'sunny-outline' : 'moon-outline'}
      title={`${duration} ${isSunset ? 'of daylight' : 'until sunrise'}`}
      subtitle={`${isSunset ? 'Sunset' : 'Sunrise'} at ${format(timeMs, 'p')}`}
    />
  );
}

function UnknownLocation(): ReactElement {
  const services = useServices();
  const { colors } = useTheme();
  const permission = services.location.foregroundPermission;
  const { state } = usePermission(permission);
  return (
    <ListGroup>
      {state === null || state === 'granted' ? (
        <ListRow
          icon="location-outline"
          tone="neutral"
          title="Finding your location"
          subtitle="Keep your phone’s location on, with a view of the sky."
          accessory={<ActivityIndicator color={colors.textMuted} aria-hidden />}
        />
      ) : (
        <ListRow
          icon="location-outline"
          tone="warning"
          title="Location access is off"
          subtitle="Allow it to see your coordinates."
          control={
            <TextButton
              label="Allow"
              onPress={() => void requestOrOpenSettings(services, permission)}
            />
          }
        />
      )}
    </ListGroup>
  );
}
