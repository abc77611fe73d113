import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../lib/services';
import { formatPhone } from '../../lib/share/contacts';
import { type ShareContact, useShareState } from '../../lib/share/shareStore';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';
import { ContactSheet } from './ContactSheet';

interface ContactListProps {
  /** Gives each contact a switch. A new contact is switched on. */
  selection?: { contactIds: string[]; onChange: (contactIds: string[]) => void };
}

export function ContactList({ selection }: ContactListProps): ReactElement {
  const { system } = useServices();
  const contacts = useShareState((state) => state.contacts);
  const [editedContact, setEditedContact] = useState<ShareContact | null>(null);
  const isNewContact = editedContact?.phone === '';

  function toggleContact(contactId: string): void {
    selection?.onChange(xor(selection.contactIds, [contactId]));
  }

  function finishEditing(contactId: string): void {
    if (isNewContact) toggleContact(contactId);
    setEditedContact(null);
  }

  return (
    <>
      <ListGroup>
        {contacts.map((contact) => (
          <ListRow
            key={contact.id}
            icon="person-outline"
            tone="neutral"
            title={contact.name}
            maxTitleLineCount={2}
            subtitle={formatPhone(contact.phone)}
            onPress={() => setEditedContact(contact)}
            accessory={<Icon name="chevron-forward" size={16} color="textMuted" />}
            control={
              selection && (
                <Toggle
                  accessibilityLabel={`Text ${contact.name}`}
                  isOn={selection.contactIds.includes(contact.id)}
                  onChange={() => toggleContact(contact.id)}
                />
              )
            }
          />
        ))}
        <ListRow
          icon="person-add-outline"
          title="Add a contact"
          subtitle="Contacts stay on this phone."
          onPress={() => setEditedContact({ id: system.createUuid(), name: '', phone: '' })}
        />
      </ListGroup>
      {editedContact && (
        <ContactSheet
          contact={editedContact}
          isNew={isNewContact}
          onSaved={() => finishEditing(editedContact.id)}
          onClose={() => setEditedContact(null)}
        />
      )}
    </>
  );
}
