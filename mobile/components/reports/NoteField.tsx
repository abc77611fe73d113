import {
  countNoteCharacters,
  MAX_NOTE_CHARACTER_COUNT,
  noteSchema,
} from '@lodgepole/core/api/reportRequest';
import type { ReactElement } from 'react';

import { TextField } from '../ui/TextField';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

/** Has no `maxLength`, which would count UTF-16 code units and cut pasted text. */
export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  const counter = `${countNoteCharacters(note)} / ${MAX_NOTE_CHARACTER_COUNT}`;
  return (
    <TextField
      label="Note (optional)"
      placeholder="Where is it, and can you get around it?"
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={note}
      onChangeText={onChange}
      hint={`${counter} · Public, and shown without your name`}
      error={
        noteSchema.safeParse(note).success ? undefined : `${counter} · Shorten your note to send it`
      }
    />
  );
}
