import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { useNameDraft } from '../../lib/naming/useNameDraft';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { RenameField } from './RenameField';

interface OptionsSheetProps extends PropsWithChildren {
  /** The kind of item, capitalized: `Hike`. */
  kindLabel: string;
  name: string;
  overline?: string;
  deletionMessage: string;
  onRename: (name: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

/**
 * The rows in `children`, then Rename and Delete. The steps share one `Sheet`, because iOS cannot
 * present a modal while another one closes.
 */
export function OptionsSheet({
  kindLabel,
  name,
  overline,
  deletionMessage,
  onRename,
  onDelete,
  onClose,
  children,
}: OptionsSheetProps): ReactElement {
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const nameDraft = useNameDraft(name, onRename);
  const noun = kindLabel.toLowerCase();

  function handleDelete(): void {
    onClose();
    onDelete();
  }

  if (step === 'rename') {
    return (
      <Sheet
        title={`Rename ${noun}`}
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <RenameField label={`${kindLabel} name`} draft={nameDraft} onSubmit={onClose} />
      </Sheet>
    );
  }
  if (step === 'delete') {
    return (
      <Sheet
        title={`Delete this ${noun}?`}
        onClose={onClose}
        footer={
          <>
            <Button label={`Delete ${noun}`} variant="destructive" onPress={handleDelete} />
            <Button label={`Keep ${noun}`} variant="inverse" onPress={onClose} />
          </>
        }
      >
        <Text color="textSecondary">{deletionMessage}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={name} overline={overline} onClose={onClose}>
      <ListGroup>
        {children}
        <ListRow icon="create-outline" title="Rename" onPress={() => setStep('rename')} />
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
