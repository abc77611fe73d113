import type { ReactElement } from 'react';

import type { Hike } from '../../lib/hikes/hike';
import { deleteHike, renameHike } from '../../lib/hikes/hikeActions';
import { describeDeletion } from '../../lib/hikes/hikeLabels';
import { useServices } from '../../lib/services';
import { OptionsSheet } from '../summary/OptionsSheet';
import { ExportHikeRow } from './ExportHikeRow';

interface HikeOptionsSheetProps {
  hike: Hike;
  onClose: () => void;
}

export function HikeOptionsSheet({ hike, onClose }: HikeOptionsSheetProps): ReactElement {
  const services = useServices();
  return (
    <OptionsSheet
      kindLabel="Hike"
      name={hike.name}
      deletionMessage={describeDeletion(hike, services.health.storeName)}
      onRename={(name) => renameHike(services, hike.id, name)}
      onDelete={() => deleteHike(services, hike)}
      onClose={onClose}
    >
      <ExportHikeRow hikeId={hike.id} name={hike.name} />
    </OptionsSheet>
  );
}
