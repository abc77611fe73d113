import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '../../lib/naming/name';
import type { NameDraft } from '../../lib/naming/useNameDraft';
import { TextField } from '../ui/TextField';

interface RenameFieldProps {
  label: string;
  draft: NameDraft;
  onSubmit: () => void;
}

/** The field of a rename sheet. It opens focused, with its text selected. */
export function RenameField({ label, draft, onSubmit }: RenameFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      value={draft.text}
      onChangeText={draft.setText}
      onSubmitEditing={onSubmit}
      placeholder={draft.name}
      maxLength={MAX_NAME_LENGTH}
      autoFocus
      selectTextOnFocus
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
}
