import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { MAX_NAME_LENGTH } from '../../lib/naming/name';
import { useServices } from '../../lib/services';
import {
  type ContactErrors,
  formatPhone,
  removeContact,
  saveContact,
} from '../../lib/share/contacts';
import type { ShareContact } from '../../lib/share/shareStore';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

const MAX_PHONE_TEXT_LENGTH = 60;

interface ContactSheetProps {
  contact: ShareContact;
  isNew: boolean;
  onSaved: () => void;
  onClose: () => void;
}

export function ContactSheet({
  contact,
  isNew,
  onSaved,
  onClose,
}: ContactSheetProps): ReactElement {
  const services = useServices();
  const initialPhone = formatPhone(contact.phone);
  const [name, setName] = useState(contact.name);
  const [phone, setPhone] = useState(initialPhone);
  const [errors, setErrors] = useState<ContactErrors | null>(null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [confirmation, setConfirmation] = useState<'discard' | 'remove' | null>(null);
  const hasChanges = name !== contact.name || phone !== initialPhone;

  function changeName(text: string): void {
    setName(text);
    setErrors({ ...errors, name: undefined });
  }

  function changePhone(text: string): void {
    setPhone(text);
    setErrors({ ...errors, phone: undefined });
  }

  function runWrite(write: () => void): void {
    setConfirmation(null);
    try {
      write();
    } catch (error) {
      console.warn('Write of the contact failed', error);
      setHasWriteFailed(true);
    }
  }

  function submitContact(): void {
    const nextErrors = saveContact(services, { id: contact.id, name, phone });
    setErrors(nextErrors);
    // On a small phone, the keyboard leaves no room for the errors.
    Keyboard.dismiss();
    if (!nextErrors) onSaved();
  }

  function confirmRemoval(): void {
    removeContact(services, contact.id);
    onClose();
  }

  return (
    <Sheet
      title={isNew ? 'Add a contact' : 'Edit contact'}
      onClose={hasChanges ? () => setConfirmation('discard') : onClose}
      footer={<Button label="Save contact" onPress={() => runWrite(submitContact)} />}
    >
      {hasWriteFailed && (
        <Notice
          tone="error"
          title="Couldn’t save this change"
          message="Your phone may be out of storage."
        />
      )}
      <TextField
        label="Name"
        value={name}
        onChangeText={changeName}
        error={errors?.name}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        label="Phone number"
        value={phone}
        onChangeText={changePhone}
        onSubmitEditing={() => runWrite(submitContact)}
        error={errors?.phone}
        hint="A mobile number that gets texts."
        maxLength={MAX_PHONE_TEXT_LENGTH}
        inputMode="tel"
      />
      {!isNew && (
        <TextButton label="Remove contact" tone="error" onPress={() => setConfirmation('remove')} />
      )}
      {confirmation === 'discard' && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you typed won’t be saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'remove' && (
        <ConfirmSheet
          title={`Remove ${contact.name}?`}
          message="A link that you already sent them keeps working."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => runWrite(confirmRemoval)}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </Sheet>
  );
}
