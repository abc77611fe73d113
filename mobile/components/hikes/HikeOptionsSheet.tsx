import { type ReactElement, useState } from 'react';

import type { Hike } from '../../lib/hikes/hike';
import { deleteHike, renameHike } from '../../lib/hikes/hikeActions';
import { describeDeletion } from '../../lib/hikes/hikeLabels';
import { useNameDraft } from '../../lib/naming/useNameDraft';
import { useServices } from '../../lib/services';
import { RenameField } from '../summary/RenameField';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ExportHikeRow } from './ExportHikeRow';

interface HikeOptionsSheetProps {
  hike: Hike;
  onClose: () => void;
}

/** The steps share one `Sheet`, because iOS cannot present a modal while another one closes. */
export function HikeOptionsSheet({ hike, onClose }: HikeOptionsSheetProps): ReactElement {
  const services = useServices();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const nameDraft = useNameDraft(hike.name, (name) => renameHike(services, hike.id, name));

  function handleDelete(): void {
    deleteHike(services, hike);
    onClose();
  }

  if (step === 'rename') {
    return (
      <Sheet
        title="Rename hike"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <RenameField label="Hike name" draft={nameDraft} onSubmit={onClose} />
      </Sheet>
    );
  }
  if (step === 'delete') {
    return (
      <Sheet
        title="Delete this hike?"
        onClose={onClose}
        footer={
          <>
            <Button label="Delete hike" variant="destructive" onPress={handleDelete} />
            <Button label="Keep hike" variant="inverse" onPress={onClose} />
          </>
        }
      >
        <Text color="textSecondary">{describeDeletion(hike, services.health.storeName)}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={hike.name} onClose={onClose}>
      <ListGroup>
        <ListRow icon="create-outline" title="Rename" onPress={() => setStep('rename')} />
        <ExportHikeRow hikeId={hike.id} name={hike.name} />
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
