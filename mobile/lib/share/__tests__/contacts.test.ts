import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { expect, it } from 'vitest';

import type { Services } from '../../services';
import { removeContact, saveContact } from '../contacts';
import { getShareStore } from '../shareStore';

const MAYA = { id: 'maya', name: 'Maya', phone: '+15305550142' };

function listContacts(services: Services) {
  return getShareStore(services).getState().contacts;
}

it.each([
  ['5305550142', '+15305550142'],
  ['(530) 555-0142', '+15305550142'],
  ['530.555.0142', '+15305550142'],
  [' 1 530 555 0142 ', '+15305550142'],
  ['+1 (530) 555–0142', '+15305550142'],
  ['\u202A+1\u00A0(530)\u202F555\u20110142\u202C', '+15305550142'],
  ['５３０５５５０１４２', '+15305550142'],
  ['tel:530-555-0142', '+15305550142'],
  ['+44 (0)7911 123456', '+447911123456'],
  ['011 44 7911 123456', '+447911123456'],
])('stores the number %j as %s', (phone, expectedPhone) => {
  const services = createTestServices();

  saveContact(services, { ...MAYA, phone });

  expect(listContacts(services)).toEqual([{ ...MAYA, phone: expectedPhone }]);
});

it.each(['', '555-0142', '911', 'Maya', '530555014299'])('refuses the number %j', (phone) => {
  const errors = saveContact(createTestServices(), { ...MAYA, phone });

  expect(errors?.phone).toContain('area code');
});

it('refuses a blank name', () => {
  expect(saveContact(createTestServices(), { ...MAYA, name: ' ' })?.name).toBe('Enter a name.');
});

it('refuses a number that another contact has', () => {
  const services = createTestServices();
  saveContact(services, MAYA);

  const errors = saveContact(services, { id: 'sam', name: 'Sam', phone: '530-555-0142' });

  expect(errors).toEqual({ phone: 'Maya already has this number.' });
});

it('keeps an edited contact across a restart', () => {
  const services = createTestServices();
  saveContact(services, MAYA);

  saveContact(services, { ...MAYA, name: 'Mom' });

  expect(listContacts(createTestServices(services))).toEqual([{ ...MAYA, name: 'Mom' }]);
});

it('removes a contact', () => {
  const services = createTestServices();
  saveContact(services, MAYA);

  removeContact(services, MAYA.id);

  expect(listContacts(services)).toEqual([]);
});
