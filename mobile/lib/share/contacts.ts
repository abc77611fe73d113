import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { normalizeName } from '../naming/name';
import type { Services } from '../services';
import { getShareStore, saveShareState, type ShareContact } from './shareStore';

export type ContactErrors = Partial<Record<'name' | 'phone', string>>;

/** The E.164 form of a number as people type or paste it. Without a country code it is a US one. */
function parsePhone(text: string): string | null {
  // Contact apps wrap a copied number in invisible direction marks.
  const visibleText = text.replace(/\p{Cf}/gu, '').replace(/\s+/g, ' ');
  const phoneNumber = parsePhoneNumberFromString(visibleText, 'US');
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.format(phoneNumber.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL');
}

/** Adds or replaces a contact from the typed text, or returns what is wrong. Throws on a full disk. */
export function saveContact(services: Services, draft: ShareContact): ContactErrors | null {
  const otherContacts = getShareStore(services)
    .getState()
    .contacts.filter(({ id }) => id !== draft.id);
  const name = normalizeName(draft.name);
  const phone = parsePhone(draft.phone);
  if (name === '' || phone === null) {
    return {
      name: name === '' ? 'Enter a name.' : undefined,
      phone:
        phone === null
          ? 'Include the area code, or + and the country code for a number outside the US.'
          : undefined,
    };
  }
  const duplicate = otherContacts.find((contact) => contact.phone === phone);
  if (duplicate) return { phone: `${duplicate.name} already has this number.` };

  const contacts = [...otherContacts, { id: draft.id, name, phone }];
  contacts.sort((first, second) => first.name.localeCompare(second.name));
  saveShareState(services, { contacts });
  return null;
}

export function removeContact(services: Services, contactId: string): void {
  const { contacts } = getShareStore(services).getState();
  saveShareState(services, { contacts: contacts.filter(({ id }) => id !== contactId) });
}

export function selectContacts(contacts: ShareContact[], contactIds: string[]): ShareContact[] {
  return contacts.filter(({ id }) => contactIds.includes(id));
}

/** `Maya`, `Maya and Sam`, or `3 contacts`. */
export function summarizeContacts(contacts: ShareContact[]): string {
  if (contacts.length === 0) return 'No contacts yet';
  if (contacts.length > 2) return `${contacts.length} contacts`;
  return contacts.map(({ name }) => name).join(' and ');
}
