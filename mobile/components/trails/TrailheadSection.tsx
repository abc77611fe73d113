import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../lib/services';
import { showToast } from '../../lib/toast/toastStore';
import { getDirectionsUrl } from '../../lib/trails/directions';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function TrailheadSection({ trailhead }: { trailhead: LatLon }): ReactElement {
  const services = useServices();
  const coordinates = formatCoordinates(trailhead);

  function openDirections(): void {
    services.system
      .openUrl(getDirectionsUrl(trailhead, Platform.OS))
      .catch(() => showToast(services, 'Couldn’t open a maps app on this phone.', 'error'));
  }

  async function copyCoordinates(): Promise<void> {
    await services.system.copyText(coordinates);
    showToast(services, 'Coordinates copied');
  }

  return (
    <Section title="Getting there">
      <ListGroup>
        <ListRow
          icon="car-outline"
          title="Directions to the trailhead"
          subtitle="Opens your maps app"
          accessory={<Icon name="open-outline" size={18} color="textMuted" />}
          onPress={openDirections}
        />
        <ListRow
          icon="location-outline"
          title="Copy coordinates"
          subtitle={coordinates}
          accessory={<Icon name="copy-outline" size={18} color="textMuted" />}
          onPress={() => void copyCoordinates()}
        />
      </ListGroup>
    </Section>
  );
}
