import type { ReactElement } from 'react';

import type { OfflineRegion } from '../../lib/regions/region';
import {
  cancelUpdate,
  deleteRegion,
  renameRegion,
  startUpdate,
} from '../../lib/regions/regionActions';
import { describePack } from '../../lib/regions/regionLabels';
import { showRegionOnMap } from '../../lib/regions/regionNavigation';
import { useServices } from '../../lib/services';
import { OptionsSheet } from '../summary/OptionsSheet';
import { ListRow } from '../ui/ListRow';

interface RegionOptionsSheetProps {
  region: OfflineRegion;
  onClose: () => void;
}

/** The steps share one `Sheet`, because iOS cannot present a modal while another one closes. */
export function RegionOptionsSheet({ region, onClose }: RegionOptionsSheetProps): ReactElement {
  const { id, name, pack, download } = region;
  const services = useServices();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <OptionsSheet
      kindLabel="Region"
      name={name}
      overline={pack ? describePack(pack) : 'Not saved yet'}
      deletionMessage={`“${name}” will be removed from this phone, and you’ll need a signal to see its map. Your hikes and routes stay.`}
      onRename={(newName) => renameRegion(services, id, newName)}
      onDelete={() => deleteRegion(services, id)}
      onClose={onClose}
    >
      <ListRow
        icon="map-outline"
        title="Show on map"
        onPress={() => closeAndRun(() => showRegionOnMap(services, region))}
      />
      {pack && !download && (
        <ListRow
          icon="refresh"
          title="Update"
          subtitle="Get the latest map and trails"
          onPress={() => closeAndRun(() => startUpdate(services, id))}
        />
      )}
      {pack && download && (
        <ListRow
          icon="close"
          title="Cancel update"
          subtitle="Your saved map still works"
          onPress={() => closeAndRun(() => cancelUpdate(services, id))}
        />
      )}
    </OptionsSheet>
  );
}
