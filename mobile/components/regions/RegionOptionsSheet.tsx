import { type ReactElement, useState } from 'react';

import { useNameDraft } from '../../lib/naming/useNameDraft';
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
import { RenameField } from '../summary/RenameField';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface RegionOptionsSheetProps {
  region: OfflineRegion;
  onClose: () => void;
}

/** The steps share one `Sheet`, because iOS cannot present a modal while another one closes. */
export function RegionOptionsSheet({ region, onClose }: RegionOptionsSheetProps): ReactElement {
  const { id, name, pack, download } = region;
  const services = useServices();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const nameDraft = useNameDraft(name, (newName) => renameRegion(services, id, newName));

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  if (step === 'rename') {
    return (
      <Sheet
        title="Rename region"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <RenameField label="Region name" draft={nameDraft} onSubmit={onClose} />
      </Sheet>
    );
  }
  if (step === 'delete') {
    return (
      <Sheet
        title="Delete this region?"
        onClose={onClose}
        footer={
          <>
            <Button
              label="Delete region"
              variant="destructive"
              onPress={() => closeAndRun(() => deleteRegion(services, id))}
            />
            <Button label="Keep region" variant="inverse" onPress={onClose} />
          </>
        }
      >
        <Text color="textSecondary">
          “{name}” will be removed from this phone, and you’ll need a signal to see its map. Your
          hikes and routes stay.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={name} overline={pack ? describePack(pack) : 'Not saved yet'} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="map-outline"
          title="Show on map"
          onPress={() => closeAndRun(() => showRegionOnMap(services, region))}
        />
        <ListRow icon="create-outline" title="Rename" onPress={() => setStep('rename')} />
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
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete"
          onPress={() => setStep('delete')}
        />
      </ListGroup>
    </Sheet>
  );
}
